// A handler returns `{ status, body }`. `status` defaults to 200, and returning nothing gives 204.
const PAGE_SIZE = 20;

export class ApiError extends Error {
  constructor(status, code, fields) {
    super(`request failed with ${code}`);
    this.reply = { status, body: { error: { code, message: this.message, fields } } };
  }
}

/** Returns `{ pageRows, nextCursor }`, newest first. `cursor` is an index into `rows`. */
export function slicePage(rows, cursor, isListed) {
  const listedRows = rows
    .slice(0, cursor ? Number(cursor) : rows.length)
    .filter(isListed)
    .reverse();
  const pageRows = listedRows.slice(0, PAGE_SIZE);
  const hasNextPage = listedRows.length > PAGE_SIZE;
  return { pageRows, nextCursor: hasNextPage ? String(rows.indexOf(pageRows.at(-1))) : null };
}
