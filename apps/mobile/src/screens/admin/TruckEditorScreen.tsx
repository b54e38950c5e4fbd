import { truckInputSchema, type Truck } from '@pourpace/shared/schemas/trucks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { RecordFormScreen } from '../../components/records/RecordFormScreen';
import { RecordLoader } from '../../components/records/RecordLoader';
import type { Option } from '../../components/ui/OptionSheet';
import { useDeactivationMessage } from '../../hooks/use-deactivation-message';
import { useFormatter } from '../../hooks/use-formatter';
import { usePlants } from '../../hooks/use-plants';
import type { MasterRecord } from '../../hooks/use-records';
import { usePermission } from '../../hooks/use-session';
import { useTruck } from '../../hooks/use-trucks';
import { useUsers } from '../../hooks/use-users';
import type { RouteProps } from '../../navigation/routes';

const truckFormSchema = truckInputSchema.omit({ active: true });

/** The active records, and the one that the truck already has. */
function listOptions(records: (MasterRecord & { name: string })[], currentId: string | null | undefined): Option[] {
  return records.filter(({ id, active }) => active || id === currentId).map(({ id, name }) => ({ id, label: name }));
}

function TruckForm({ truck }: { truck: Truck | undefined }): ReactNode {
  const { t } = useTranslation();
  const { volumeUnit } = useFormatter();
  const fetchDeactivationMessage = useDeactivationMessage();
  const readOnly = !usePermission('settings:write');
  const plants = usePlants().data ?? [];
  const drivers = useUsers().data?.filter((user) => user.role === 'driver') ?? [];
  const form = useAppForm(truckFormSchema, truck ?? { plate: '', plant_id: null, default_driver_id: null });
  const fieldProps = { control: form.control, readOnly };
  return (
    <RecordFormScreen
      form={form}
      path="/trucks"
      record={truck}
      title={truck?.plate ?? t('masterData.trucks.new')}
      subtitle={truck && t('masterData.trucks.one')}
      readOnly={readOnly}
      describeDeactivation={truck && (() => fetchDeactivationMessage(truck.plate, { truck_id: truck.id }))}
    >
      <TextField
        {...fieldProps}
        name="plate"
        label={t('masterData.trucks.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField
        {...fieldProps}
        name="capacity"
        label={t('masterData.trucks.capacity')}
        hint={t('masterData.trucks.capacityHint')}
        unit={volumeUnit}
        separatorMeaning="decimal"
      />
      <SelectField
        {...fieldProps}
        name="plant_id"
        label={t('masterData.trucks.plant')}
        icon="business-outline"
        options={listOptions(plants, truck?.plant_id)}
        nullLabel={t('masterData.trucks.noPlant')}
      />
      <SelectField
        {...fieldProps}
        name="default_driver_id"
        label={t('masterData.trucks.driver')}
        hint={t('masterData.trucks.driverHint')}
        icon="person-outline"
        options={listOptions(drivers, truck?.default_driver_id)}
        nullLabel={t('masterData.trucks.noDriver')}
      />
    </RecordFormScreen>
  );
}

export function TruckEditorScreen({ route }: RouteProps<'TruckEditor'>): ReactNode {
  const { t } = useTranslation();
  const truckId = route.params?.truckId;
  const truckQuery = useTruck(truckId);
  return (
    <RecordLoader title={t('masterData.trucks.one')} id={truckId} query={truckQuery}>
      {(truck) => <TruckForm truck={truck} />}
    </RecordLoader>
  );
}
