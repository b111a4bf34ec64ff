import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {View} from 'react-native';
import {
  BottomSheet,
  Divider,
  EmptyListPrompt,
  List,
  RadioRow,
  SearchInput,
} from '~components/common';
import {filterByQuery} from '~domain/search';

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

const OptionRow = ({option, isSelected, onSelect}) => (
  <RadioRow
    aria-label={option.label}

    accessibilityHint={option.description}
    title={option.label}
    subtitle={option.description}
    isSelected={isSelected}
    onPress={() => onSelect(option.value)}
  />
);

const SearchableOptions = ({options, value, onSelect}) => {
  const [query, setQuery] = useState('');
  const matchingOptions = filterByQuery(
    options,
    query,
    ({label, description = ''}) => `${label} ${description}`,
  );
  return (
    <List
      toolbar={
        <SearchInput
          placeholder="Search"
          value={query}
          onChangeText={setQuery}
        />
      }
      data={matchingOptions}
      keyExtractor={option => String(option.value)}
      renderItem={({item}) => (
        <OptionRow
          option={item}
          isSelected={item.value === value}
          onSelect={onSelect}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyListPrompt
          icon={SearchX}
          title="No matches"
          message="Check the spelling or try fewer letters."
        />
      }
    />
  );
};

/**
 * Picks one of `options`, which are `{value, label, description}`. A long list
 * is searchable.
 */
const SelectSheet = ({options, value, onChange, onClose, ...props}) => {
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;
  const selectValue = selectedValue => {
    onChange(selectedValue);
    onClose();
  };

  return (
    <BottomSheet isScrollable={!isSearchable} onClose={onClose} {...props}>
      {isSearchable ? (
        <SearchableOptions
          options={options}
          value={value}

          onSelect={selectValue}
        />
      ) : (
        <View>
          {options.map(option => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onSelect={selectValue}
            />
          ))}
        </View>
      )}
    </BottomSheet>
  );
};

export default SelectSheet;
