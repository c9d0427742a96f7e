import { useTranslation } from 'react-i18next';
import type { ValidationError } from '../cv/validation';

/** Returns a function that words a validation error in the interface language. */
export function useFieldErrorMessage(): (error: ValidationError | undefined) => string | undefined {
  const { t } = useTranslation();
  return error => error && t(`common.errors.${error.code}`, { limit: error.limit });
}
