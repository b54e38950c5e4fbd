import type { Page } from '@pourpace/shared/schemas/common';
import type { User } from '@pourpace/shared/schemas/users';
import type { ApiClient } from './api-client';

export async function fetchUsers(api: ApiClient): Promise<User[]> {
  return (await api.get<Page<User>>('/users')).items;
}
