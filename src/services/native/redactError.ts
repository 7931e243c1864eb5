const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\?[\w-]+=\S*/g, '?[query]'],
  [/[^\s"<>(),]+(@|%40)[^\s"'<>(),]+/g, '[email]'],
  [/Bearer \S+/gi, 'Bearer [token]'],
  // Tokens are JWTs or random strings of 32 or more characters.
  [/eyJ[\w.-]+|[\w+/=-]{32,}/g, '[token]'],
  [/\b\d{3} ?\d{3}\b/g, '[code]'],
];

const MAX_MESSAGE_LENGTH = 1000;
const STACK_FRAME_PATTERN = /^\s+at /;

function redactText(text: string): string {
  // The word cut by truncation is dropped, because no pattern would match its remainder.
  const truncatedText =
    text.length > MAX_MESSAGE_LENGTH
      ? text.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, '')
      : text;
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    truncatedText,
  );
}

/**
 * Returns a new Error with only the name, the redacted message and the stack
 * frames of `error`. Other properties, such as an axios request, are dropped.
 */
export function redactError(error: unknown): Error {
  const source = error instanceof Error ? error : new Error(String(error));
  const redactedError = new Error(redactText(source.message));
  const stackFrames = (source.stack ?? '')
    .replace(source.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  redactedError.name = source.name;
  redactedError.stack = [String(redactedError), ...stackFrames].join('\n');
  return redactedError;
}
