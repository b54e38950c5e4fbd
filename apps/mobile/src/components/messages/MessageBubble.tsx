import { getMinutesBetween } from '@pourpace/shared/rules/time';
import type { Role } from '@pourpace/shared/schemas/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import type { ThreadMessage } from '../../hooks/use-messages';
import { useIsOffline } from '../../hooks/use-runtime';
import { useProfile } from '../../hooks/use-session';
import { joinDetails } from '../../i18n/formatter';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';

/** A message that waited longer than this for a signal also shows when it was written. */
const NOTICEABLE_DELAY_MINUTES = 2;

const SENDER_COLORS: Partial<Record<Role, string>> = { driver: colors.info, customer: colors.teal };

function PendingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="small" color={colors.textOnAccent}>
      {t(useIsOffline() ? 'messages.waitingForSignal' : 'messages.sending')}
    </AppText>
  );
}

function MessageTime({
  message: { written_at, sent_at },
  color,
}: {
  message: ThreadMessage;
  color: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const wasDelayed = getMinutesBetween(written_at, sent_at) > NOTICEABLE_DELAY_MINUTES;
  return (
    <AppText variant="small" color={color}>
      {wasDelayed
        ? t('messages.writtenEarlier', { writtenAt: formatTime(written_at), sentAt: formatTime(sent_at) })
        : formatTime(sent_at)}
    </AppText>
  );
}

export const MessageBubble = memo(function MessageBubble({ message }: { message: ThreadMessage }): ReactNode {
  const { t } = useTranslation();
  const isOwn = useProfile().id === message.sender_id;
  return (
    <View accessible style={[styles.bubble, isOwn && styles.ownBubble]}>
      {!isOwn && (
        <AppText variant="smallStrong" color={SENDER_COLORS[message.sender_role] ?? colors.violet} numberOfLines={1}>
          {joinDetails(message.sender_name, t(`roles.${message.sender_role}`))}
        </AppText>
      )}
      <AppText selectable color={isOwn ? colors.textOnAccent : colors.text}>
        {message.body}
      </AppText>
      <Row gap="xs" justify="flex-end">
        {message.isPending ? (
          <PendingState />
        ) : (
          <MessageTime message={message} color={isOwn ? colors.textOnAccent : colors.secondaryText} />
        )}
        {isOwn && (
          <Icon name={message.isPending ? 'time-outline' : 'checkmark'} size={14} color={colors.textOnAccent} />
        )}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  ownBubble: { alignSelf: 'flex-end', backgroundColor: colors.accent },
});
