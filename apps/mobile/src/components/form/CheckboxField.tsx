import Checkbox from 'expo-checkbox';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import type { FieldProps } from './Field';

/** The whole row is the touch target. */
export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  readOnly,
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  const note = fieldState.error?.message ?? hint;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={readOnly}
      onPress={() => field.onChange(!isChecked)}
      style={styles.row}
    >
      <View aria-hidden style={styles.indicator}>
        <Checkbox value={isChecked} color={isChecked ? colors.accent : colors.mutedText} style={styles.checkbox} />
      </View>
      <Column fill>
        <AppText variant="bodyStrong">{label}</AppText>
        {note ? (
          <AppText variant="caption" color={fieldState.error ? colors.danger : colors.mutedText}>
            {note}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  indicator: { pointerEvents: 'none' },
  checkbox: { width: 24, height: 24, borderRadius: 7 },
});
