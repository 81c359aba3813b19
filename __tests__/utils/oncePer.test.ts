import { oncePer } from '../../utils/oncePer';

test('works once for each source, and again when a detail changes', () => {
  const scaled = oncePer((numbers, factor) => numbers.map((number) => number * factor));
  const [one, other] = [[1, 2], [3]];
  const first = scaled(one, 2);
  expect(first).toEqual([2, 4]);
  expect(scaled(other, 2)).toEqual([6]);
  expect(scaled(one, 2)).toBe(first);
  expect(scaled(one, 3)).toEqual([3, 6]);
});
