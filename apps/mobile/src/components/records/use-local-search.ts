import { useState } from 'react';
import type { QueryState } from '../../hooks/query-state';
import type { MasterRecord } from '../../hooks/use-records';
import { matchesSearch } from '../ui/SearchBar';
import type { SearchedQuery } from './SearchableList';

/** Searches a list that is fetched whole. Deactivated records come last. */
export function useLocalSearch<Item extends MasterRecord>(
  { data, error, refetch }: QueryState<Item[]>,
  getSearchTexts: (record: Item) => string[],
): SearchedQuery<Item> {
  const [search, setSearch] = useState('');
  const matchingRecords = data
    ?.filter((record) => matchesSearch(search, ...getSearchTexts(record)))
    .sort((a, b) => Number(b.active) - Number(a.active));
  return { query: { data: matchingRecords, error, refetch }, search, onSearch: setSearch };
}
