import { useTranslation } from 'react-i18next';
import FilterChip from '../../components/FilterChip';
import { useAppSelector } from '../../store/hooks';
import { toSiteOption } from '../siteOptions';
import { selectActiveSites } from '../siteSelectors';

type Props = {
  /** Null for all sites. */
  siteId: string | null;
  onChange: (siteId: string | null) => void;
};

/** Narrows a list to one site. Renders nothing for a user who has only one. */
const SiteFilterChip = ({ siteId, onChange }: Props) => {
  const { t } = useTranslation();
  const sites = useAppSelector(selectActiveSites);

  return sites.length > 1 ? (
    <FilterChip
      title={t('sites.chooser.kitchen')}
      icon="school-outline"
      options={[
        { value: null, label: t('sites.chooser.all') },
        ...sites.map(toSiteOption),
      ]}
      value={siteId}
      onChange={onChange}
    />
  ) : null;
};

export default SiteFilterChip;
