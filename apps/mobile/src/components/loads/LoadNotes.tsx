import type { Trip } from '@pourpace/shared/schemas/trips';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddLoadNote } from '../../hooks/use-loads';
import { usePermission } from '../../hooks/use-session';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NoteSheet } from './NoteSheet';

export function LoadNotes({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('trips:write');
  const addNote = useAddLoadNote(trip.id);
  const [isAdding, setIsAdding] = useState(false);
  const lines = trip.notes ? trip.notes.split('\n') : [t('loads.noNotes')];
  return (
    <Card>
      {lines.map((line, index) => (
        <AppText key={index} color={colors.secondaryText}>
          {line}
        </AppText>
      ))}
      {canWrite && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('loads.addNote')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <NoteSheet onSave={addNote.mutateAsync} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
