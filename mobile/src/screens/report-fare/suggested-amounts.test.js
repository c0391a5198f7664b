import { listSuggestedAmounts } from './suggested-amounts';

it.each([
  [9.5, [9, 9.5, 10, 10.5]],
  [6.25, [6, 6.25, 6.5, 7]],
  [0.5, [0.5, 1, 1.5]],
  [200, [195, 200]],
])('suggests amounts around a fare of %s', (currentFare, expectedAmounts) => {
  expect(listSuggestedAmounts(currentFare)).toEqual(expectedAmounts);
});
