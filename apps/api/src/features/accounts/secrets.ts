import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const digest = (value: string) => createHash('sha256').update(value).digest('hex');

/** Hex, so that it passes unchanged through links, mail clients and socket protocol headers. */
export function newToken() {
  const token = randomBytes(32).toString('hex');
  return { token, tokenHash: digest(token) };
}

/** Argon2id. Keyboards differ in how they encode an accent, hence the normalising. */
export const hashPassword = (password: string) => hash(password.normalize('NFC'));

export const passwordMatches = (passwordHash: string, password: string) =>
  verify(passwordHash, password.normalize('NFC'));

/** Costs one hash even without candidates, so that timing does not reveal an unknown address. */
export async function findByPassword<Candidate extends { passwordHash: string }>(
  candidates: readonly Candidate[],
  password: string,
): Promise<Candidate | null> {
  if (candidates.length === 0) await hashPassword(password);
  for (const candidate of candidates) {
    if (await passwordMatches(candidate.passwordHash, password)) return candidate;
  }
  return null;
}
