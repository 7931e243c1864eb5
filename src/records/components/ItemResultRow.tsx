import type { ItemResult } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBadge } from '../../checks/checkBadges';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import { commonStyles } from '../../theme';

const ItemResultRow = ({ item, result }: ItemResult) => {
  const { t } = useTranslation();

  return (
    <View accessible style={commonStyles.row}>
      <AppText style={commonStyles.fill}>{item}</AppText>
      {result === 'na' ? (
        <Badge tone="neutral" label={t('checks.answers.na')} />
      ) : (
        <Badge {...getBadge(result)} />
      )}
    </View>
  );
};

export default ItemResultRow;
