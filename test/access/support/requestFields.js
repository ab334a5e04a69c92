const listNestedFields = (value, keys) => {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    { keys: [...keys, key], value: child },
    ...listNestedFields(child, [...keys, key]),
  ]);
};

/** Returns `{keys, value}` for each path parameter, query field and body field, at any depth. */
export const listFields = (request) =>
  ['params', 'query', 'body'].flatMap((part) => listNestedFields(request[part], [part]));

/** Returns a copy of `target` with `value` at the path `keys`. */
export const replaceField = (target, [key, ...remainingKeys], value) => {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = remainingKeys.length > 0 ? replaceField(copy[key], remainingKeys, value) : value;
  return copy;
};
