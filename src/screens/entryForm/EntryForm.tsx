import { useEffect } from 'react';
import { FormProvider, useForm, type ResolverResult } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { SectionEntry } from '../../cv/sections';
import { findEntryErrors } from '../../cv/validation';
import { useFieldErrorMessage } from '../../hooks/useFieldErrorMessage';
import { useServices } from '../../hooks/useServices';
import { FormScreen } from './FormScreen';
import { toEntry, toFormValues, type EntryFormValues } from './formValues';
import { SECTION_FIELDS } from './sectionFields';

interface EntryFormProps {
  entry: SectionEntry;
  /** Shows the errors of `entry` at once, for an item that was opened to be fixed. */
  isValidatedAtStart?: boolean;
  /** Receives the normalized entry, only when it is valid. */
  onSubmit: (entry: SectionEntry) => void;
  onClose: () => void;
  onDelete?: () => void;
}

export function EntryForm({
  entry,
  isValidatedAtStart = false,
  onSubmit,
  onClose,
  onDelete,
}: EntryFormProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getErrorMessage = useFieldErrorMessage();
  const { section } = entry;
  const Fields = SECTION_FIELDS[section];

  function validateValues(values: EntryFormValues): ResolverResult<EntryFormValues> {
    const errors = Object.entries(findEntryErrors(toEntry(section, values))).map(
      ([field, error]) => [field, { type: error.code, message: getErrorMessage(error) }] as const,
    );
    if (errors.length === 0) {
      return { values, errors: {} };
    }
    return { values: {}, errors: { item: Object.fromEntries(errors) } };
  }

  const form = useForm({ defaultValues: toFormValues(entry), resolver: validateValues });
  const { handleSubmit } = form;

  useEffect(() => {
    if (isValidatedAtStart) {
      // A submission, unlike `trigger`, also makes each error clear as its field is corrected.
      void handleSubmit(() => {})();
    }
  }, [handleSubmit, isValidatedAtStart]);

  return (
    <FormScreen
      title={t(`entry.titles.${section}`)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      onSubmit={handleSubmit(
        values => onSubmit(toEntry(section, values)),
        () => haptics.playEffect('error'),
      )}
    >
      <FormProvider {...form}>
        <Fields />
      </FormProvider>
      {onDelete && (
        <Button
          label={t('common.delete')}
          variant="dangerOutline"
          icon="trash-outline"
          onPress={onDelete}
        />
      )}
    </FormScreen>
  );
}
