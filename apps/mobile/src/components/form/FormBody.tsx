import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { bodyStyles } from '../ui/ScrollBody';

/** Keeps the focused field above the footer and its `FormError`, which move up with the keyboard. */
const FOCUSED_FIELD_OFFSET = 144;

/** A `ScrollBody` that scrolls the focused field clear of the keyboard. */
export function FormBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bodyStyles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
