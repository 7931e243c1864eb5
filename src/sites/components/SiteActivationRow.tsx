import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useUpdateSiteMutation } from '../../api/sitesApi';
import RequestRow from '../../components/RequestRow';

type Props = {
  site: Site;
  onChange: (site: Site) => void;
};

const SiteActivationRow = ({ site, onChange }: Props) => {
  const { t } = useTranslation();
  const [updateSite] = useUpdateSiteMutation();
  const { id, name } = site;

  const setActive = async (active: boolean) => {
    await updateSite({ id, active }).unwrap();
    onChange({ ...site, active });
  };

  return site.active ? (
    <RequestRow
      icon="power-outline"
      title={t('sites.deactivation.action')}
      confirmation={{
        title: t('sites.deactivation.title', { name }),
        message: t('sites.deactivation.message'),
        confirmLabel: t('sites.deactivation.confirm'),
      }}
      successMessage={t('sites.deactivation.done', { name })}
      sendRequest={() => setActive(false)}
    />
  ) : (
    <RequestRow
      icon="refresh-outline"
      title={t('sites.reactivation.action')}
      subtitle={t('sites.reactivation.hint')}
      successMessage={t('sites.reactivation.done', { name })}
      sendRequest={() => setActive(true)}
    />
  );
};

export default SiteActivationRow;
