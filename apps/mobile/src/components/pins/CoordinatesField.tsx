import { containsLink, formatCoordinates, parseTypedCoordinates } from '@pourpace/shared/rules/typed-coordinates';
import type { Coordinates } from '@pourpace/shared/schemas/common';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../form/Field';
import { Input } from '../ui/Input';
import { usePin, useSetPin, type PinValues } from './pin-form';

const MAX_LINK_LENGTH = 1000;

function readPin(text: string): Coordinates | null {
  if (text.trim() === '') return null;
  return parseTypedCoordinates(text) ?? { lat: NaN, lng: NaN };
}

/** Shows the pin as text, and moves it to typed or pasted coordinates. */
export function CoordinatesField({ readOnly }: { readOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<PinValues>({ name: 'lat' });
  const pin = usePin();
  const setPin = useSetPin();
  const [typedText, setTypedText] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const typedPin = readPin(typedText);
  const isPinBeingTyped = isTyping && typedPin?.lat === pin?.lat && typedPin?.lng === pin?.lng;

  function describeProblem(): string | undefined {
    if (pin) return undefined;
    if (!typedPin) return fieldState.invalid ? t('masterData.pins.required') : undefined;
    if (containsLink(typedText)) return t('masterData.pins.linkUnreadable');
    return fieldState.invalid || !isTyping ? t('masterData.pins.unreadable') : undefined;
  }

  const changeText = (text: string): void => {
    setTypedText(text);
    setIsTyping(true);
    setPin(readPin(text));
  };
  const error = describeProblem();
  return (
    <Field
      label={t('masterData.pins.coordinates')}
      hint={readOnly ? undefined : t('masterData.pins.coordinatesHint')}
      error={error}
    >
      <Input
        ref={field.ref}
        icon="location-outline"
        aria-label={t('masterData.pins.coordinates')}
        placeholder={t('masterData.pins.coordinatesPlaceholder')}
        value={pin && !isPinBeingTyped ? formatCoordinates(pin) : typedText}
        onChangeText={changeText}
        onBlur={() => setIsTyping(false)}
        invalid={error !== undefined}
        maxLength={MAX_LINK_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        readOnly={readOnly}
      />
    </Field>
  );
}
