import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import { describeDateRangeChoice } from '../../components/dateRange/dateRangeChoice';
import DateRangeSheet from '../../components/dateRange/DateRangeSheet';
import FilterChip from '../../components/FilterChip';
import { compareNames, joinLabels } from '../../i18n/formatters';
import { toSiteOption } from '../../sites/siteOptions';
import { selectCurrentSite, selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectTemplates } from '../../sync/cache/cacheSelectors';
import {
  DEFAULT_CHOICES,
  type HistoryFilters,
  STATUS_CHOICES,
} from '../useHistoryFilters';

type Props = { filters: HistoryFilters };

const HistoryFilterChips = ({ filters }: Props) => {
  const { t } = useTranslation();
  const sites = useAppSelector(selectSites);
  const currentSite = useAppSelector(selectCurrentSite);
  const templates = useAppSelector(selectTemplates);
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { choices, site, today, changeChoices } = filters;
  const datesLabel = describeDateRangeChoice(choices.dates, today);

  return (
    <ChipScroller>
      <Chip
        label={datesLabel}
        accessibilityLabel={joinLabels(t('dateRange.title'), datesLabel)}
        trailingIcon="chevron-down"
        isSelected
        onPress={() => setIsChoosingDates(true)}
      />
      {sites.length > 1 && (
        <FilterChip
          title={t('sites.chooser.kitchen')}
          options={[
            { value: null, label: t('sites.chooser.all') },
            ...sites.map(toSiteOption),
          ]}
          value={site?.id ?? null}
          defaultValue={currentSite?.id ?? null}
          onChange={siteId => changeChoices({ siteId })}
        />
      )}
      <FilterChip
        title={t('history.filters.status')}
        options={STATUS_CHOICES.map(status => ({
          value: status,
          label: t(`history.statuses.${status}`),
        }))}
        value={choices.status}
        defaultValue={DEFAULT_CHOICES.status}
        defaultLabel={t('history.filters.status')}
        onChange={status => changeChoices({ status })}
      />
      <FilterChip
        title={t('history.filters.template')}
        options={[
          { value: null, label: t('history.filters.allTemplates') },
          ...templates
            .map(({ id, name }) => ({ value: id, label: name }))
            .sort((first, second) => compareNames(first.label, second.label)),
        ]}
        value={choices.templateId}
        defaultLabel={t('history.filters.template')}
        onChange={templateId => changeChoices({ templateId })}
      />
      {isChoosingDates && (
        <DateRangeSheet
          value={choices.dates}
          today={today}
          onChange={dates => changeChoices({ dates })}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </ChipScroller>
  );
};

export default HistoryFilterChips;
