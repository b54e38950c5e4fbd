import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { bodyStyles } from '../ui/ScrollBody';

/** Keeps the focused field above the footer, which moves up with the keyboard. */
const FOCUSED_FIELD_OFFSET = 120;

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
