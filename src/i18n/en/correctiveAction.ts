export const correctiveAction = {
  title: 'Corrective action',
  breach: {
    above: '{{temperature}} is too warm',
    below: '{{temperature}} is too cold',
  },
  shouldBe: 'It should be {{limits}}.',
  failedItems_one: '1 item failed',
  failedItems_other: '{{count}} items failed',
  actionLabel: 'What did you do?',
  otherAction: 'Something else…',
  otherActionLabel: 'Describe what you did',
  recheckLabel: 'Re-check',
  recheck: { now: 'Now', later: 'In 30 minutes', none: 'Not needed' },
  recheckValue: 'Re-check temperature',
  stillFailing: 'It’s still outside the limits.',
  recheckAgain: 'Check again in 30 minutes',
  responsible: 'Person responsible',
} as const;
