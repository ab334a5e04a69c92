/**
 * An expected failure. Core rules throw it, the server serializes it, and the app translates
 * `code`. `details` holds the translation's interpolation values, and `fields` maps each invalid
 * field path to `{code, ...values}`.
 */
export class ApiError extends Error {
  constructor({ status, code, message, fields, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  toJSON() {
    const { code, message, fields, details } = this;
    return { code, message, fields, details };
  }
}

/** Maps `{code: [status, message, details?]}` to `{code: ({fields, details}?) => ApiError}`. */
export const defineErrors = (definitions) =>
  Object.fromEntries(
    Object.entries(definitions).map(([code, [status, message, details]]) => [
      code,
      (overrides) => new ApiError({ status, code, message, details, ...overrides }),
    ]),
  );
