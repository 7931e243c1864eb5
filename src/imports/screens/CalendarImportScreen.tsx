import type { BulkClosureResult } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadCalendarMutation } from '../../api/importsApi';
import { selectCurrentTimezone } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import CalendarPreviewStep from '../components/CalendarPreviewStep';
import FileStep from '../components/FileStep';
import ResultStep from '../components/ResultStep';
import { useImportFile } from '../useImportFile';

const CalendarImportScreen = () => {
  const { t } = useTranslation();
  const timezone = useAppSelector(selectCurrentTimezone);
  const [readCalendar] = useReadCalendarMutation();
  const { file, picker } = useImportFile(bytes =>
    readCalendar({ bytes, timezone }).unwrap(),
  );
  const [result, setResult] = useState<BulkClosureResult>();

  if (result) {
    return (
      <ResultStep
        kind="closures"
        counts={[
          { label: t('imports.calendar.created'), count: result.createdCount },
          {
            label: t('imports.calendar.unchanged'),
            count: result.unchangedCount,
          },
        ]}
      />
    );
  }
  return file ? (
    <CalendarPreviewStep
      fileName={file.name}
      preview={file.preview}
      onImported={setResult}
      onPickFile={picker.pickFile}
    />
  ) : (
    <FileStep kind="closures" {...picker} />
  );
};

export default CalendarImportScreen;
