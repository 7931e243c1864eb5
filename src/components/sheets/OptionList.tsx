import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { matchesSearch } from '../form/matchesSearch';
import type { Option } from '../form/Option';
import OptionRow from '../form/OptionRow';
import SearchField from '../form/SearchField';
import ListSeparator from '../layout/ListSeparator';
import NoSearchResults from '../states/NoSearchResults';

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

type Props<Value> = {
  options: Option<Value>[];
  selectedValues: Value[];
  role: 'radio' | 'checkbox';
  onPress: (value: Value) => void;
  /** Receives the values that match the search. */
  renderFooter?: (listedValues: Value[]) => ReactNode;
};

/** A virtualised list of choices for a sheet, with a search field when it is long. */
const OptionList = <Value,>({
  options,
  selectedValues,
  role,
  onPress,
  renderFooter,
}: Props<Value>) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const listedOptions = options.filter(option =>
    matchesSearch(searchText, option.label, option.description),
  );

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FlatList
        data={listedOptions}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={ListSeparator}
        ListEmptyComponent={<NoSearchResults searchText={searchText} />}
        renderItem={({ item }) => (
          <OptionRow
            role={role}
            label={item.label}
            description={item.description}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => onPress(item.value)}
          />
        )}
      />
      {renderFooter?.(listedOptions.map(option => option.value))}
    </>
  );
};

export default OptionList;
