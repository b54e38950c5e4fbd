import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderOptions } from '../../../hooks/use-order-options';
import { usePermission } from '../../../hooks/use-session';
import { colors } from '../../../theme/theme';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ScrollBody } from '../../ui/ScrollBody';

const REQUIRED_RECORDS = {
  plant: { icon: 'business', route: 'PlantEditor', permission: 'settings:write' },
  mix: { icon: 'layers', route: 'MixDesignEditor', permission: 'mixes:write' },
  customer: { icon: 'people', route: 'CustomerEditor', permission: 'customers:write' },
} as const;

type RecordKind = keyof typeof REQUIRED_RECORDS;

export function listMissingRecords({ plants, mixes, hasActiveCustomer }: OrderOptions): RecordKind[] {
  const kinds: RecordKind[] = [];
  if (!plants.some((plant) => plant.active)) kinds.push('plant');
  if (!mixes.some((mix) => mix.active)) kinds.push('mix');
  if (!hasActiveCustomer) kinds.push('customer');
  return kinds;
}

function MissingRecordRow({ kind }: { kind: RecordKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, route, permission } = REQUIRED_RECORDS[kind];
  const canAdd = usePermission(permission);
  return (
    <ListRow
      icon={icon}
      iconColor={canAdd ? colors.accent : undefined}
      title={t(`orders.setup.${kind}.title`)}
      subtitle={t(canAdd ? `orders.setup.${kind}.hint` : 'orders.setup.askAdministrator')}
      onPress={canAdd ? () => navigation.navigate(route) : undefined}
    />
  );
}

export function MissingRecords({
  kinds,
  onRefresh,
}: {
  kinds: RecordKind[];
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody onRefresh={onRefresh}>
      <EmptyState icon="construct-outline" title={t('orders.setup.title')} message={t('orders.setup.message')} />
      {kinds.map((kind) => (
        <MissingRecordRow key={kind} kind={kind} />
      ))}
    </ScrollBody>
  );
}
