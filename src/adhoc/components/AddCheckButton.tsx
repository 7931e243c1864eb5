import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import { useMainNavigation } from '../../navigation/useMainNavigation';

type Props = { site: Site };

const AddCheckButton = ({ site }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  return (
    <FloatingButton
      label={t('adhoc.addCheck')}
      onPress={() => navigation.navigate('AdhocChoice', { site })}
    />
  );
};

export default AddCheckButton;
