import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenFooter, type ScreenProps } from '../ui/Screen';
import { FormBody } from './FormBody';
import { FormError } from './FormError';
import { useDiscardGuard } from './use-discard-guard';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenProps {
  control: Control<Values, unknown, Output>;
}

/** A screen of fields. Its footer stays above the keyboard, and leaving with unsaved input asks first. */
export function FormScreen<Values extends FieldValues, Output>({
  control,
  footer,
  children,
  ...screenProps
}: FormScreenProps<Values, Output>): ReactNode {
  const insets = useSafeAreaInsets();
  const { dirtyFields, isSubmitting } = useFormState({ control });
  // A submit handler may navigate away once it has saved.
  useDiscardGuard(Object.keys(dirtyFields).length > 0 && !isSubmitting);
  return (
    <Screen {...screenProps}>
      <FormBody>{children}</FormBody>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <FormError control={control} />
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
