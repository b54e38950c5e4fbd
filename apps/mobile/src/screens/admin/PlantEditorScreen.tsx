import { plantInputSchema, type Plant } from '@pourpace/shared/schemas/plants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { DEFAULT_GEOFENCE_METERS } from '../../components/pins/pin-form';
import { PinFields } from '../../components/pins/PinFields';
import { RecordFormScreen } from '../../components/records/RecordFormScreen';
import { RecordLoader } from '../../components/records/RecordLoader';
import { usePlant } from '../../hooks/use-plants';
import { usePermission } from '../../hooks/use-session';
import type { RouteProps } from '../../navigation/routes';

const plantFormSchema = plantInputSchema.omit({ active: true });

function PlantForm({ plant }: { plant: Plant | undefined }): ReactNode {
  const { t } = useTranslation();
  const readOnly = !usePermission('settings:write');
  const form = useAppForm(plantFormSchema, plant ?? { name: '', address: '', geofence_m: DEFAULT_GEOFENCE_METERS });
  return (
    <RecordFormScreen
      form={form}
      path="/plants"
      record={plant}
      title={plant?.name ?? t('masterData.plants.new')}
      subtitle={plant && t('masterData.plants.one')}
      readOnly={readOnly}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('masterData.plants.name')}
        autoCapitalize="words"
        readOnly={readOnly}
      />
      <PinFields kind="plant" readOnly={readOnly} />
    </RecordFormScreen>
  );
}

export function PlantEditorScreen({ route }: RouteProps<'PlantEditor'>): ReactNode {
  const { t } = useTranslation();
  const plantId = route.params?.plantId;
  const plantQuery = usePlant(plantId);
  return (
    <RecordLoader title={t('masterData.plants.one')} id={plantId} query={plantQuery}>
      {(plant) => <PlantForm plant={plant} />}
    </RecordLoader>
  );
}
