/**
 * Turns `[{ title, items }]` into the `{ id, item, sectionTitle }` rows of one list. Only the first
 * row of each section has a `sectionTitle`.
 */
export function flattenSections(sections) {
  return sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({ id: item.id, item, sectionTitle: index === 0 ? title : null })),
  );
}
