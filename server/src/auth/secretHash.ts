import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they compose accented characters.
const NORMALIZATION_FORM = 'NFKC';

/** Hashes a password or reset code with argon2id and a random salt. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize(NORMALIZATION_FORM));
}

/** Costs one hash even without a `secretHash`, so the duration does not reveal whether one exists. */
export async function verifySecret(secretHash: string | undefined, secret: string): Promise<boolean> {
  if (secretHash !== undefined) return verify(secretHash, secret.normalize(NORMALIZATION_FORM));
  await hashSecret(secret);
  return false;
}
