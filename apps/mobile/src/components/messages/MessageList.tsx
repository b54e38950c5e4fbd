import { getLocalDate } from '@pourpace/shared/rules/time';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import type { ThreadMessage } from '../../hooks/use-messages';
import { colors, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { MessageBubble } from './MessageBubble';

/** Within this distance from the end, the list follows new messages. */
const FOLLOW_DISTANCE = 80;

interface MessageListProps {
  /** Oldest first. */
  messages: ThreadMessage[];
  onOldestReached(): void;
}

export function MessageList({ messages, onOldestReached }: MessageListProps): ReactNode {
  const { timezone, formatDate } = useFormatter();
  const list = useRef<FlashListRef<ThreadMessage>>(null);
  const newestMessage = messages.at(-1);
  const justWrittenId = newestMessage?.isPending ? newestMessage.id : null;
  // FlashList's own autoscroll stops following when several messages arrive during its animation.
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);

  const followEnd = (): void => {
    if (isFollowing.current) list.current?.scrollToEnd({ animated: false });
  };
  const trackScroll = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
    const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < FOLLOW_DISTANCE;
    if (isNearEnd || contentOffset.y < lastOffset.current) isFollowing.current = isNearEnd;
    lastOffset.current = contentOffset.y;
  };
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToEnd({ animated: false });
  }, [justWrittenId]);

  const renderMessage = ({ item, index }: { item: ThreadMessage; index: number }): ReactElement => {
    const date = getLocalDate(item.sent_at, timezone);
    const previousMessage = messages[index - 1];
    return (
      <View style={styles.row}>
        {(!previousMessage || getLocalDate(previousMessage.sent_at, timezone) !== date) && (
          <AppText role="heading" variant="caption" color={colors.secondaryText} align="center">
            {formatDate(date)}
          </AppText>
        )}
        <MessageBubble message={item} />
      </View>
    );
  };
  return (
    <FlashList
      ref={list}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      onStartReached={onOldestReached}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
      onContentSizeChange={followEnd}
      // The list shrinks when the keyboard opens.
      onLayout={followEnd}
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
