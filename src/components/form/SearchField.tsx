import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import IconButton from '../IconButton';
import InputBox from './InputBox';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

const SearchField = ({ label, value, onChangeText }: Props) => {
  const { t } = useTranslation();

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  clearButton: {
    marginRight: -spacing.md,
    backgroundColor: colors.transparent,
  },
});

export default SearchField;
