import { StyleSheet, View } from 'react-native';

const ListSeparator = () => <View style={styles.separator} />;

const styles = StyleSheet.create({
  separator: { height: 10 },
});

export default ListSeparator;
