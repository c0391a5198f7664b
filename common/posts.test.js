import { isPostEditable } from './posts.js';

describe('isPostEditable', () => {
  it.each([
    ['2026-03-02T12:15:00.000Z', true],
    ['2026-03-02T12:15:00.001Z', false],
  ])('at %s is %p for a post created at 12:00', (timestamp, expected) => {
    expect(isPostEditable({ createdAt: '2026-03-02T12:00:00Z' }, Date.parse(timestamp))).toBe(
      expected,
    );
  });
});
