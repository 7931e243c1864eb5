import type { Outcome } from '../instances/instance';
import {
  evaluateCooling,
  findCoolingReadingsError,
  getCoolingLimits,
} from '../outcomes/cooling';
import { evaluatePassFail, findItemResultsError } from '../outcomes/passFail';
import { evaluateTemperature } from '../outcomes/temperature';
import type {
  TemplateContent,
  TemplateType,
} from '../templates/templateContent';
import type { FieldErrorCode, FieldErrors } from '../validation/fieldErrors';
import type { RecordUpload } from './upload';

export type Readings = Pick<
  RecordUpload,
  'valueC' | 'itemResults' | 'coolingReadings' | 'skipReason'
>;

export type Evaluation =
  | { isValid: true; outcome: Outcome }
  | { isValid: false; fieldErrors: FieldErrors };

const READING_FIELDS: Record<TemplateType, keyof Readings> = {
  temperature: 'valueC',
  passfail: 'itemResults',
  cooling: 'coolingReadings',
};

function acceptOutcome(outcome: Outcome): Evaluation {
  return { isValid: true, outcome };
}

function rejectField(field: string, code: FieldErrorCode): Evaluation {
  return { isValid: false, fieldErrors: { [field]: code } };
}

/** A reading that is not evaluated must not be stored, since it could hide a fail behind a skip or a pass. */
function findUnexpectedField(
  readings: Readings,
  type: TemplateType,
): string | undefined {
  const expectedField =
    readings.skipReason === null ? READING_FIELDS[type] : null;
  return Object.values(READING_FIELDS).find(field => {
    const value = readings[field];
    const isPresent = Array.isArray(value) ? value.length > 0 : value !== null;
    return isPresent && field !== expectedField;
  });
}

/** `template` is null for a custom pass/fail check, whose items are those in `readings`. */
export function evaluateReadings(
  readings: Readings,
  template: TemplateContent | null,
): Evaluation {
  const { valueC, itemResults, coolingReadings, skipReason } = readings;

  const unexpectedField = findUnexpectedField(
    readings,
    template?.type ?? 'passfail',
  );
  if (unexpectedField) {
    return rejectField(unexpectedField, 'not_allowed');
  }
  if (skipReason !== null) {
    return acceptOutcome('skipped');
  }
  if (template?.type === 'temperature') {
    return valueC === null
      ? rejectField('valueC', 'required')
      : acceptOutcome(evaluateTemperature(valueC, template));
  }
  if (template?.type === 'cooling') {
    const errorCode = findCoolingReadingsError(coolingReadings);
    return errorCode
      ? rejectField('coolingReadings', errorCode)
      : acceptOutcome(
          evaluateCooling(coolingReadings, getCoolingLimits(template)),
        );
  }
  const errorCode = findItemResultsError(
    itemResults,
    template?.items ?? itemResults.map(({ item }) => item),
  );
  return errorCode
    ? rejectField('itemResults', errorCode)
    : acceptOutcome(evaluatePassFail(itemResults));
}

/** Evaluates the readings and requires a corrective action for a fail. */
export function evaluateRecord(
  record: Readings & Pick<RecordUpload, 'correctiveAction'>,
  template: TemplateContent | null,
): Evaluation {
  const evaluation = evaluateReadings(record, template);
  if (
    evaluation.isValid &&
    evaluation.outcome === 'fail' &&
    record.correctiveAction === null
  ) {
    return rejectField('correctiveAction', 'corrective_action_required');
  }
  return evaluation;
}
