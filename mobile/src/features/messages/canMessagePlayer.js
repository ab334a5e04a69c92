/**
 * `error` is that of the query that loads `player`. A `player` that is undefined, being neither
 * loaded nor cached, does not prevent writing.
 */
export const canMessagePlayer = (player, error) =>
  error?.code !== 'notFound' && player?.hasAccount !== false && !player?.blocked;
