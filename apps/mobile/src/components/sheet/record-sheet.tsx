import { type ReactElement, useState } from 'react';
import { useIsOnline } from '../../offline/use-is-online';
import { Button } from '../button';
import { formatChoosePrompt } from '../format-text';
import { filterOptions, type Option } from '../option';
import { getLoadedItems, type PaginatedQuery } from '../pagination';
import { SearchField } from '../search-field';
import { OptionList } from './option-list';
import { Sheet } from './sheet';

export interface CreateFormProps<Item> {
  /** The text that the user searched for. */
  initialName: string;
  onCreated: (item: Item) => void;
}

export interface RecordSource<Item> {
  /** A lower-case noun whose plural adds "s", such as "client". */
  recordName: string;
  query: PaginatedQuery<Item>;
  /** Receives the search text that `query` must use. */
  onSearch: (searchText: string) => void;
  describeItem: (item: Item) => Omit<Option<string>, 'value'>;
  /** Returns a SheetForm that creates a record. Omit it to offer no "New" action. */
  renderCreateForm?: (props: CreateFormProps<Item>) => ReactElement;
}

interface RecordSheetProps<Item> {
  source: RecordSource<Item>;
  selectedId?: string;
  onSelect: (item: Item) => void;
  onClose: () => void;
}

/** Finds or creates a record. The create form replaces the list inside the sheet, so the form under it stays mounted. */
export function RecordSheet<Item extends { id: string }>({
  source,
  selectedId,
  onSelect,
  onClose,
}: RecordSheetProps<Item>): ReactElement {
  const { recordName, query, onSearch, describeItem, renderCreateForm } = source;
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const items = getLoadedItems(query);
  const options = items.map((item) => ({ ...describeItem(item), value: item }));

  function searchRecords(text: string): void {
    setSearchText(text);
    // While offline, the cached unfiltered list is searched on the phone.
    onSearch(isOnline ? text : '');
  }

  function showCreateForm(): void {
    setIsCreating(true);
  }

  function closeSheet(): void {
    onSearch('');
    onClose();
  }

  function selectItem(item: Item): void {
    onSelect(item);
    closeSheet();
  }

  if (isCreating) {
    return (
      <Sheet title={`New ${recordName}`} onClose={closeSheet}>
        {renderCreateForm?.({ initialName: searchText, onCreated: selectItem })}
      </Sheet>
    );
  }
  return (
    <Sheet title={formatChoosePrompt(recordName)} isFullHeight onClose={closeSheet}>
      <OptionList
        header={
          <>
            <SearchField placeholder={`Search ${recordName}s`} onSearch={searchRecords} />
            {renderCreateForm && (
              <Button label={`New ${recordName}`} icon="add" variant="secondary" onPress={showCreateForm} />
            )}
          </>
        }
        query={query}
        options={isOnline ? options : filterOptions(options, searchText)}
        selectedValue={items.find((item) => item.id === selectedId)}
        emptyMessage={searchText === '' ? `No ${recordName}s yet.` : undefined}
        onSelect={selectItem}
      />
    </Sheet>
  );
}
