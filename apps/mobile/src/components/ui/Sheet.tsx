import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme/theme';
import { confirmDiscard } from '../form/confirm-discard';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { SheetBody } from './SheetBody';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Closing then asks before the input is discarded. */
  hasUnsavedInput?: boolean;
  /** For a child that scrolls by itself, such as `QueryList`: the sheet takes its full height and adds no margin. */
  fullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedInput,
  fullHeight,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const requestClose = async (): Promise<void> => {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  };
  return (
    <Overlay onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden focusable={false} onPress={requestClose} style={StyleSheet.absoluteFill} />
        <Entrance offset={64} style={[styles.sheet, fullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Column fill>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color={colors.secondaryText} numberOfLines={3}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <IconButton icon="close" label={t('common.close')} color={colors.secondaryText} onPress={requestClose} />
          </Row>
          {fullHeight ? (
            children
          ) : (
            <SheetBody style={[styles.section, footer ? styles.contentAboveFooter : null]}>{children}</SheetBody>
          )}
          {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.bar,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.strongBorder,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: { padding: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
