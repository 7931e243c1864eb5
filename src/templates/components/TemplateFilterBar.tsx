import { TEMPLATE_STATUSES } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import ChipScroller from '../../components/ChipScroller';
import FilterChip from '../../components/FilterChip';
import SearchField from '../../components/form/SearchField';
import { listCategoryOptions } from '../describeTemplate';
import type { TemplateFilters } from '../templateFilters';

type Props = {
  filters: TemplateFilters;
  onChange: (filters: TemplateFilters) => void;
};

const TemplateFilterBar = ({ filters, onChange }: Props) => {
  const { t } = useTranslation();
  const statusOptions = TEMPLATE_STATUSES.map(value => ({
    value,
    label: t(`templates.statuses.${value}`),
  }));

  return (
    <>
      <SearchField
        label={t('templates.search')}
        value={filters.searchText}
        onChangeText={searchText => onChange({ ...filters, searchText })}
      />
      <ChipScroller>
        <FilterChip
          title={t('templates.fields.category')}
          options={[
            { value: null, label: t('templates.allCategories') },
            ...listCategoryOptions(),
          ]}
          value={filters.category}
          onChange={category => onChange({ ...filters, category })}
        />
        <FilterChip
          title={t('templates.status')}
          options={[
            { value: null, label: t('templates.anyStatus') },
            ...statusOptions,
          ]}
          value={filters.status}
          onChange={status => onChange({ ...filters, status })}
        />
      </ChipScroller>
    </>
  );
};

export default TemplateFilterBar;
