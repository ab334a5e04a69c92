import { createHash } from 'node:crypto';

/** Picks one of `options` pseudo-randomly. The same `seed` always gives the same option. */
export const pickOption = (options, seed) =>
  options[createHash('sha256').update(seed).digest().readUInt32BE() % options.length];
