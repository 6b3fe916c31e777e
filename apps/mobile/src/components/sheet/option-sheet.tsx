import { useState, type ReactElement } from 'react';
import { filterOptions, type OptionGroupProps } from '../option';
import { SearchField } from '../search-field';
import { OptionList } from './option-list';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> extends Omit<OptionGroupProps<Value>, 'accessibilityLabel'> {
  title: string;
  /** Makes the sheet searchable. */
  searchPlaceholder?: string;
  /** Also called after a selection. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  searchPlaceholder,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const isSearchable = searchPlaceholder !== undefined;

  return (
    <Sheet title={title} isFullHeight={isSearchable} onClose={onClose}>
      <OptionList
        header={isSearchable && <SearchField placeholder={searchPlaceholder} onSearch={setSearchText} />}
        options={filterOptions(options, searchText)}
        selectedValue={value}
        onSelect={(selectedValue) => {
          onChange(selectedValue);
          onClose();
        }}
      />
    </Sheet>
  );
}
