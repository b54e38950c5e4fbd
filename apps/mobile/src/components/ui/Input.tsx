import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../../theme/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  invalid?: boolean;
  textStyle?: TextStyle;
}

/** A text box without a label or form state. Forms use `TextField` and its siblings. */
export function Input({ icon, unit, trailing, invalid, textStyle, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focused, invalid && inputStyles.invalid]}>
      {icon && <Icon name={icon} color={colors.mutedText} />}
      <TextInput
        placeholderTextColor={colors.mutedText}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.text,
          props.multiline && inputStyles.multiline,
          props.readOnly && inputStyles.readOnly,
          textStyle,
        ]}
        {...props}
      />
      {unit ? (
        <AppText variant="caption" color={colors.secondaryText}>
          {unit}
        </AppText>
      ) : null}
      {trailing ? <View style={inputStyles.trailing}>{trailing}</View> : null}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  readOnly: { color: colors.secondaryText },
  trailing: { marginRight: -spacing.md },
});
