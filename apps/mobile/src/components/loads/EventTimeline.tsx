import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { StatusEvent, StatusEventState } from '@pourpace/shared/schemas/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { colors, sizes, spacing } from '../../theme/theme';
import { formatTimeNear } from '../orders/format-time-near';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { describeEventHistory, listEventFlags } from './describe-event';

const MARKERS: Record<StatusEventState | 'upcoming', { name: IconName; color: string }> = {
  accepted: { name: 'checkmark-circle', color: colors.success },
  refused: { name: 'alert-circle', color: colors.danger },
  reverted: { name: 'arrow-undo-circle', color: colors.mutedText },
  upcoming: { name: 'ellipse-outline', color: colors.mutedText },
};

interface TimelineRowProps {
  marker: keyof typeof MARKERS;
  isLast: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

function TimelineRow({ marker, isLast, trailing, children }: TimelineRowProps): ReactNode {
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <Icon size={22} {...MARKERS[marker]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill accessible style={!isLast && styles.rowSpacing}>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

function EventDetails({ event, scheduledAt }: { event: StatusEvent; scheduledAt: string }): ReactNode {
  const formatter = useFormatter();
  const flags = listEventFlags(event);
  const titleStyle = event.state === 'reverted' && styles.reverted;
  return (
    <>
      <Row justify="space-between" align="flex-start">
        <AppText variant="bodyStrong" style={titleStyle}>
          {event.status_name}
        </AppText>
        <AppText variant="bodyStrong" style={[styles.time, titleStyle]}>
          {formatTimeNear(event.at, scheduledAt, formatter)}
        </AppText>
      </Row>
      {describeEventHistory(event, formatter).map((line) => (
        <AppText key={line} variant="caption" color={colors.secondaryText}>
          {line}
        </AppText>
      ))}
      {flags.length > 0 && (
        <Row gap="xs" style={styles.flags}>
          {flags.map((flag) => (
            <Badge key={flag.label} {...flag} />
          ))}
        </Row>
      )}
    </>
  );
}

interface EventTimelineProps {
  events: StatusEvent[];
  upcomingStatuses?: TripStatus[];
  scheduledAt: string;
  /** Omitted if the user may not revert steps. */
  onRevert?(event: StatusEvent): void;
}

export function EventTimeline({ events, upcomingStatuses = [], scheduledAt, onRevert }: EventTimelineProps): ReactNode {
  const { t } = useTranslation();
  const lastItem = upcomingStatuses.at(-1) ?? events.at(-1);

  const renderRevertColumn = (event: StatusEvent): ReactNode =>
    onRevert && (
      <View style={styles.revertColumn}>
        {event.state === 'accepted' && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('loads.revert.button', { status: event.status_name })}
            color={colors.mutedText}
            onPress={() => onRevert(event)}
          />
        )}
      </View>
    );
  return (
    <Card style={styles.card}>
      {!lastItem && <AppText color={colors.secondaryText}>{t('loads.noSteps')}</AppText>}
      {events.map((event) => (
        <TimelineRow
          key={event.id}
          marker={event.state}
          isLast={event === lastItem}
          trailing={renderRevertColumn(event)}
        >
          <EventDetails event={event} scheduledAt={scheduledAt} />
        </TimelineRow>
      ))}
      {upcomingStatuses.map((status) => (
        <TimelineRow key={status.id} marker="upcoming" isLast={status === lastItem}>
          <AppText color={colors.mutedText}>{status.name}</AppText>
        </TimelineRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  rowSpacing: { paddingBottom: spacing.lg },
  time: { flexShrink: 0 },
  reverted: { color: colors.mutedText, textDecorationLine: 'line-through' },
  flags: { flexWrap: 'wrap', marginTop: spacing.xs },
  revertColumn: { width: sizes.touchTarget, marginTop: -spacing.md, marginHorizontal: -spacing.md },
});
