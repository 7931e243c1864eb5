import { parse, v4, v5 } from 'uuid';

/** Stored ids derive from this value, so it must never change. */
const ID_NAMESPACE = parse('6f1c2f4e-8a57-4d0b-9c43-5b7e1d2a90c8');
const UUID_VERSION_INDEX = 14;

/** Returns the same UUIDv5 for the same `parts` on every device and server. */
export function deriveId(...parts: string[]): string {
  return v5(parts.join('|'), ID_NAMESPACE);
}

/** A scheduled instance's id is predictable, so ad-hoc instances must stay out of the UUIDv5 range. */
export function isReservedInstanceId(id: string): boolean {
  return id[UUID_VERSION_INDEX] === '5';
}

/** As `deriveId`, in the UUIDv4 format that an ad-hoc instance may use. */
export function deriveAdhocId(...parts: string[]): string {
  return v4({ random: parse(deriveId(...parts)) });
}
