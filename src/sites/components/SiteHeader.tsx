import type { Site } from '@trivet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ChipScroller from '../../components/ChipScroller';
import FilterChip from '../../components/FilterChip';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppSelector } from '../../store/hooks';
import { toSiteOption } from '../siteOptions';
import { selectActiveSites } from '../siteSelectors';

type Props = {
  title: string;
  site: Site | undefined;
  trailing?: ReactNode;
  onSiteChange: (siteId: string) => void;
};

/** The header of a screen about one site. It names the site, as a chooser when the user has several. */
const SiteHeader = ({ title, site, trailing, onSiteChange }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const sites = useAppSelector(selectActiveSites);

  return (
    <ScreenHeader
      title={title}
      subtitle={sites.length === 1 ? site?.name : undefined}
      trailing={trailing}
      onBack={navigation.goBack}
    >
      {site && sites.length > 1 && (
        <ChipScroller>
          <FilterChip
            title={t('sites.chooser.kitchen')}
            icon="school-outline"
            options={sites.map(toSiteOption)}
            value={site.id}
            onChange={onSiteChange}
          />
        </ChipScroller>
      )}
    </ScreenHeader>
  );
};

export default SiteHeader;
