// A `row` has its table's columns as strings, plus the `fileName` and `rowNumber` for messages.
import { CsvError, parse } from 'csv-parse/sync';
import { SetupError } from '../../utils/errors.js';

const MAX_ROW_COUNT = 500_000;
const MAX_QUOTED_VALUE_LENGTH = 80;
const CSV_OPTIONS = {
  bom: true,
  max_record_size: 100_000,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};

function createCellError({ fileName, rowNumber }, column, message) {
  return new SetupError(`${fileName}, row ${rowNumber}, column ${column}: ${message}`);
}

function quoteValue(value) {
  return JSON.stringify(value.slice(0, MAX_QUOTED_VALUE_LENGTH));
}

export function createValueError(row, column, expectation) {
  return createCellError(row, column, `expected ${expectation}, got ${quoteValue(row[column])}`);
}

function parseHeader(cells, location, { requiredColumns, optionalColumns }) {
  const header = cells.map((cell) => cell.trim().toLowerCase());
  for (const column of [...requiredColumns, ...optionalColumns]) {
    if (requiredColumns.includes(column) && !header.includes(column)) {
      const headerText = quoteValue(cells.join(','));
      throw createCellError(
        location,
        column,
        `missing from the comma-separated header ${headerText}`,
      );
    }
    if (header.indexOf(column) !== header.lastIndexOf(column)) {
      throw createCellError(location, column, 'repeated in the header');
    }
  }
  return header;
}

/** An unquoted comma shifts each later value into the wrong column. */
function assertNoExtraValue(cells, location, header) {
  const valueCount = cells.findLastIndex(Boolean) + 1;
  if (valueCount > header.length) {
    const message = `the header has ${header.length} columns; quote any value that contains a comma`;
    throw createCellError(location, valueCount, message);
  }
}

/** Returns each row's cells, blank rows included, so that an index gives the row number. */
function parseRecords(fileName, bytes) {
  const buffer = Buffer.from(bytes);
  const lines = buffer
    .toString()
    .trimEnd()
    .split(/\r\n|\n|\r/, MAX_ROW_COUNT + 1);
  if (lines.length > MAX_ROW_COUNT) {
    throw new SetupError(`${fileName} must have at most ${MAX_ROW_COUNT} rows`);
  }

  try {
    return parse(buffer, CSV_OPTIONS);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createCellError(
      { fileName, rowNumber: error.records + 1 },
      error.index + 1,
      error.message,
    );
  }
}

/**
 * Yields each non-blank row of `table` in the Map `files`. A value that a short row or the header
 * lacks is ''.
 */
export function* readRows(files, table) {
  const { fileName } = table;
  const columns = [...table.requiredColumns, ...table.optionalColumns];
  let header;

  for (const [index, cells] of parseRecords(fileName, files.get(fileName)).entries()) {
    if (cells.every((cell) => cell === '')) continue;

    const row = { fileName, rowNumber: index + 1 };
    if (!header) {
      header = parseHeader(cells, row, table);
      continue;
    }
    assertNoExtraValue(cells, row, header);
    for (const column of columns) row[column] = cells[header.indexOf(column)]?.trim() ?? '';
    yield row;
  }
  if (!header) throw new SetupError(`${fileName} is empty`);
}

/** Returns a Map from each row's value in `idColumn` to the row. */
export function readRowsById(files, table, idColumn) {
  const rowsById = new Map();
  for (const row of readRows(files, table)) {
    const id = row[idColumn];
    if (id === '' || rowsById.has(id)) throw createValueError(row, idColumn, 'a unique id');
    rowsById.set(id, row);
  }
  return rowsById;
}

/** Returns the row of `rowsById` that `row[column]` refers to. `table` is the referenced table. */
export function getReferencedRow(row, column, rowsById, table) {
  const referencedRow = rowsById.get(row[column]);
  if (!referencedRow) throw createValueError(row, column, `an id from ${table.fileName}`);
  return referencedRow;
}

/** Returns NaN for a value that is empty or not a number. */
export function parseNumber(row, column) {
  return row[column] === '' ? NaN : Number(row[column]);
}

/** Accepts "3.0", which data tools write for the integers of a column that has empty values. */
export function parseInteger(row, column) {
  const value = parseNumber(row, column);
  if (!Number.isInteger(value) || value < 0) {
    throw createValueError(row, column, 'a non-negative integer');
  }
  return value;
}
