import type { Page } from '@pourpace/shared/schemas/common';
import type { AddressMatch } from '@pourpace/shared/schemas/geocoding';
import type { ApiClient } from './api-client';

export async function fetchAddressMatches(api: ApiClient, address: string): Promise<AddressMatch[]> {
  return (await api.get<Page<AddressMatch>>('/geocoding', { address })).items;
}
