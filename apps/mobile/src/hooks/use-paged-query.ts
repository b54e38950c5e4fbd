import type { Page } from '@pourpace/shared/schemas/common';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  meta?: QueryMeta;
  enabled?: boolean;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A cursor-paged list as one array. While a changed `queryKey` loads, the previous items stay visible. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  meta,
  enabled,
}: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.next_cursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta,
    enabled,
  });
}
