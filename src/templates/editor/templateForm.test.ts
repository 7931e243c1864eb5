import { getStarterContent, STARTER_KEYS, validateInput } from '@trivet/domain';
import {
  templateFormSchema,
  type TemplateFormValues,
  toFormValues,
} from './templateForm';

function validateForm(values: Partial<TemplateFormValues>) {
  return validateInput(templateFormSchema, {
    ...toFormValues(),
    name: 'Check',
    ...values,
  });
}

it.each(STARTER_KEYS)('returns starter %s unchanged', key => {
  const content = getStarterContent(key);

  expect(templateFormSchema.parse(toFormValues(content))).toEqual(content);
});

it.each<[Partial<TemplateFormValues>, object]>([
  [
    { minC: '0', maxC: ' ' },
    { minC: 0, maxC: null },
  ],
  [{ maxC: '−17,5' }, { minC: null, maxC: -17.5 }],
  [{ type: 'passfail', items: ['Bins'], maxC: 'x' }, { maxC: null }],
  [
    { type: 'cooling', hasTwoStages: false, coolingStageC: '' },
    { coolingStageC: 5, coolingStageMins: 240 },
  ],
])('parses %j as %j', (values, expected) => {
  expect(validateForm(values)).toMatchObject({ value: expected });
});

it.each<[Partial<TemplateFormValues>, object]>([
  [{}, { maxC: 'limit_required' }],
  [{ minC: '−', maxC: '5' }, { minC: 'invalid_number' }],
  [{ type: 'cooling', coolingMaxMins: '' }, { coolingMaxMins: 'required' }],
  [
    { type: 'cooling', coolingMaxMins: '60' },
    { coolingStageMins: 'stage_after_max' },
  ],
])('rejects %j with %j', (values, fieldErrors) => {
  expect(validateForm(values)).toMatchObject({ fieldErrors });
});
