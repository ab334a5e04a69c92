/**
 * Why something was not done. Rules throw it, the server replies with it, and the app
 * translates its `code`. `details` holds the figures that the translation names.
 */
export class Refusal extends Error {
  constructor({ status, code, message, fields, details }) {
    super(message);
    this.name = 'Refusal';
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

/** Turns `{code: [status, message, details?]}` into `{code: ({fields, details}?) => Refusal}`. */
export const defineRefusals = (definitions) =>
  Object.fromEntries(
    Object.entries(definitions).map(([code, [status, message, details]]) => [
      code,
      (extra) => new Refusal({ status, code, message, details, ...extra }),
    ]),
  );
