import { stringify } from 'csv-stringify/sync';

/** Serializes `rows` for Excel. Strings never become formulas, and numbers stay numbers. */
export const toCsv = (rows) =>
  stringify(rows, {
    // Without the byte-order mark, Japanese Excel decodes the file as Shift_JIS.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    // escape_formulas would otherwise prefix a negative number.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });

/** `fileName` must be ASCII and must not contain user input. */
export const replyWithCsv = (reply, fileName, rows) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(toCsv(rows));
