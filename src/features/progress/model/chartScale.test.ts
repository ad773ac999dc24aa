import { axisTop } from './chartScale';

test('the axis holds the largest bar, wastes little height, and has whole numbers on it', () => {
  for (let largest = 0; largest <= 3000; largest++) {
    const top = axisTop(largest, 2);
    expect(top >= largest && top <= Math.max(4, largest * 1.5) && top % 2 === 0).toBe(true);
  }
  expect([0, 7, 23, 101].map((largest) => axisTop(largest, 2))).toEqual([4, 8, 30, 120]);
});
