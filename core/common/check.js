import { ValidationError } from 'yup';
import { commonRefusals } from './refusals.js';

const problemsByField = (failures) => {
  const fields = {};
  for (const { path, message } of failures) {
    // An empty field breaks its other rules too, and "required" is the one to say.
    if (path && (!fields[path] || message.code === 'required')) fields[path] = message;
  }
  return fields;
};

/** Returns the tidied input without unknown fields, or throws a Refusal naming each bad field. */
export const check = (schema, input) => {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw commonRefusals.invalidInput({ fields: problemsByField(error.inner) });
  }
};
