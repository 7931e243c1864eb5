import {
  type DateRange,
  getLocalDate,
  REPORT_FORMATS,
  type ReportFormat,
  type Site,
} from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import {
  type DateRangeChoice,
  resolveDateRange,
  toDateRangeChoice,
} from '../../components/dateRange/dateRangeChoice';
import DateRangeField from '../../components/dateRange/DateRangeField';
import RadioField from '../../components/form/RadioField';
import SelectField from '../../components/form/SelectField';
import ActionBar from '../../components/layout/ActionBar';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import MenuRow from '../../components/MenuRow';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { LocalFile } from '../../services/Files';
import { toSiteOption } from '../../sites/siteOptions';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { useNow } from '../../sync/useNow';
import { describeReportFile } from '../describeReportFile';
import { useLastReport } from '../useLastReport';
import { useReportDownload } from '../useReportDownload';
import { useShareReport } from '../useShareReport';
import DownloadProgress from './DownloadProgress';
import UnsyncedRecordsNotice from './UnsyncedRecordsNotice';

const RANGE_PRESETS = [
  'lastWeek',
  'last4Weeks',
  'last3Months',
  'last12Months',
] as const;

type Props = {
  sites: Site[];
  initialSite: Site;
  initialRange?: DateRange;
};

const ReportForm = ({ sites, initialSite, initialRange }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [siteId, setSiteId] = useState(initialSite.id);
  const site = sites.find(({ id }) => id === siteId) ?? initialSite;
  const today = getLocalDate(useNow(), site.timezone);
  const [rangeChoice, setRangeChoice] = useState<DateRangeChoice>(() =>
    initialRange
      ? toDateRangeChoice(initialRange, today, RANGE_PRESETS)
      : 'last4Weeks',
  );
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const { receivedBytes, startDownload, stopDownload } = useReportDownload();
  const { lastReport, saveLastReport } = useLastReport(site.id);
  const shareReport = useShareReport();
  const lastReportDetails = lastReport && describeReportFile(lastReport, today);

  const openReport = (file: LocalFile) => {
    const { title } = describeReportFile(file, today);
    navigation.navigate('ReportViewer', {
      file,
      title,
      subtitle: site.name,
    });
  };

  const generateReport = async () => {
    const range = resolveDateRange(rangeChoice, today);
    const file = await startDownload(site.name, {
      siteId: site.id,
      ...range,
      format,
    });
    if (!file) {
      return;
    }
    if (format === 'csv') {
      await shareReport(file);
    } else {
      await saveLastReport(file);
      openReport(file);
    }
  };

  return (
    <>
      <ScreenScrollView>
        <ConnectionNotice message={t('reports.form.needsConnection')} />
        <UnsyncedRecordsNotice siteId={site.id} />
        <SelectField
          label={t('sites.chooser.kitchen')}
          icon="school-outline"
          options={sites.map(toSiteOption)}
          value={site.id}
          onChange={setSiteId}
        />
        {lastReportDetails && (
          <MenuRow
            icon="document-text-outline"
            title={t('reports.form.lastReport')}
            subtitle={`${lastReportDetails.title}\n${lastReportDetails.dates}`}
            onPress={() => openReport(lastReport)}
          />
        )}
        <DateRangeField
          presets={RANGE_PRESETS}
          value={rangeChoice}
          today={today}
          onChange={setRangeChoice}
        />
        <RadioField
          label={t('reports.form.format')}
          options={REPORT_FORMATS.map(value => ({
            value,
            label: t(`reports.formats.${value}.title`),
            description: t(`reports.formats.${value}.description`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </ScreenScrollView>
      <ActionBar>
        {receivedBytes === null ? (
          <Button
            label={t('reports.form.submit')}
            icon="document-text-outline"
            onPress={generateReport}
          />
        ) : (
          <DownloadProgress
            receivedBytes={receivedBytes}
            onCancel={stopDownload}
          />
        )}
      </ActionBar>
    </>
  );
};

export default ReportForm;
