import type { Tone } from '../theme';

const MIN_PASS_PERCENT = 90;
const MIN_WARNING_PERCENT = 75;

export function getCompletionTone(completionPercent: number | null): Tone {
  if (completionPercent === null) {
    return 'neutral';
  }
  if (completionPercent >= MIN_PASS_PERCENT) {
    return 'pass';
  }
  return completionPercent >= MIN_WARNING_PERCENT ? 'warning' : 'fail';
}
