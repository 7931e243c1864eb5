import { parse, v5 } from 'uuid';

/** Stored ids derive from this value, so it must never change. */
const ID_NAMESPACE = parse('6f1c2f4e-8a57-4d0b-9c43-5b7e1d2a90c8');

/** Returns the same UUIDv5 for the same `parts` on every device and server. */
export function deriveId(...parts: string[]): string {
  return v5(parts.join('|'), ID_NAMESPACE);
}
