import { useState } from 'react';

import { matchesSearch } from '@/domain/text';

import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { List } from './List';
import { ListRow } from './ListRow';
import { NoMatch, SearchInput } from './SearchInput';
import { Column } from './Stack';

/** A longer list gets a search input and is virtualized. */
const MAX_PLAIN_OPTION_COUNT = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option, and closes. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const hasList = options.length > MAX_PLAIN_OPTION_COUNT;

  const renderOption = (option: Option<Value>) => {
    const isSelected = option.value === value;
    return (
      <ListRow
        title={option.label}
        description={option.description}
        controlProps={{ role: 'radio', 'aria-checked': isSelected }}
        leading={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        }
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  };

  return (
    <Dialog title={title} placement="sheet" hasList={hasList} onClose={onClose}>
      {hasList ? (
        <>
          <SearchInput onChange={setSearchText} />
          <List
            data={options.filter(({ label }) => matchesSearch(label, searchText))}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={<NoMatch searchText={searchText} />}
          />
        </>
      ) : (
        <Column role="radiogroup">
          {options.map((option) => (
            <Column key={String(option.value)}>{renderOption(option)}</Column>
          ))}
        </Column>
      )}
    </Dialog>
  );
}
