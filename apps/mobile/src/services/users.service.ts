import type { Page } from '@pourpace/shared/schemas/common';
import type { InvitedUser, ResetCode, User, UserInvitation } from '@pourpace/shared/schemas/users';
import type { ApiClient } from './api-client';

export async function fetchUsers(api: ApiClient): Promise<User[]> {
  return (await api.get<Page<User>>('/users')).items;
}

export function inviteUser(api: ApiClient, invitation: UserInvitation): Promise<InvitedUser> {
  return api.post('/users', invitation);
}

/** Resolves to the new invitation code. */
export async function resendInvitation(api: ApiClient, id: string): Promise<string> {
  return (await api.post<InvitedUser>(`/users/${id}/invitation`)).invitation_code;
}

export async function issueResetCode(api: ApiClient, id: string): Promise<string> {
  return (await api.post<ResetCode>(`/users/${id}/password-reset`)).reset_code;
}
