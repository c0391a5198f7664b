import { insertWordBreaks } from './display-names';

it('inserts a zero-width space between the words of a long name', () => {
  expect(insertWordBreaks('MadinaMorning24')).toBe('Madina\u200bMorning\u200b24');
});

it('leaves a short name unchanged', () => {
  expect(insertWordBreaks('SwiftOkra')).toBe('SwiftOkra');
});
