import type {
  InvitationAcceptance,
  InvitationPreview,
  Login,
  PasswordChange,
  PasswordReset,
  TokenPair,
} from '@pourpace/shared/schemas/auth';
import type { Profile, ProfileChanges } from '@pourpace/shared/schemas/users';
import type { ApiClient } from './api-client';
import { addAccessToken, type AuthorizedClient } from './authorized-client';

export function requestTokens(publicApi: ApiClient, login: Login): Promise<TokenPair> {
  return publicApi.post('/auth/login', login);
}

export function revokeTokens(publicApi: ApiClient, { refresh_token }: TokenPair): Promise<void> {
  return publicApi.post('/auth/logout', { refresh_token });
}

export function previewInvitation(publicApi: ApiClient, code: string): Promise<InvitationPreview> {
  return publicApi.post('/auth/preview-invitation', { code });
}

export function acceptInvitation(publicApi: ApiClient, acceptance: InvitationAcceptance): Promise<TokenPair> {
  return publicApi.post('/auth/accept-invitation', acceptance);
}

export function requestPasswordReset(publicApi: ApiClient, email: string): Promise<void> {
  return publicApi.post('/auth/forgot-password', { email });
}

export function resetPassword(publicApi: ApiClient, reset: PasswordReset): Promise<TokenPair> {
  return publicApi.post('/auth/reset-password', reset);
}

/** Signs out the user's other phones. */
export function changePassword(api: AuthorizedClient, change: PasswordChange): Promise<void> {
  return api.put('/me/password', { ...change, refresh_token: api.getTokens().refresh_token });
}

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.get('/me');
}

/** For tokens that belong to no session yet. */
export function fetchProfileWithTokens(publicApi: ApiClient, tokens: TokenPair): Promise<Profile> {
  return publicApi.sendRequest(addAccessToken({ url: '/me' }, tokens));
}

export function updateProfile(api: ApiClient, changes: ProfileChanges): Promise<Profile> {
  return api.patch('/me', changes);
}
