/** Splits `text` at commas, semicolons and line breaks, and drops blank and repeated names. */
export function parseAliases(text) {
  const aliases = text.split(/[,;\n]/).map((alias) => alias.trim());
  return [...new Set(aliases.filter(Boolean))];
}
