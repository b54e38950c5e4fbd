import { loadNoteInputSchema } from '@pourpace/shared/schemas/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';
import { useAppForm } from '../form/use-app-form';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface NoteSheetProps {
  onSave(text: string): Promise<unknown>;
  onClose(): void;
}

export function NoteSheet({ onSave, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, createSubmitHandler } = useAppForm(loadNoteInputSchema, { text: '' });
  const saveNote = createSubmitHandler(async ({ text }) => {
    await onSave(text);
    onClose();
  });
  return (
    <Sheet
      title={t('driver.addNote')}
      subtitle={t('driver.noteHint')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <Button label={t('driver.saveNote')} loading={formState.isSubmitting} onPress={saveNote} />
        </>
      }
    >
      <TextField control={control} name="text" label={t('driver.note')} multiline autoFocus />
    </Sheet>
  );
}
