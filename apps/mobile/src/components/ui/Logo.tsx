import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/theme';

/** The tilted mixer drum. assets/logo.svg has the same drawing, from which the app icons are rendered. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={colors.accent} />
      <G transform="rotate(-22 32 32)">
        <Path
          d="M12 25 21 19H33L52 26V38L33 45H21L12 39Z"
          fill={colors.textOnAccent}
          stroke={colors.textOnAccent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d="M21 15 29 49M33 15 41 49" stroke={colors.accent} strokeWidth={3} />
      </G>
    </Svg>
  );
}
