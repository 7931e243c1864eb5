import { FlatList, type FlatListProps } from 'react-native';
import ListSeparator from './ListSeparator';
import { useScrollProps } from './useScrollProps';

type Props<Item> = FlatListProps<Item> & { hasFloatingButton?: boolean };

const ScreenList = <Item,>({
  hasFloatingButton,
  ...listProps
}: Props<Item>) => {
  const scrollProps = useScrollProps({ hasFloatingButton });

  return (
    <FlatList
      {...scrollProps}
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={ListSeparator}
      {...listProps}
    />
  );
};

export default ScreenList;
