import { formatServiceDays } from './service-days';

it.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[5, 4, 3, 2, 1], 'Mon to Fri'],
  [[0, 5, 6], 'Fri to Sun'],
  [[0, 6], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[2], 'Tue'],
])('formats the days %j as "%s"', (days, expectedText) => {
  expect(formatServiceDays(days)).toBe(expectedText);
});
