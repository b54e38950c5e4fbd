import type { Page } from '@pourpace/shared/schemas/common';
import type { TestStandard } from '@pourpace/shared/schemas/test-standards';
import type { ApiClient } from './api-client';

export async function fetchTestStandards(api: ApiClient): Promise<TestStandard[]> {
  return (await api.get<Page<TestStandard>>('/test-standards')).items;
}
