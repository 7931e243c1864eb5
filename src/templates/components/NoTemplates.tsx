import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/useCurrentUser';
import Button from '../../components/Button';
import EmptyState from '../../components/states/EmptyState';
import { useMainNavigation } from '../../navigation/useMainNavigation';

type Props = { title: string; onCreate: () => void };

const NoTemplates = ({ title, onCreate }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  return usePermission('manageTemplates') ? (
    <EmptyState
      icon="clipboard-outline"
      title={title}
      message={t('templates.emptyMessage')}
      action={{
        label: t('templates.library.open'),
        icon: 'library-outline',
        onPress: () => navigation.navigate('StarterLibrary'),
      }}
    >
      <Button variant="link" label={t('templates.create')} onPress={onCreate} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="clipboard-outline"
      title={title}
      message={t('templates.emptyReadOnlyMessage')}
    />
  );
};

export default NoTemplates;
