import { hasPermission, type Permission } from '@pourpace/shared/rules/permissions';
import type { Company } from '@pourpace/shared/schemas/company';
import type { Profile } from '@pourpace/shared/schemas/users';
import { createContext, useContext } from 'react';
import type { ApiClient } from '../services/api-client';
import type { AuthState } from '../session/auth-manager';
import type { UserSession } from '../session/user-session';

/** A context rather than a store subscription, so that no signed-in screen renders after sign-out. */
export const AuthStateContext = createContext<AuthState>({ status: 'restoring' });

export function useAuthState(): AuthState {
  return useContext(AuthStateContext);
}

function useSignedInState(): Extract<AuthState, { status: 'signed_in' }> {
  const state = useAuthState();
  if (state.status !== 'signed_in') throw new Error(`Expected auth status signed_in, found ${state.status}`);
  return state;
}

export function useSession(): UserSession {
  return useSignedInState().session;
}

export function useApi(): ApiClient {
  return useSession().api;
}

export function useProfile(): Profile {
  return useSignedInState().profile;
}

export function useCompany(): Company {
  const { company } = useProfile();
  if (!company) throw new Error('useCompany requires a profile with a company');
  return company;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useProfile().role, permission);
}
