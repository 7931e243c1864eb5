import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import BrandGradient from '../../components/brand/BrandGradient';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { commonStyles, spacing } from '../../theme';
import BrandMark from '../components/BrandMark';

type Props = {
  hasFailed: boolean;
  onRetry: () => void;
};

/** Shown while the device's storage is read, and when reading it fails. */
const LaunchScreen = ({ hasFailed, onRetry }: Props) => {
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <BrandGradient />
      <BrandMark />
      {hasFailed && (
        <Card style={commonStyles.narrowColumn}>
          <AppText role="alert">{t('auth.launchFailed')}</AppText>
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
});

export default LaunchScreen;
