import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { inputStyles } from '../ui/Input';
import { Touchable } from '../ui/Touchable';

interface PickerButtonProps {
  /** The accessibility label. */
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** Looks like an `Input`, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  invalid,
  disabled,
  onPress,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const openPicker = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={disabled}
      onPress={openPicker}
      style={[inputStyles.box, invalid && inputStyles.invalid]}
    >
      {icon && <Icon name={icon} color={colors.mutedText} />}
      <AppText color={valueText ? colors.text : colors.mutedText} numberOfLines={1} style={{ flex: 1, fontSize: 16 }}>
        {valueText ?? placeholder ?? t('form.choose')}
      </AppText>
      <Icon name="chevron-down" size={18} color={colors.mutedText} />
    </Touchable>
  );
}
