import { MAX_IMPORT_BYTES } from '@trivet/domain';
import { t } from 'i18next';
import { useState } from 'react';
import { toApiFailure } from '../api/apiFailure';
import { useServices } from '../context/ServicesContext';
import { imports } from '../i18n/en';
import { describeFailure } from '../i18n/errorMessages';
import type { PickedDocument } from '../services/DocumentPicker';

function isFileErrorCode(
  code: string,
): code is keyof typeof imports.fileErrors {
  return code in imports.fileErrors;
}

function describeFileFailure(error: unknown): string {
  const { code, details } = toApiFailure(error);
  return isFileErrorCode(code)
    ? t(`imports.fileErrors.${code}`, {
        columns: [details.columns].flat().join(', '),
        rowNumber: String(details.rowNumber),
      })
    : describeFailure(error);
}

export type FilePicker = {
  isReading: boolean;
  errorMessage: string | undefined;
  pickFile: () => Promise<void>;
};

/** Picks a file and holds it together with its preview. */
export function useImportFile<Preview>(
  requestPreview: (bytes: Uint8Array) => Promise<Preview>,
) {
  const { documentPicker } = useServices();
  const [file, setFile] = useState<PickedDocument & { preview: Preview }>();
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const readPickedFile = async () => {
    const result = await documentPicker.pickDocument({
      maxSizeBytes: MAX_IMPORT_BYTES,
    });
    if (result.status === 'cancelled') {
      return;
    }
    setFile(undefined);
    if (result.status === 'too_large') {
      setErrorMessage(t('imports.fileErrors.payload_too_large'));
    } else {
      setFile({
        ...result.document,
        preview: await requestPreview(result.document.bytes),
      });
    }
  };

  const pickFile = async () => {
    setErrorMessage(undefined);
    setIsReading(true);
    await readPickedFile().catch(error => {
      setFile(undefined);
      setErrorMessage(describeFileFailure(error));
    });
    setIsReading(false);
  };

  const picker: FilePicker = { isReading, errorMessage, pickFile };
  return {
    file,
    picker,
    replacePreview: (preview: Preview) => setFile(file && { ...file, preview }),
  };
}
