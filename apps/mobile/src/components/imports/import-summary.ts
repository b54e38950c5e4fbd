import type { ImportResult } from '@pourpace/shared/schemas/imports';

export function countNewRecords({ items }: ImportResult): { customerCount: number; siteCount: number } {
  return {
    customerCount: items.filter((item) => item.adds_customer).length,
    siteCount: items.filter((item) => item.adds_site).length,
  };
}

export function canImport({ items, error_count }: ImportResult): boolean {
  return error_count === 0 && items.some((item) => item.adds_customer || item.adds_site);
}
