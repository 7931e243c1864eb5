import {
  type CoolingLimits,
  type CoolingReading,
  findNextReadingError,
  formatTemperature,
} from '@trivet/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorMessage } from '../components/feedback/flashMessages';
import { useConfirmation } from '../context/ConfirmationContext';
import { useServices } from '../context/ServicesContext';
import { parseTemperature } from '../recording/readingValues';
import { useAppDispatch } from '../store/hooks';
import { getAppTime } from '../sync/correctedTime';
import { useNow } from '../sync/useNow';
import { getReadingEffect } from './readingEffect';

export type ReadingFormOptions = {
  previousReadings: CoolingReading[];
  limits: CoolingLimits;
  /** Resolves once the reading is durable. */
  onSave: (reading: CoolingReading) => Promise<void>;
};

/** Holds one cooling reading while it is typed, and saves it at most once. */
export function useReadingForm({
  previousReadings,
  limits,
  onSave,
}: ReadingFormOptions) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { haptics, crashReporter } = useServices();
  const now = useNow();
  const [valueText, setValueText] = useState('');
  // Null stands for the time of saving.
  const [pickedTime, setPickedTime] = useState<string | null>(null);
  const isSaving = useRef(false);

  const validateReading = (enteredAt: string) => {
    const { valueC } = parseTemperature(valueText);
    if (valueC === null) {
      return {};
    }
    const reading = { at: pickedTime ?? enteredAt, valueC, enteredAt };
    const errorCode = findNextReadingError(
      previousReadings,
      reading,
      enteredAt,
    );
    return errorCode
      ? { errorCode }
      : {
          reading,
          effect: getReadingEffect(previousReadings, reading, limits),
        };
  };

  /** A saved reading is never edited, so one that decides a stage is read back first. */
  const confirmAndSave = async () => {
    const { reading, effect } = validateReading(dispatch(getAppTime()));
    if (!reading) {
      return;
    }
    const isConfirmed =
      effect === 'start' ||
      effect === 'stillCooling' ||
      (await requestConfirmation({
        title: t('cooling.confirmReading.title', {
          temperature: formatTemperature(reading.valueC),
        }),
        message: t(`cooling.confirmReading.${effect}`),
        confirmLabel: t('cooling.confirmReading.confirm'),
        cancelLabel: t('cooling.confirmReading.cancel'),
      }));
    if (isConfirmed) {
      haptics.playTick();
      await onSave(reading);
    }
  };

  const submitReading = async () => {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    try {
      await confirmAndSave();
    } catch (error) {
      crashReporter.recordError(error);
      showErrorMessage(t('cooling.reading.saveFailed'));
    } finally {
      isSaving.current = false;
    }
  };

  return {
    ...validateReading(now),
    valueText,
    setValueText,
    pickedTime,
    setPickedTime,
    submitReading,
  };
}
