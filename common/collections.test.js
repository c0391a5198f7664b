import { groupByKey, indexById } from './collections.js';

describe('indexById', () => {
  it('maps each id to its item', () => {
    const items = [{ id: 'circle' }, { id: '37' }];

    expect([...indexById(items)]).toEqual([
      ['circle', items[0]],
      ['37', items[1]],
    ]);
  });
});

describe('groupByKey', () => {
  it('keeps the input order within each group', () => {
    expect([...groupByKey([3, 2, 1, 4], (value) => value % 2)]).toEqual([
      [1, [3, 1]],
      [0, [2, 4]],
    ]);
  });
});
