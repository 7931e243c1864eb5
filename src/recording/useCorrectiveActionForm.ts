import {
  addFieldErrors,
  addMinutes,
  type CorrectiveActionInput,
  evaluateTemperature,
  nameSchema,
  optionalNoteSchema,
  RECHECK_DELAY_MINS,
  type TemperatureLimits,
  temperatureTextSchema,
  validateInput,
} from '@trivet/domain';
import { useEffect, useRef } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../components/form/useSchemaForm';
import { useRecorder } from '../team/useRecorder';

const correctiveActionFormSchema = z
  .object({
    presetAction: z.string().nullable(),
    isOtherAction: z.boolean(),
    otherAction: optionalNoteSchema,
    recheck: z.enum(['now', 'later', 'none']).nullable(),
    recheckValueText: z.string(),
    /** Applies when the re-check taken now also fails. */
    shouldRecheckAgain: z.boolean(),
    responsible: nameSchema,
  })
  .superRefine((values, context) => {
    const actionField = values.isOtherAction ? 'otherAction' : 'presetAction';
    if (values[actionField] === null) {
      addFieldErrors(context, { [actionField]: 'corrective_action_required' });
    }
    if (values.recheck === null) {
      addFieldErrors(context, { recheck: 'required' });
    }
    const recheckValue = validateInput(
      temperatureTextSchema,
      values.recheckValueText,
    );
    if (values.recheck === 'now' && !recheckValue.isValid) {
      addFieldErrors(context, {
        recheckValueText: recheckValue.fieldErrors[''] ?? 'invalid',
      });
    }
  });

export type CorrectiveActionValues = z.input<typeof correctiveActionFormSchema>;
export type CorrectiveActionForm = ReturnType<typeof useCorrectiveActionForm>;

/** `limits` is null for a check that has no temperature to re-check. */
export function useCorrectiveActionForm(
  presetActions: string[],
  limits: TemperatureLimits | null,
  siteId: string,
  initialValues?: CorrectiveActionValues,
) {
  const recorderName = useRecorder(siteId).name;
  const form = useSchemaForm(correctiveActionFormSchema, {
    presetAction: null,
    isOtherAction: presetActions.length === 0,
    otherAction: '',
    recheck: limits ? null : 'none',
    recheckValueText: '',
    shouldRecheckAgain: true,
    responsible: recorderName,
    ...initialValues,
  });

  // `responsible` follows the recorder until the user types another name.
  const defaultName = useRef(recorderName);
  useEffect(() => {
    if (form.getValues('responsible') === defaultName.current) {
      form.setValue('responsible', recorderName);
    }
    defaultName.current = recorderName;
  }, [form, recorderName]);

  return { form, presetActions, limits };
}

export function toCorrectiveAction(
  values: z.output<typeof correctiveActionFormSchema>,
  limits: TemperatureLimits | null,
  now: string,
): CorrectiveActionInput {
  const recheckValueC =
    values.recheck === 'now'
      ? temperatureTextSchema.parse(values.recheckValueText)
      : null;
  const isStillFailing =
    recheckValueC !== null &&
    limits !== null &&
    evaluateTemperature(recheckValueC, limits) === 'fail';
  const needsLaterRecheck =
    values.recheck === 'later' || (isStillFailing && values.shouldRecheckAgain);

  return {
    action:
      (values.isOtherAction ? values.otherAction : values.presetAction) ?? '',
    responsible: values.responsible,
    recheckValueC,
    recheckDueAt: needsLaterRecheck
      ? addMinutes(now, RECHECK_DELAY_MINS)
      : null,
  };
}
