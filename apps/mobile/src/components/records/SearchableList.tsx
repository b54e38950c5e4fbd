import { useState, type ReactNode } from 'react';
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
  /** The search bar appears once the list has had this many items. */
  minSearchableCount?: number;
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
  minSearchableCount = 1,
  empty,
  header,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [isSearchable, setIsSearchable] = useState(false);
  if (!isSearchable && (listProps.query.data?.length ?? 0) >= minSearchableCount) setIsSearchable(true);

  return (
    <>
      {isSearchable && <SearchBar placeholder={searchLabel} onSearch={onSearch} />}
      <QueryList
        {...listProps}
        header={search ? null : header}
        empty={search ? { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') } : empty}
      />
    </>
  );
}
