import type { TemplateId } from '../../generated';
import { accent } from './accent';
import { classic } from './classic';
import { creative } from './creative';
import { developer } from './developer';
import { editorial } from './editorial';
import { elegant } from './elegant';
import { executive } from './executive';
import { horizon } from './horizon';
import { luxe } from './luxe';
import { minimal } from './minimal';
import { modern } from './modern';
import { nordic } from './nordic';
import { prestige } from './prestige';
import type { Template } from './template';

export const TEMPLATES: Record<TemplateId, Template> = {
  accent,
  classic,
  creative,
  developer,
  editorial,
  elegant,
  executive,
  horizon,
  luxe,
  minimal,
  modern,
  nordic,
  prestige,
};
