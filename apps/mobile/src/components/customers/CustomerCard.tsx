import type { Customer } from '@pourpace/shared/schemas/customers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/use-session';
import { colors } from '../../theme/theme';
import { openDialer } from '../driver/open-external-apps';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/Card';
import { DetailRow } from '../ui/Figure';
import { Column, Row } from '../ui/Layout';

const DETAIL_FIELDS = ['tax_id', 'phone', 'email'] as const;

export function CustomerCard({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('customers:write');
  const hasPhone = customer.phone !== '';
  return (
    <HeroCard>
      <Row gap="md">
        <Avatar name={customer.name} color={colors.accent} />
        <Column fill gap="xs" align="flex-start">
          <AppText variant="subtitle">{customer.name}</AppText>
          {!customer.active && <Badge label={t('masterData.deactivated')} />}
        </Column>
      </Row>
      {DETAIL_FIELDS.filter((field) => customer[field]).map((field) => (
        <DetailRow key={field} label={t(`masterData.customers.${field}`)} value={customer[field]} />
      ))}
      {(hasPhone || canWrite) && (
        <Row>
          {hasPhone && (
            <Button
              fill
              variant="secondary"
              icon="call-outline"
              label={t('masterData.customers.call')}
              onPress={() => openDialer(customer.phone)}
            />
          )}
          {canWrite && (
            <Button
              fill
              variant="secondary"
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('CustomerEditor', { customerId: customer.id })}
            />
          )}
        </Row>
      )}
    </HeroCard>
  );
}
