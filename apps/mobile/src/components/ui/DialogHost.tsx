import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { closeDialog, useDialogStore } from '../../store/dialog.store';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';

/** Draws the dialog of `requestConfirmation`. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  return (
    <Overlay onRequestClose={() => closeDialog(false)}>
      <View aria-modal style={styles.backdrop}>
        <Card style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text}>
            <AppText role="heading" variant="title">
              {dialog.title}
            </AppText>
            {dialog.message ? <AppText color={colors.secondaryText}>{dialog.message}</AppText> : null}
          </ScrollView>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.destructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={dialog.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => closeDialog(false)}
          />
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.backdrop },
  dialog: { maxHeight: '85%', padding: spacing.xl, borderRadius: radii.sheet, borderColor: colors.strongBorder },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
});
