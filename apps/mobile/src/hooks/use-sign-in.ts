import type {
  InvitationAcceptance,
  InvitationPreview,
  Login,
  PasswordReset,
  TokenPair,
} from '@pourpace/shared/schemas/auth';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../services/api-client';
import { hasErrorCode } from '../services/api-errors';
import {
  acceptInvitation,
  previewInvitation,
  requestPasswordReset,
  requestTokens,
  resetPassword,
} from '../services/auth.service';
import { requestSsoTokens } from '../services/sso.service';
import { useDevice, useRuntime } from './use-runtime';

type SignInMutation<Input> = UseMutationResult<void, Error, Input>;

/** Starts a session with the fetched tokens, or opens "No company access" if the server refuses the user. */
function useSignInMutation<Input>(
  fetchTokens: (publicApi: ApiClient, input: Input) => Promise<TokenPair | null>,
): SignInMutation<Input> {
  const { publicApi, auth } = useRuntime();
  const navigation = useNavigation();
  return useMutation({
    async mutationFn(input) {
      try {
        const tokens = await fetchTokens(publicApi, input);
        if (tokens) await auth.signIn(tokens);
      } catch (error) {
        if (!hasErrorCode(error, 'no_company_access')) throw error;
        navigation.reset({ routes: [{ name: 'SignIn' }, { name: 'NoCompanyAccess' }] });
      }
    },
    meta: { skipRefetch: true },
  });
}

export function usePasswordSignIn(): SignInMutation<Login> {
  return useSignInMutation(requestTokens);
}

export function useSingleSignOn(): SignInMutation<string> {
  const { authBrowser } = useDevice();
  return useSignInMutation((publicApi, email) => requestSsoTokens(publicApi, authBrowser, email));
}

export function useAcceptInvitation(): SignInMutation<InvitationAcceptance> {
  return useSignInMutation(acceptInvitation);
}

export function useResetPassword(): SignInMutation<PasswordReset> {
  return useSignInMutation(resetPassword);
}

export function usePreviewInvitation(): UseMutationResult<InvitationPreview, Error, string> {
  const { publicApi } = useRuntime();
  return useMutation({ mutationFn: (code) => previewInvitation(publicApi, code) });
}

export function useRequestPasswordReset(): UseMutationResult<void, Error, string> {
  const { publicApi } = useRuntime();
  return useMutation({ mutationFn: (email) => requestPasswordReset(publicApi, email) });
}
