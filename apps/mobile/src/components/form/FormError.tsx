import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

/** Sits beside the submit button, so that a failure is visible even when its field is scrolled out of view. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;
  return <Notice tone="danger" title={errors.root?.message ?? t('form.checkFields')} />;
}
