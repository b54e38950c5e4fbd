import type { AccountCodePurpose } from '@pourpace/shared/schemas/auth';
import type { InvitedUser, User, UserInvitation } from '@pourpace/shared/schemas/users';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchUsers, inviteUser, issueResetCode, resendInvitation } from '../services/users.service';
import { useApi } from './use-session';

/** Includes the deactivated ones. */
export function useUsers(): UseQueryResult<User[]> {
  const api = useApi();
  return useQuery({ queryKey: ['users'], queryFn: () => fetchUsers(api) });
}

export function useInviteUser(): UseMutationResult<InvitedUser, Error, UserInvitation> {
  const api = useApi();
  return useMutation({ mutationFn: (invitation) => inviteUser(api, invitation) });
}

export function useIssueAccountCode(id: string): UseMutationResult<string, Error, AccountCodePurpose> {
  const api = useApi();
  return useMutation({
    mutationFn: (purpose) => (purpose === 'invitation' ? resendInvitation(api, id) : issueResetCode(api, id)),
  });
}
