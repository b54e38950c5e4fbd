import { useEffect, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import { Notice } from '../ui/Notice';

/** Sits beside the submit button, so that a failure is visible even when its field is scrolled out of view. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const message = Object.keys(errors).length > 0 ? (errors.root?.message ?? t('form.checkFields')) : null;
  useEffect(() => {
    // The notice's `aria-live` has no effect on iOS.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? <Notice tone="danger" title={message} /> : null;
}
