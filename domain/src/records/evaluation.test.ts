import {
  buildCoolingReadings,
  buildCorrectiveActionInput,
  buildRecordUpload,
  buildTemplate,
} from '../../../__tests__/support/builders';
import { evaluateRecord } from './evaluation';

const fridge = buildTemplate();
const cooling = buildTemplate({ type: 'cooling' });
const checklist = buildTemplate({ type: 'passfail', items: ['Floor', 'Sink'] });

const correctiveAction = buildCorrectiveActionInput();
const itemResults = [{ item: 'Floor', result: 'pass' }];
const coolingReadings = buildCoolingReadings({ 0: 75, 90: 24 });
const skipReason = 'Switched off';

function evaluateFields(fields, template) {
  return evaluateRecord(
    buildRecordUpload({ valueC: null, ...fields }),
    template,
  );
}

describe('evaluateRecord', () => {
  it.each([
    ['a reading of 0', 'pass', { valueC: 0 }, fridge],
    ['a reading above maxC', 'fail', { valueC: 7.2, correctiveAction }, fridge],
    ['slow cooling', 'fail', { coolingReadings, correctiveAction }, cooling],
    ['a custom check', 'pass', { itemResults }, null],
    ['a skip', 'skipped', { skipReason }, fridge],
  ])('evaluates %s as %s', (_, outcome, fields, template) => {
    expect(evaluateFields(fields, template)).toEqual({
      isValid: true,
      outcome,
    });
  });

  it('keeps a fail whose re-check passes', () => {
    const fields = {
      valueC: 7.2,
      correctiveAction: buildCorrectiveActionInput({ recheckValueC: 3 }),
    };

    expect(evaluateFields(fields, fridge).outcome).toBe('fail');
  });

  it.each([
    [
      'a fail without an action',
      { valueC: 7.2 },
      fridge,
      { correctiveAction: 'corrective_action_required' },
    ],
    ['a missing reading', {}, fridge, { valueC: 'required' }],
    ['a missing start', {}, cooling, { coolingReadings: 'required' }],
    [
      'a missing item',
      { itemResults },
      checklist,
      { itemResults: 'unanswered' },
    ],
    [
      'a skip with a reading',
      { skipReason, valueC: 9 },
      fridge,
      { valueC: 'not_allowed' },
    ],
    [
      'readings of another type',
      { valueC: 3, itemResults },
      fridge,
      { itemResults: 'not_allowed' },
    ],
  ])('rejects %s', (_, fields, template, fieldErrors) => {
    expect(evaluateFields(fields, template)).toEqual({
      isValid: false,
      fieldErrors,
    });
  });
});
