import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/use-session';
import { SearchableList, type SearchedQuery } from '../records/SearchableList';
import { Button } from '../ui/Button';
import type { EmptyStateProps } from '../ui/EmptyState';
import { OptionRow } from '../ui/OptionSheet';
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

interface RecordPickerSheetProps<Item> extends PickerProps, SearchedQuery<Item> {
  describeRecord(record: Item): string;
  empty: EmptyStateProps;
  addLabel: string;
  onAdd(): void;
}

/** Picks a customer or site from a list that the server searches and pages. */
export function RecordPickerSheet<Item extends NamedRecord>({
  title,
  selectedId,
  describeRecord,
  addLabel,
  onAdd,
  onSelect,
  onClose,
  ...listProps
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
      <SearchableList
        {...listProps}
        searchLabel={t('common.search')}
        renderItem={(record) => (
          <OptionRow
            option={{ id: record.id, label: record.name, description: describeRecord(record) }}
            selected={record.id === selectedId}
            onPress={() => selectRecord(record)}
          />
        )}
      />
    </Sheet>
  );
}
