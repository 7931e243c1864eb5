import { rateCompletion, type Rating } from '@trivet/domain';
import type { Tone } from '../theme';

export const RATING_TONES: Record<Rating, Tone> = {
  good: 'pass',
  fair: 'warning',
  poor: 'fail',
  none: 'neutral',
};

export function getCompletionTone(completionPercent: number | null): Tone {
  return RATING_TONES[rateCompletion(completionPercent)];
}
