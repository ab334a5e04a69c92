/** Returns the first word of `name` and the remainder, which is empty for a one-word name. */
export const splitName = (name) => {
  const [firstWord, ...otherWords] = name.split(/\s+/);
  return [firstWord, otherWords.join(' ')];
};
