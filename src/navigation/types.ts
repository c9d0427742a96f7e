import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListSection, TextField } from '../cv/sections';

export type PaywallReason = 'template' | 'assistant' | 'import' | 'upgrade';

export type StackParams = {
  CvList: undefined;
  /** Edits the open draft. `focusField` opens that field's section and focuses it. */
  Editor: { focusField?: TextField } | undefined;
  /** Without `itemId` it adds an item. */
  EntryForm: { section: ListSection; itemId?: string };
  Assistant: undefined;
  Import: undefined;
  TemplatePicker: { filter?: 'all' | 'free' | 'pro' } | undefined;
  Preview: undefined;
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  DeleteAccount: undefined;
  Licences: undefined;
};

export type ScreenProps<Route extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
