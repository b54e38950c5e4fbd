import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { EmptyState } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { QueryList } from './QueryList';
import { matchesSearch, SearchBar } from './SearchBar';
import { Sheet } from './Sheet';

const MAX_UNSEARCHED_OPTION_COUNT = 9;

export interface Option<Id extends string = string> {
  id: Id;
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: string;
}

interface OptionRowProps {
  option: Option;
  selected: boolean;
  onPress(): void;
}

export function OptionRow({ option, selected, onPress }: OptionRowProps): ReactNode {
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      iconColor={option.iconColor}
      trailing={selected && <Icon name="checkmark-circle" size={24} color={colors.accent} />}
      selected={selected}
      onPress={onPress}
    />
  );
}

interface OptionSheetProps<Id extends string> {
  title: string;
  options: Option<Id>[];
  selectedId?: Id | null;
  /** Shown when there are no options. */
  emptyMessage?: string;
  onSelect(id: Id): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}

/** Picks one of `options`. A long list is searchable. */
export function OptionSheet<Id extends string>({
  title,
  options,
  selectedId,
  emptyMessage,
  onSelect,
  onClose,
}: OptionSheetProps<Id>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const selectOption = (id: Id): void => {
    onClose();
    onSelect(id);
  };
  const renderOption = (option: Option<Id>): ReactNode => (
    <OptionRow
      key={option.id}
      option={option}
      selected={option.id === selectedId}
      onPress={() => selectOption(option.id)}
    />
  );

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.map(renderOption)}
        {options.length === 0 && (
          <EmptyState icon="list-outline" title={t('common.noOptions')} message={emptyMessage} />
        )}
      </Sheet>
    );
  }
  const matchingOptions = options.filter((option) => matchesSearch(search, option.label, option.description));
  return (
    <Sheet fullHeight title={title} onClose={onClose}>
      <SearchBar placeholder={t('common.search')} onSearch={setSearch} />
      <QueryList
        query={{ data: matchingOptions, error: null, refetch: () => Promise.resolve() }}
        renderItem={renderOption}
        empty={{ icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') }}
      />
    </Sheet>
  );
}
