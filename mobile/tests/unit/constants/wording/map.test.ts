import { MAP } from "@/constants/wording/map";

it.each([
  [999, "999"],
  [1000, "1k"],
  [1299, "1.2k"],
  [45_900, "45k"],
  [999_999, "999k"],
  [1_250_000, "1.2M"],
])("abbreviates a marker's count of %i to %s, never rounding up", (count, expected) => {
  expect(MAP.shortCount(count)).toBe(expected);
});
