import { limitPageSize } from "./limits";

test.each([
  ["a 200-megapixel photo", { width: 16320, height: 12240 }, { width: 2828, height: 2121 }],
  ["a long screenshot", { width: 1170, height: 8192 }, { width: 585, height: 4096 }],
  ["a hairline", { width: 1, height: 20000 }, { width: 1, height: 4096 }],
  ["a single pixel", { width: 1, height: 1 }, { width: 1, height: 1 }],
])("%s is imported at a size that fits in memory", (_name, size, expectedSize) => {
  expect(limitPageSize(size)).toEqual(expectedSize);
});
