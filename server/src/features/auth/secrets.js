import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id, at the library's default cost. */
export const hashSecret = (secret) => hash(secret);

const decoyHash = await hashSecret(randomUUID());

/** Takes as long without a hash as with one, so that timing tells nobody who has an account. */
export const isSecretOf = (storedHash, secret) => verify(storedHash ?? decoyHash, secret);
