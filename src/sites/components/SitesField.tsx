import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import MultiSelectField from '../../components/form/MultiSelectField';
import type { PickerFieldProps } from '../../components/form/PickerField';
import { toSiteOption } from '../siteOptions';

type Props = Partial<PickerFieldProps> & {
  sites: Site[];
  value: string[] | undefined;
  onChange: (siteIds: string[]) => void;
};

/** Chooses any number of `sites`. */
const SitesField = ({ sites, value = [], ...fieldProps }: Props) => {
  const { t } = useTranslation();

  return (
    <MultiSelectField
      label={t('sites.chooser.kitchens')}
      placeholder={t('sites.chooser.placeholder')}
      icon="school-outline"
      options={sites.map(toSiteOption)}
      values={value}
      {...fieldProps}
    />
  );
};

export default SitesField;
