import { type FieldErrors, removeDuplicates } from '@trivet/domain';

/** Groups the server's field errors by the correction that they need. */
export type RejectionCause =
  | 'photoMissing'
  | 'photoRefused'
  | 'idReused'
  | 'teamMember'
  | 'author'
  | 'schedule'
  | 'template'
  | 'actionRequired'
  | 'details'
  | 'tooLarge'
  | 'unknown';

/** Each pattern is tested against "path:code", and the first match applies. */
const CAUSE_PATTERNS: [RegExp, RejectionCause][] = [
  [/^photoBase64:not_found/, 'photoMissing'],
  [/^photoBase64:/, 'photoRefused'],
  [/^id:/, 'idReused'],
  [/^teamMemberId:/, 'teamMember'],
  [/^userId:/, 'author'],
  [/^(instance\.template|itemResults|coolingReadings)/, 'template'],
  [/^valueC:(required|not_allowed)/, 'template'],
  [/^instance\./, 'schedule'],
  [/:corrective_action_required$/, 'actionRequired'],
  [/^(valueC|skipReason|probe|dishOrSupplier|note):/, 'details'],
  [/^correctiveAction\.(action|responsible|recheckValueC):/, 'details'],
  [/^byteCount:/, 'tooLarge'],
];

export function listRejectionCauses(
  fieldErrors: FieldErrors,
): RejectionCause[] {
  const causes = Object.entries(fieldErrors).map(
    ([path, code]) =>
      CAUSE_PATTERNS.find(([pattern]) =>
        pattern.test(`${path}:${code}`),
      )?.[1] ?? 'unknown',
  );
  return causes.length > 0 ? removeDuplicates(causes) : ['unknown'];
}
