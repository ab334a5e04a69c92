import { ValidationError } from 'yup';
import { commonErrors } from './errors.js';

const groupErrorsByField = (validationErrors) => {
  const fields = {};
  for (const { path, message } of validationErrors) {
    // An empty value also fails other rules, so "required" takes precedence.
    if (path && (!fields[path] || message.code === 'required')) fields[path] = message;
  }
  return fields;
};

/** Returns `input` normalized and without unknown fields, or throws `invalidInput` with `fields`. */
export const validateInput = (schema, input) => {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw commonErrors.invalidInput({ fields: groupErrorsByField(error.inner) });
  }
};
