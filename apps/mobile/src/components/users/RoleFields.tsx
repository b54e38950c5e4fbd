import { roleSchema, userInvitationSchema } from '@pourpace/shared/schemas/users';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { roleColors } from '../../theme/theme';
import { CustomerField } from '../customers/CustomerField';
import { SelectField } from '../form/SelectField';

/** The name is required here, so that an invited driver has one on the dispatch board. */
export const userFormSchema = userInvitationSchema.required({ name: true });

const ROLE_ICONS = {
  admin: 'shield-checkmark',
  dispatcher: 'calendar',
  driver: 'navigate',
  quality: 'flask',
  manager: 'bar-chart',
  customer: 'business',
} as const;

/** The role and, for a customer, the customer account. */
export function RoleFields({ control }: { control: Control<z.output<typeof userFormSchema>, unknown> }): ReactNode {
  const { t } = useTranslation();
  const selectedRole = useWatch({ control, name: 'role' });
  const roleOptions = roleSchema.options.map((role) => ({
    id: role,
    label: t(`roles.${role}`),
    description: t(`users.roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
    iconColor: roleColors[role],
  }));
  return (
    <>
      <SelectField
        control={control}
        name="role"
        label={t('users.role')}
        hint={t(`users.roleDescriptions.${selectedRole}`)}
        icon={`${ROLE_ICONS[selectedRole]}-outline`}
        options={roleOptions}
      />
      {selectedRole === 'customer' && (
        <CustomerField control={control} name="customer_id" label={t('users.customerAccount')} />
      )}
    </>
  );
}
