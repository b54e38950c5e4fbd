import type { PasswordChange } from '@pourpace/shared/schemas/auth';
import type { CompanyInput } from '@pourpace/shared/schemas/company';
import type { ProfileChanges } from '@pourpace/shared/schemas/users';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../services/api-client';
import { changePassword, updateProfile } from '../services/auth.service';
import { createCompany, updateCompany } from '../services/company.service';
import { useRuntime } from './use-runtime';
import { useApi, useSession } from './use-session';

type ProfileMutation<Input> = UseMutationResult<unknown, Error, Input>;

/** A mutation that stays pending until the session's profile, which includes the company, shows its result. */
function useProfileMutation<Input>(
  sendInput: (api: ApiClient, input: Input) => Promise<unknown>,
): ProfileMutation<Input> {
  const api = useApi();
  const { auth } = useRuntime();
  return useMutation({ mutationFn: (input) => sendInput(api, input), onSuccess: () => auth.reloadProfile() });
}

export function useUpdateProfile(): ProfileMutation<ProfileChanges> {
  return useProfileMutation(updateProfile);
}

export function useCreateCompany(): ProfileMutation<CompanyInput> {
  return useProfileMutation(createCompany);
}

export function useUpdateCompany(): ProfileMutation<CompanyInput> {
  return useProfileMutation(updateCompany);
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const { api } = useSession();
  return useMutation({ mutationFn: (change) => changePassword(api, change) });
}
