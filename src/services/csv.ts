import Papa from 'papaparse';

export type CsvCell = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Matches on the first character alone, so that text of several lines is escaped too. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Formats a table in which null is an empty cell and no text can run as a spreadsheet formula. */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], {escapeFormulae: FORMULA_PATTERN});
}
