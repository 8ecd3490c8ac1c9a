import fc from "fast-check";
import { levelsFor } from "@/services/enhance/levels";

const EDGE = 40;

/** The levels of a grey picture whose tones, from 0 to 255, `toneAt` gives by pixel number. */
function levelsOf(toneAt) {
  return levelsFor(
    Uint8Array.from({ length: 4 * EDGE * EDGE }, (_, at) => toneAt(at >> 2)),
    EDGE,
  );
}

const scatter = (at) => ((at * 37) % 101) / 100;
const scene = (darkest, lightest) => levelsOf((at) => darkest + scatter(at) * (lightest - darkest));

it("only sharpens a good photo", () => {
  const { black, gain, lift, sharpen } = scene(10, 245);
  expect([black, gain, lift]).toEqual([0, 1, 1]);
  expect(sharpen).toBeGreaterThan(0);
});

it("stretches a flat photo", () => {
  expect(scene(110, 170).gain).toBeGreaterThan(2);
});

it("lifts the shadows of a night photo, although a lamp fills its range", () => {
  const { gain, lift } = levelsOf((at) => (at < 30 ? 255 : scatter(at) * 70));
  expect(gain).toBeCloseTo(1);
  expect(lift).toBeGreaterThan(3);
});

it.each([
  ["a black picture", () => 0],
  ["a white picture", () => 255],
  ["a noisy wall", (at) => 140 + scatter(at) * 6],
  ["a noisy wall at night", (at) => 20 + scatter(at) * 6],
  ["a wall lit from one side", (at) => 100 + (at % EDGE) + scatter(at) * 6],
])("leaves %s alone", (_, toneAt) => {
  expect(levelsOf(toneAt)).toMatchObject({ black: 0, gain: 1, lift: 1, sharpen: 0 });
});

it("clips almost nothing and keeps the noise bounded, whatever the picture", () => {
  const palettes = fc.array(fc.nat(255), { minLength: 1, maxLength: 60 });
  fc.assert(
    fc.property(palettes, (tones) => {
      const { black, gain, lift } = levelsOf((at) => tones[at % tones.length]);
      expect(Math.min(gain, lift)).toBeGreaterThanOrEqual(1);
      expect(gain * lift).toBeLessThan(4.501);
      expect(Math.min(...tones) / 255 - black).toBeGreaterThan(-0.001);
      expect((Math.max(...tones) / 255 - black) * gain).toBeLessThan(1.001);
    }),
    { seed: 7 },
  );
});
