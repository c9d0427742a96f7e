import { assistant } from './assistant';
import { common } from './common';
import { conflict } from './conflict';
import { cvList } from './cvList';
import { deleteAccount } from './deleteAccount';
import { editor } from './editor';
import { entry } from './entry';
import { paywall } from './paywall';
import { pdfImport } from './pdfImport';
import { preview } from './preview';
import { settings } from './settings';
import { signIn } from './signIn';
import { templatePicker } from './templatePicker';

export const tr = {
  assistant,
  common,
  conflict,
  cvList,
  deleteAccount,
  editor,
  entry,
  paywall,
  pdfImport,
  preview,
  settings,
  signIn,
  templatePicker,
};
