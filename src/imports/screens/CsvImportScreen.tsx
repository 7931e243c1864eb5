import { IMPORT_ROW_STATUSES, type ImportResult } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../api/apiFailure';
import { useImportCsvMutation } from '../../api/importsApi';
import { showErrorMessage } from '../../components/feedback/flashMessages';
import { describeFailure } from '../../i18n/errorMessages';
import type { MainScreenProps } from '../../types/navigation';
import CsvPreviewStep from '../components/CsvPreviewStep';
import FileStep from '../components/FileStep';
import ResultStep from '../components/ResultStep';
import { useImportFile } from '../useImportFile';

/** A refusal carries the same result as a success, with its refused rows. */
function recoverRefusedResult(error: unknown): ImportResult {
  const { code, details } = toApiFailure(error);
  if (code !== 'import_refused') {
    throw error;
  }
  return details.result as ImportResult;
}

const CsvImportScreen = ({ route }: MainScreenProps<'CsvImport'>) => {
  const { t } = useTranslation();
  const { kind } = route.params;
  const [importCsv, { isLoading }] = useImportCsvMutation();
  const [result, setResult] = useState<ImportResult>();

  const sendFile = (bytes: Uint8Array, { dryRun }: { dryRun: boolean }) =>
    importCsv({ kind, bytes, dryRun }).unwrap().catch(recoverRefusedResult);
  const { file, picker, replacePreview } = useImportFile(bytes =>
    sendFile(bytes, { dryRun: true }),
  );

  const confirmImport = async (bytes: Uint8Array) => {
    try {
      const importResult = await sendFile(bytes, { dryRun: false });
      // Another admin's change since the preview can make a row invalid.
      if (importResult.refusedCount > 0) {
        replacePreview(importResult);
      } else {
        setResult(importResult);
      }
    } catch (error) {
      showErrorMessage(describeFailure(error));
    }
  };

  if (result) {
    return (
      <ResultStep
        kind={kind}
        counts={IMPORT_ROW_STATUSES.map(status => ({
          label: t(`imports.statuses.${status}`),
          count: result[`${status}Count`],
        }))}
      />
    );
  }
  return file ? (
    <CsvPreviewStep
      kind={kind}
      fileName={file.name}
      preview={file.preview}
      isImporting={isLoading}
      onImport={() => confirmImport(file.bytes)}
      onPickFile={picker.pickFile}
    />
  ) : (
    <FileStep kind={kind} {...picker} />
  );
};

export default CsvImportScreen;
