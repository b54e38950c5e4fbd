import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';

interface FieldLayoutProps {
  label: string;
  hint?: string;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

/** The props of every field that is bound to a form. */
export interface FieldProps<Input extends FieldValues, Output> extends FieldLayoutProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  readOnly?: boolean;
}

/** A control's label above it, and its error or hint below. */
export function Field({
  label,
  hint,
  fill,
  error,
  children,
}: FieldLayoutProps & { error?: string; children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <Column gap="xs" fill={fill}>
      <AppText variant="caption" color={colors.secondaryText}>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText variant="caption" aria-live="polite" color={error ? colors.danger : colors.mutedText}>
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}
