import { createAxisTicks } from "./axisTicks";

test.each([
  [79.2, 82.4, 0.5, [79, 80, 81, 82, 83]],
  [80, 80, 0.5, [80, 80.5]],
  [0, 2700, 10, [0, 1000, 2000, 3000]],
  [0, 0, 10, [0, 10]],
])(
  "the range %d to %d with a minimum step of %d has the ticks %j",
  (min, max, minStep, expected) => {
    expect(createAxisTicks({ min, max }, minStep)).toEqual(expected);
  },
);
