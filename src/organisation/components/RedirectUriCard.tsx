import type { SsoSettings } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { colors, radii, spacing } from '../../theme';

type Props = {
  provider: SsoSettings['provider'];
  callbackUrl: string;
};

const RedirectUriCard = ({ provider, callbackUrl }: Props) => {
  const { t } = useTranslation();

  return (
    <Card title={t('organisation.sso.registerTitle')}>
      <AppText variant="detail" color={colors.secondaryText}>
        {t(`organisation.sso.${provider}.instructions`)}
      </AppText>
      <AppText selectable variant="label" style={styles.url}>
        {callbackUrl}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  url: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
});

export default RedirectUriCard;
