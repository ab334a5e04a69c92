export const pickChangedFields = (input, original) =>
  Object.fromEntries(Object.entries(input).filter(([field, value]) => value !== original[field]));
