import { DISCHARGE_WARNING_MINUTES } from '@pourpace/shared/rules/attention';
import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { getLocalDate, getMinutesBetween } from '@pourpace/shared/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import { formatDuration, joinDetails } from '../../i18n/formatter';
import type { DriverTrip } from '../../offline/trip-projection';
import { colors } from '../../theme/theme';
import { LoadHeadline } from '../loads/LoadHeadline';
import { ChatButton } from '../messages/ChatButton';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { StepProgress } from '../ui/ProgressBar';
import { openDialer, openDirections } from './open-external-apps';

const COUNTDOWN_INTERVAL_MS = 10_000;

/** The time left to pour, counted from Loading; before that step, the time at which loading is due. */
function TimeFigure({ trip }: { trip: DriverTrip }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const loadingStep = trip.steps.find((step) => step.status.kind === 'loading');
  if (!loadingStep) return <Figure label={t('driver.loadAt')} value={formatTime(trip.loading_due_at)} />;
  if (isLoadFinished(trip.state)) return <Figure label={t('driver.loadedAt')} value={formatTime(loadingStep.at)} />;

  const elapsedMinutes = Math.floor(Math.max(0, getMinutesBetween(loadingStep.at, now)));
  const minutesLeft = trip.mix.discharge_limit_minutes - elapsedMinutes;
  if (minutesLeft < 0)
    return <Figure label={t('driver.overLimit')} value={formatDuration(-minutesLeft)} color={colors.danger} />;
  const color = minutesLeft <= DISCHARGE_WARNING_MINUTES ? colors.warning : colors.text;
  return <Figure label={t('driver.pourWithin')} value={formatDuration(minutesLeft)} color={color} />;
}

function TripShortcuts({ trip }: { trip: DriverTrip }): ReactNode {
  const { t } = useTranslation();
  const { contact_phone } = trip.site;
  const destination = trip.steps.length === 0 ? trip.plant : trip.site;
  return (
    <Row style={{ flexWrap: 'wrap' }}>
      {trip.nextStatus && (
        <Button
          fill
          variant="secondary"
          icon="navigate"
          label={t('driver.navigate')}
          onPress={() => openDirections(destination)}
        />
      )}
      {contact_phone !== '' && (
        <Button
          fill
          variant="secondary"
          icon="call"
          label={t('driver.call')}
          onPress={() => openDialer(contact_phone)}
        />
      )}
      <ChatButton orderId={trip.order_id} />
    </Row>
  );
}

export function TripCard({ trip }: { trip: DriverTrip }): ReactNode {
  const { t } = useTranslation();
  const { timezone, getToday, formatTime, formatDateTime, formatVolume } = useFormatter();
  const isToday = getLocalDate(trip.scheduled_at, timezone) === getToday();
  const dueTime = isToday ? formatTime(trip.scheduled_at) : formatDateTime(trip.scheduled_at);
  const progress = { reachedCount: trip.steps.length, stepCount: trip.workflow.items.length };
  return (
    <HeroCard>
      <LoadHeadline load={trip} caption={joinDetails(trip.site.address, t('driver.due', { time: dueTime }))} />
      <StepProgress label={t('format.stepProgress', progress)} {...progress} />
      <Row align="flex-start">
        <Figure label={t('driver.volume')} value={formatVolume(trip.volume)} />
        <Figure label={t('driver.mix')} value={trip.mix.code} />
        <TimeFigure trip={trip} />
      </Row>
      <TripShortcuts trip={trip} />
    </HeroCard>
  );
}
