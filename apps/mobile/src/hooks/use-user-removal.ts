import type { User } from '@pourpace/shared/schemas/users';
import { t } from 'i18next';
import { hasErrorCode } from '../services/api-errors';
import { requestConfirmation } from '../store/dialog.store';
import { useDeactivationCheck } from './use-deactivation-check';
import { useDeleteUser, useUpdateUser } from './use-users';

interface UserRemoval {
  isPending: boolean;
  deactivateUser(): Promise<unknown>;
  reactivateUser(): Promise<unknown>;
  /** Offers to deactivate a user whom other records reference. */
  deleteUser(): Promise<void>;
}

/** Deactivation and deletion, each after a confirmation. */
export function useUserRemoval({ id, name, role, active }: User, onDeleted: () => void): UserRemoval {
  const update = useUpdateUser(id);
  const deletion = useDeleteUser(id);
  const { confirmDeactivation } = useDeactivationCheck();

  function confirmAction(action: 'deactivate' | 'delete' | 'deactivateInstead'): Promise<boolean> {
    return requestConfirmation({
      title: t(`users.confirmations.${action}.title`, { name }),
      message: t(`users.confirmations.${action}.message`),
      confirmLabel: t(`users.confirmations.${action}.confirm`),
      destructive: true,
    });
  }

  async function deactivateUser(): Promise<void> {
    const confirmation = role === 'driver' ? confirmDeactivation({ name, driver_id: id }) : confirmAction('deactivate');
    if (await confirmation) await update.mutateAsync({ active: false });
  }

  async function deleteUser(): Promise<void> {
    if (!(await confirmAction('delete'))) return;
    try {
      await deletion.mutateAsync();
      onDeleted();
    } catch (error) {
      if (!active || !hasErrorCode(error, 'record_in_use')) throw error;
      if (await confirmAction('deactivateInstead')) await deactivateUser();
    }
  }

  return {
    isPending: update.isPending || deletion.isPending,
    deactivateUser,
    reactivateUser: () => update.mutateAsync({ active: true }),
    deleteUser,
  };
}
