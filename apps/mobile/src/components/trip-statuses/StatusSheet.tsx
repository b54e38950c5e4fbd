import {
  geofenceRequirementSchema,
  statusKindSchema,
  tripStatusInputSchema,
  type TripStatusInput,
} from '@pourpace/shared/schemas/trip-statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { CheckboxField } from '../form/CheckboxField';
import { ChoiceField } from '../form/ChoiceField';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { useAppForm } from '../form/use-app-form';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { ColorField } from './ColorField';

const NEW_STATUS: TripStatusInput = {
  name: '',
  color: colors.info,
  kind: 'custom',
  requires_geofence: 'none',
  is_terminal: false,
};

interface StatusSheetProps {
  /** Omitted for a new status. */
  status?: TripStatusInput;
  onApply(status: TripStatusInput): void;
  onDelete?(): void;
  onClose(): void;
}

/** Edits one status of the unsaved list. */
export function StatusSheet({ status, onApply, onDelete, onClose }: StatusSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, createSubmitHandler } = useAppForm(tripStatusInputSchema, status ?? NEW_STATUS);
  return (
    <Sheet
      title={t(status ? 'tripStatuses.edit' : 'tripStatuses.add')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <Row>
          {onDelete && <Button variant="danger" icon="trash-outline" label={t('common.delete')} onPress={onDelete} />}
          <Button fill label={t('common.done')} onPress={createSubmitHandler(onApply)} />
        </Row>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('tripStatuses.name')}
        placeholder={t('tripStatuses.namePlaceholder')}
      />
      <ColorField control={control} name="color" label={t('tripStatuses.color')} />
      <ChoiceField
        control={control}
        name="requires_geofence"
        label={t('tripStatuses.geofence')}
        hint={t('tripStatuses.geofenceHint')}
        options={geofenceRequirementSchema.options.map((id) => ({ id, label: t(`tripStatuses.geofences.${id}`) }))}
      />
      <SelectField
        control={control}
        name="kind"
        label={t('tripStatuses.kind')}
        hint={t('tripStatuses.kindHint')}
        options={statusKindSchema.options.map((id) => ({ id, label: t(`tripStatuses.kinds.${id}`) }))}
      />
      <CheckboxField
        control={control}
        name="is_terminal"
        label={t('tripStatuses.terminal')}
        hint={t('tripStatuses.terminalHint')}
      />
    </Sheet>
  );
}
