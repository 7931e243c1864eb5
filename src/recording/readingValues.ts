import {
  type FieldErrorCode,
  type ItemAnswer,
  type Readings,
  temperatureTextSchema,
  validateInput,
} from '@trivet/domain';
import type { RecordDetails } from './details/recordDetails';

/** The record form's values. */
export type ReadingValues = {
  valueText: string;
  /** One for each item, null until answered. */
  answers: (ItemAnswer | null)[];
  details: RecordDetails;
};

export function hasReading({ valueText, answers }: ReadingValues): boolean {
  return valueText !== '' || answers.some(answer => answer !== null);
}

export type ParsedTemperature = {
  valueC: number | null;
  errorCode?: FieldErrorCode;
};

/** Text that is only incomplete, such as "3." or "−", has no value and no error. */
export function parseTemperature(text: string): ParsedTemperature {
  const result = validateInput(temperatureTextSchema, text);
  if (result.isValid) {
    return { valueC: result.value };
  }
  const errorCode = result.fieldErrors[''];
  const isIncomplete =
    errorCode === 'required' || errorCode === 'invalid_number';
  return isIncomplete ? { valueC: null } : { valueC: null, errorCode };
}

export function toReadings(
  { valueText, answers }: Omit<ReadingValues, 'details'>,
  items: string[],
): Readings {
  return {
    valueC: parseTemperature(valueText).valueC,
    itemResults: items.flatMap((item, index) => {
      const result = answers[index];
      return result ? [{ item, result }] : [];
    }),
    coolingReadings: [],
    skipReason: null,
  };
}
