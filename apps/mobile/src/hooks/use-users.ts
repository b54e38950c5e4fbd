import type { User } from '@pourpace/shared/schemas/users';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchUsers } from '../services/users.service';
import { useApi } from './use-session';

/** Includes the deactivated ones. */
export function useUsers(): UseQueryResult<User[]> {
  const api = useApi();
  return useQuery({ queryKey: ['users'], queryFn: () => fetchUsers(api) });
}
