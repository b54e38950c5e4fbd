import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const ROW_COUNT = 5;

/** Pulsing rows that stand in for a list while it loads. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible aria-busy aria-label={t('common.loading')} style={[styles.list, animatedStyle]}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column fill gap="sm">
              <View style={[styles.line, { width: '65%' }]} />
              <View style={[styles.line, { width: '40%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  tile: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.raised },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.raised },
});
