import { useController } from 'react-hook-form';
import { DividedCard } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { EntryFormValues } from './formValues';

interface ChoiceFieldProps {
  name: 'item.level' | 'item.kind';
  label: string;
  /** The label of each value. */
  options: Record<string, string>;
}

export function ChoiceField({ name, label, options }: ChoiceFieldProps) {
  const { field, fieldState } = useController<EntryFormValues>({ name });
  return (
    <Group caption={label}>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      <DividedCard role="radiogroup" aria-label={label}>
        {Object.entries(options).map(([value, optionLabel]) => {
          const isSelected = value === field.value;
          return (
            <Row
              key={value}
              role="radio"
              aria-checked={isSelected}
              title={optionLabel}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'primary' : 'strongBorder'}
                />
              }
              onPress={() => field.onChange(value)}
            />
          );
        })}
      </DividedCard>
    </Group>
  );
}
