import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../auth/useCurrentUser';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Stack from '../../components/layout/Stack';
import { colors, commonStyles } from '../../theme';

const IdentityCard = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Card style={commonStyles.row}>
      <Avatar name={user.displayName} size={64} />
      <Stack gap="xs" style={commonStyles.fill}>
        <AppText variant="subtitle">{user.displayName}</AppText>
        <AppText variant="detail" color={colors.secondaryText}>
          {user.email}
        </AppText>
        <View style={commonStyles.wrappingRow}>
          <Badge tone="brand" label={t(`more.roles.${user.role}`)} />
        </View>
      </Stack>
    </Card>
  );
};

export default IdentityCard;
