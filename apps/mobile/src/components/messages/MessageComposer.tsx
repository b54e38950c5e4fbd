import { MAX_MESSAGE_LENGTH } from '@pourpace/shared/schemas/messages';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSendMessage } from '../../hooks/use-messages';
import { useProfile } from '../../hooks/use-session';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { useDiscardGuard } from '../form/use-discard-guard';
import { AppText } from '../ui/AppText';
import { Chip, ChipBar } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { showError } from '../ui/Toast';

const DOUBLE_TAP_MS = 800;

function QuickReplies({ onSend }: { onSend(body: string): void }): ReactNode {
  const { t } = useTranslation();
  const lastTap = useRef({ reply: '', time: 0 });
  const sendReply = (reply: string): void => {
    const time = performance.now();
    const isDoubleTap = reply === lastTap.current.reply && time - lastTap.current.time < DOUBLE_TAP_MS;
    lastTap.current = { reply, time };
    if (!isDoubleTap) onSend(reply);
  };
  return (
    <ChipBar>
      {t('messages.quickReplies', { returnObjects: true }).map((reply) => (
        <Chip key={reply} label={reply} onPress={() => sendReply(reply)} />
      ))}
    </ChipBar>
  );
}

export function MessageComposer({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const { role } = useProfile();
  const sendMessage = useSendMessage(orderId);
  const [text, setText] = useState('');
  const body = text.trim();
  const excessLength = body.length - MAX_MESSAGE_LENGTH;
  useDiscardGuard(body !== '');

  const sendText = (): void => {
    setText('');
    sendMessage(body).catch((error) => {
      setText(text);
      showError(error);
    });
  };
  return (
    <>
      {role === 'driver' && <QuickReplies onSend={(reply) => sendMessage(reply).catch(showError)} />}
      <Column gap="xs" style={styles.composer}>
        {excessLength > 0 && (
          <AppText variant="caption" color={colors.danger}>
            {t('messages.tooLong', { count: excessLength })}
          </AppText>
        )}
        <Row align="flex-end">
          <Column fill>
            <Input
              multiline
              aria-label={t('messages.input')}
              placeholder={t('messages.input')}
              value={text}
              onChangeText={setText}
              textStyle={styles.text}
            />
          </Column>
          <IconButton
            icon="send"
            label={t('messages.send')}
            color={colors.textOnAccent}
            disabled={body === '' || excessLength > 0}
            onPress={sendText}
            style={styles.sendButton}
          />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  composer: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { minHeight: sizes.touchTarget, maxHeight: 128, paddingVertical: 14 },
  sendButton: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
});
