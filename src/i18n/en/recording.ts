export const recording = {
  reading: 'Reading',
  noReading: 'No reading yet',
  shouldBe: 'Should be {{limits}}',
  withinLimits: 'Within limits',
  breach: {
    above: '{{difference}} too warm',
    below: '{{difference}} too cold',
  },
  didYouMean: 'Did you mean {{value}}?',
  lastReading: 'Last reading {{temperature}}, {{time}}',
  deleteKey: 'Delete',
  decimalKey: 'Decimal point',
  answeredCount: '{{answeredCount}} of {{itemCount}} answered',
  leftToAnswer: '{{count}} left to answer',
  enterTemperature: 'Enter the temperature',
  needsPassOrFail: 'One item needs a Pass or a Fail',
  recordCorrectiveAction: 'Record corrective action',
  save: 'Save check',
  saveAndNext: 'Save and next',
  saved: '{{name}} saved',
  saveFailed:
    'This check is not saved yet. Free up some space on this device, then try again.',
  alreadyRecorded:
    '{{name}} recorded this check at {{time}}. If you save too, both are kept for your manager to review.',
} as const;
