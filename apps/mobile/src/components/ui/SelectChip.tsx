import { useState, type ReactNode } from 'react';
import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

interface SelectChipProps<Id extends string> {
  title: string;
  options: Option<Id>[];
  selectedId: Id;
  highlighted: boolean;
  onSelect(id: Id): void;
}

/** A chip that shows the selected option and opens the list of `options`. */
export function SelectChip<Id extends string>({ highlighted, ...sheetProps }: SelectChipProps<Id>): ReactNode {
  const { title, options, selectedId } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find(({ id }) => id === selectedId)?.label ?? title}
        selected={highlighted}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
