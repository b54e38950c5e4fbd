import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../ui/EmptyState';
import { QueryList, type ListQueryState } from '../ui/QueryList';
import { SearchBar } from '../ui/SearchBar';

export interface SearchedQuery<Item> {
  /** The items that match `search`. */
  query: ListQueryState<Item>;
  search: string;
  onSearch(search: string): void;
}

interface SearchableListProps<Item> extends SearchedQuery<Item> {
  searchLabel: string;
  hidesSearchBar?: boolean;
  /** Shown between the search bar and the list. */
  filters?: ReactNode;
  getSectionTitle?(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Shown when the list is empty without a search. */
  empty: EmptyStateProps;
  /** Hidden during a search. */
  header?: ReactNode;
}

export function SearchableList<Item extends { id: string }>({
  search,
  onSearch,
  searchLabel,
  hidesSearchBar,
  filters,
  empty,
  header,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!hidesSearchBar && <SearchBar placeholder={searchLabel} onSearch={onSearch} />}
      {filters}
      <QueryList
        {...listProps}
        header={search ? null : header}
        empty={search ? { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') } : empty}
      />
    </>
  );
}
