import type { Trip } from '@pourpace/shared/schemas/trips';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingItems } from '../../hooks/use-queue';
import { useProfile } from '../../hooks/use-session';
import { useTripWrites } from '../../hooks/use-trip-writes';
import { colors } from '../../theme/theme';
import { NoteSheet } from '../loads/NoteSheet';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { inputStyles } from '../ui/Input';
import { Touchable } from '../ui/Touchable';

/** The load's notes, including queued ones, and the field that adds one. */
export function TripNotes({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { enqueueNote } = useTripWrites();
  const { name } = useProfile();
  // The note belongs to the trip that was shown when the sheet opened, even if another has become current since.
  const [annotatedTrip, setAnnotatedTrip] = useState<Trip | null>(null);
  const queuedNotes = usePendingItems('note').filter((item) => item.load_id === trip.id);
  const lines = [
    ...(trip.notes ? trip.notes.split('\n') : []),
    ...queuedNotes.map((item) => `${name}: ${item.body.text}`),
  ];
  return (
    <>
      {lines.length > 0 && (
        <Card>
          {lines.map((line, index) => (
            <AppText key={index} color={colors.secondaryText}>
              {line}
            </AppText>
          ))}
        </Card>
      )}
      <Touchable aria-label={t('driver.addNote')} onPress={() => setAnnotatedTrip(trip)} style={inputStyles.box}>
        <Icon name="create-outline" color={colors.mutedText} />
        <AppText color={colors.mutedText}>{t('driver.addNote')}</AppText>
      </Touchable>
      {annotatedTrip && (
        <NoteSheet onSave={(text) => enqueueNote(annotatedTrip, text)} onClose={() => setAnnotatedTrip(null)} />
      )}
    </>
  );
}
