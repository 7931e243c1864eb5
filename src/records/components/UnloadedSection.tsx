import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toApiFailure } from '../../api/apiFailure';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import SkeletonList from '../../components/states/SkeletonList';
import { describeFailure } from '../../i18n/errorMessages';
import { colors, commonStyles } from '../../theme';

type Props = { error: unknown; offlineMessage: string; onRetry: () => void };

/** The loading and error states of a card whose content only the server holds. */
const UnloadedSection = ({ error, offlineMessage, onRetry }: Props) => {
  const { t } = useTranslation();

  return error ? (
    <View style={commonStyles.row}>
      <AppText
        variant="detail"
        color={colors.secondaryText}
        style={commonStyles.fill}
      >
        {toApiFailure(error).code === 'unreachable'
          ? offlineMessage
          : describeFailure(error)}
      </AppText>
      <Button variant="link" label={t('common.retry')} onPress={onRetry} />
    </View>
  ) : (
    <SkeletonList rowCount={1} />
  );
};

export default UnloadedSection;
