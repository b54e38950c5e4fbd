import { extendStroke, SIGNATURE_VIEW_BOX, startStroke, type Point } from '@pourpace/shared/rules/signature-path';
import { useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, spacing } from '../../theme/theme';
import { Field, type FieldProps } from '../form/Field';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SignatureImage } from './SignatureImage';

/** Its form value is SVG path data, or an empty string before the first stroke. */
export function SignatureField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  // Several touch events can arrive between two renders.
  const latestPath = useRef<string>(field.value);
  const canvasWidth = useRef(SIGNATURE_VIEW_BOX.width);

  const setPath = (path: string): void => {
    latestPath.current = path;
    field.onChange(path);
  };
  const scaleToViewBox = ({ x, y }: Point): Point => {
    const scale = SIGNATURE_VIEW_BOX.width / canvasWidth.current;
    return { x: x * scale, y: y * scale };
  };
  // Without a minimum distance, the gesture activates before the enclosing scroll view can claim the touch.
  const drawGesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .withTestId('signature')
    .onBegin((event) => setPath(startStroke(latestPath.current, scaleToViewBox(event))))
    .onUpdate((event) => setPath(extendStroke(latestPath.current, scaleToViewBox(event))));

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View onLayout={(event) => (canvasWidth.current = event.nativeEvent.layout.width)}>
        <GestureDetector gesture={drawGesture}>
          <View collapsable={false}>
            <SignatureImage path={field.value} />
          </View>
        </GestureDetector>
        <View style={styles.baseline}>
          <AppText variant="caption" color={colors.strongBorder}>
            {t('tickets.signHere')}
          </AppText>
        </View>
        {field.value !== '' && (
          <IconButton
            icon="trash-outline"
            label={t('tickets.clearSignature')}
            color={colors.strongBorder}
            onPress={() => setPath('')}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  baseline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.secondaryText,
    pointerEvents: 'none',
  },
  clearButton: { position: 'absolute', top: 0, right: 0 },
});
