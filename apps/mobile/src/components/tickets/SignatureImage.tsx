import { SIGNATURE_VIEW_BOX } from '@pourpace/shared/rules/signature-path';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../../theme/theme';

const { width, height } = SIGNATURE_VIEW_BOX;

export function SignatureImage({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('tickets.signature')} style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.background}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { aspectRatio: width / height, borderRadius: radii.control, backgroundColor: colors.text },
});
