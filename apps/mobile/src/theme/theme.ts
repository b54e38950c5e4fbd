import type { Role } from '@pourpace/shared/schemas/users';
import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0E1013',
  bar: '#131519',
  card: '#181B20',
  raised: '#22262D',
  border: '#2A2F37',
  strongBorder: '#343A44',
  backdrop: '#000000A6',
  text: '#F3F4F2',
  secondaryText: '#A9B0B9',
  mutedText: '#8C949F',
  accent: '#FF8534',
  textOnAccent: '#14100C',
  success: '#45D18A',
  warning: '#F5C242',
  danger: '#FF6B6B',
  info: '#62A8FF',
  violet: '#B095FF',
  teal: '#3CCFCF',
};

/** Tints the glow behind the header and the user's avatar. */
export const roleColors: Record<Role, string> = {
  admin: colors.violet,
  dispatcher: colors.accent,
  driver: colors.accent,
  quality: colors.teal,
  manager: colors.info,
  customer: colors.accent,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tile: 12, control: 14, card: 18, sheet: 26, pill: 999 };
export const sizes = { touchTarget: 48, control: 52, header: 64, driverButton: 76 };

export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  display: 'Sora_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 38, lineHeight: 48 },
  headline: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 33 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** `color` must be #RRGGBB; `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
