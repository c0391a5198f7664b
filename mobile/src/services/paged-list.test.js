import { findPageCursor, setLastPage } from './paged-list';

const FIRST_PAGE = { items: [{ id: 'a' }], nextCursor: 'after-a' };
const SECOND_PAGE = { items: [{ id: 'b' }], nextCursor: 'after-b' };
const NEW_PAGE = { items: [{ id: 'c' }], nextCursor: null };
const LIST = { pages: [FIRST_PAGE, SECOND_PAGE], pageParams: [null, 'after-a'] };

describe('findPageCursor', () => {
  it('returns the cursor of the page that holds the item', () => {
    expect(findPageCursor(LIST, 'b')).toBe('after-a');
  });

  it('returns null for an item that is not in the list', () => {
    expect(findPageCursor(LIST, 'deleted')).toBeNull();
  });
});

describe('setLastPage', () => {
  it('appends the page at the last cursor', () => {
    expect(setLastPage(LIST, 'after-b', NEW_PAGE)).toEqual({
      pages: [FIRST_PAGE, SECOND_PAGE, NEW_PAGE],
      pageParams: [null, 'after-a', 'after-b'],
    });
  });

  it('keeps the pages before a refreshed page', () => {
    expect(setLastPage(LIST, 'after-a', NEW_PAGE).pages).toEqual([FIRST_PAGE, NEW_PAGE]);
  });

  it('drops the pages after a refreshed page', () => {
    expect(setLastPage(LIST, null, NEW_PAGE).pages).toEqual([NEW_PAGE]);
  });

  it('ignores a page whose cursor a refresh has replaced', () => {
    expect(setLastPage(LIST, 'outdated', NEW_PAGE)).toBe(LIST);
  });
});
