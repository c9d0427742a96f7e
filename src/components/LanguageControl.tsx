import type { Language } from '../generated';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { Group } from './Group';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = (['en', 'tr'] as const).map(value => ({ value, label: LANGUAGE_NAMES[value] }));

interface LanguageControlProps {
  label: string;
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageControl({ label, value, onChange }: LanguageControlProps) {
  return (
    <Group caption={label}>
      <SegmentedControl label={label} options={OPTIONS} value={value} onChange={onChange} />
    </Group>
  );
}
