/** Builds a PATCH body that leaves someone else's changes to the other fields intact. */
export function pickChangedFields<Input extends object>(
  original: NoInfer<Input>,
  input: Input,
): Partial<Input> {
  const changedFields: Partial<Input> = {};
  for (const field in input) {
    if (JSON.stringify(input[field]) !== JSON.stringify(original[field])) {
      changedFields[field] = input[field];
    }
  }
  return changedFields;
}
