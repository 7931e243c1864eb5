import type { z } from 'zod';
import type { templateContentSchema } from '../templates/templateContent';

export type SuggestedTiming =
  | 'opening'
  | 'closing'
  | 'openingAndClosing'
  | 'perService'
  | 'weekly'
  | 'fourWeekly';

/** A ready-made template that an organisation may add and then edit as its own. */
export type Starter = {
  content: z.input<typeof templateContentSchema>;
  /** Null for a check that is recorded ad hoc. */
  timing: SuggestedTiming | null;
  /** Where the limits come from. */
  limitSource?:
    | 'guidance'
    | 'fridgeGuidance'
    | 'law'
    | 'lawOutsideScotland'
    | 'lawInScotland'
    | 'transportTolerance'
    | 'appDefault'
    | 'tradePractice';
};
