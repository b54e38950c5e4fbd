import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/use-session';
import { Button } from '../ui/Button';
import type { EmptyStateProps } from '../ui/EmptyState';
import { OptionRow } from '../ui/OptionSheet';
import { QueryList, type ListQueryState } from '../ui/QueryList';
import { SearchBar } from '../ui/SearchBar';
import { Sheet } from '../ui/Sheet';

export interface NamedRecord {
  id: string;
  name: string;
}

export interface PickerProps {
  title: string;
  selectedId: string | null | undefined;
  onSelect(record: NamedRecord): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}

interface RecordPickerSheetProps<Item> extends PickerProps {
  query: ListQueryState<Item>;
  search: string;
  onSearch(search: string): void;
  describeRecord(record: Item): string;
  empty: EmptyStateProps;
  addLabel: string;
  onAdd(): void;
}

/** Picks a customer or site from a list that the server searches and pages. */
export function RecordPickerSheet<Item extends NamedRecord>({
  title,
  selectedId,
  query,
  search,
  onSearch,
  describeRecord,
  empty,
  addLabel,
  onAdd,
  onSelect,
  onClose,
}: RecordPickerSheetProps<Item>): ReactNode {
  const { t } = useTranslation();
  const canAdd = usePermission('customers:write');
  const selectRecord = (record: Item): void => {
    onClose();
    onSelect(record);
  };
  const addRecord = (): void => {
    onClose();
    onAdd();
  };
  return (
    <Sheet
      fullHeight
      title={title}
      onClose={onClose}
      footer={canAdd && <Button label={addLabel} icon="add" variant="secondary" onPress={addRecord} />}
    >
      <SearchBar placeholder={t('common.search')} onSearch={onSearch} />
      <QueryList
        query={query}
        renderItem={(record) => (
          <OptionRow
            option={{ id: record.id, label: record.name, description: describeRecord(record) }}
            selected={record.id === selectedId}
            onPress={() => selectRecord(record)}
          />
        )}
        empty={search ? { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') } : empty}
      />
    </Sheet>
  );
}
