import { t } from 'i18next';
import { requestConfirmation } from '../store/dialog.store';
import { useRuntime } from './use-runtime';
import { useSession } from './use-session';

/** Signs out, after a warning if the offline queue is not empty. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useRuntime();
  const { queue } = useSession();
  return async () => {
    const count = queue.store.getState().pendingItems.length;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('sync.signOutTitle', { count }),
        message: t('sync.signOutMessage', { count }),
        confirmLabel: t('sync.signOutAnyway'),
        destructive: true,
      }));
    if (isConfirmed) await auth.signOut();
  };
}
