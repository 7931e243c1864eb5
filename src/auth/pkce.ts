import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const CODE_VERIFIER_BYTES = 32;

/** A verifier and its S256 challenge (RFC 7636). */
export function createPkcePair() {
  const codeVerifier = base64urlnopad.encode(randomBytes(CODE_VERIFIER_BYTES));
  const codeChallenge = base64urlnopad.encode(
    sha256(utf8ToBytes(codeVerifier)),
  );
  return { codeVerifier, codeChallenge };
}
