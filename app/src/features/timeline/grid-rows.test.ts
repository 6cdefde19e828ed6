import { partialDate } from '@family/core';

import { columnsFor, displacedRow, gridOf } from './grid-rows';

const section = (year: number, ids: string) => ({
  key: `${year}-00`,
  date: partialDate({ year }),
  count: ids.length,
  photos: [...ids].map((id) => ({ id })),
});

test('a phone has three columns, and a wide screen more', () => {
  expect([320, 430, 800, 3840].map(columnsFor)).toEqual([3, 3, 5, 8]);
});

test('each section starts with its header, and no row mixes two sections', () => {
  const { rows, headerRows } = gridOf([section(1990, 'abcd'), section(1970, 'e')], 3);
  expect(rows.map(({ key }) => key)).toEqual([
    'top',
    '1990-00',
    '1990-00/0',
    '1990-00/3',
    '1970-00',
    '1970-00/0',
  ]);
  expect(headerRows).toEqual([1, 4]);
});

describe('the row at the top of the screen', () => {
  const startingWithD = gridOf([section(1990, 'abcdef')], 3).rows[3];
  const after = (...sections: ReturnType<typeof section>[]) =>
    displacedRow(startingWithD, gridOf(sections, 3), 3);

  test('is followed when photos join its month above it', () => {
    expect(after(section(1990, 'xyzabcdef'))).toBe(4);
  });

  test('is left to the list when only other months change', () => {
    expect(after(section(2000, 'xyz'), section(1990, 'abcdef'))).toBeNull();
  });

  test('is not followed to another month', () => {
    expect(after(section(1990, 'abcef'), section(1950, 'd'))).toBeNull();
    expect(after(section(1950, 'abcdef'))).toBeNull();
  });
});
