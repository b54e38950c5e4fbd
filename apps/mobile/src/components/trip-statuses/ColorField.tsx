import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { Field, type FieldProps } from '../form/Field';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The theme colors that are readable as text on a card. */
const COLOR_TOKENS = ['warning', 'violet', 'info', 'accent', 'teal', 'success', 'danger', 'secondaryText'] as const;

/** Its form value is a color as #RRGGBB. */
export function ColorField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <View role="radiogroup" style={styles.grid}>
        {COLOR_TOKENS.map((token) => (
          <Touchable
            key={token}
            role="radio"
            aria-label={t(`tripStatuses.colors.${token}`)}
            aria-checked={field.value === colors[token]}
            onPress={() => field.onChange(colors[token])}
            style={styles.touchTarget}
          >
            <View style={[styles.swatch, { backgroundColor: colors[token] }]}>
              {field.value === colors[token] && <Icon name="checkmark" size={24} color={colors.textOnAccent} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  touchTarget: { width: '25%', height: sizes.touchTarget, padding: spacing.xs },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
