import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const DISC_SIZE = 34;
const PIN_HEIGHT = 58;
const MAX_PIN_WIDTH = 156;
const CAPTION_CHARACTER_WIDTH = 9;

export interface MapPinProps {
  icon: IconName;
  color: string;
  caption: string;
  captionAbove?: boolean;
  /** Clockwise, in degrees. */
  iconRotation?: number;
  selected?: boolean;
  dimmed?: boolean;
}

/** Google Maps draws a marker as a bitmap of a fixed size, all of which takes taps, so it is kept narrow. */
export function getPinSize(caption: string): { width: number; height: number } {
  return { width: Math.min(DISC_SIZE + caption.length * CAPTION_CHARACTER_WIDTH, MAX_PIN_WIDTH), height: PIN_HEIGHT };
}

/** The centre of the disc, as fractions of the pin's size. */
export function getPinAnchor({ captionAbove }: MapPinProps): { x: number; y: number } {
  const discCenter = DISC_SIZE / 2 / PIN_HEIGHT;
  return { x: 0.5, y: captionAbove ? 1 - discCenter : discCenter };
}

/** What a marker looks like: a coloured disc and a caption. */
export function MapPin({
  icon,
  color,
  caption,
  captionAbove,
  iconRotation = 0,
  selected,
  dimmed,
}: MapPinProps): ReactNode {
  return (
    <View collapsable={false} style={[styles.pin, getPinSize(caption), captionAbove && styles.reversed]}>
      <View style={[styles.disc, { backgroundColor: color }, selected && styles.selected]}>
        {dimmed && <View style={[StyleSheet.absoluteFill, styles.dimmingLayer]} />}
        <View style={{ transform: [{ rotate: `${iconRotation}deg` }] }}>
          <Icon name={icon} size={16} color={colors.textOnAccent} />
        </View>
      </View>
      {caption ? (
        <View style={styles.caption}>
          <AppText
            variant="smallStrong"
            color={dimmed ? colors.secondaryText : colors.text}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {caption}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', justifyContent: 'space-between', pointerEvents: 'box-none' },
  reversed: { flexDirection: 'column-reverse' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.text },
  dimmingLayer: { borderRadius: radii.pill, backgroundColor: applyOpacity(colors.background, 0.4) },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.background, 0.9),
  },
});
