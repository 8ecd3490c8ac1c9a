/** What the shader does to brightness, which runs from 0 to 1. */
export interface Levels {
  /** How much fine detail is added. At -1 it is all taken away. */
  sharpen: number;
  /** Detail fainter than this is taken for noise and left alone. */
  grain: number;
  /** The brightness that becomes black. */
  black: number;
  /** How far the tones above it are stretched. */
  gain: number;
  /** How much steeper the curve then starts than it would if straight. White stays white. */
  lift: number;
}

/** Slightly blurred and otherwise unchanged, so that a sample shows the scene and not its noise. */
export const SAMPLING: Levels = { sharpen: -1, grain: 0, black: 0, gain: 1, lift: 1 };

/** The share of samples at either end that may clip, such as a lamp or a glint. */
const CLIPPED_SHARE = 0.003;
/** What the tones of a good photo span at least: all of them, and the middle four fifths. */
const ENOUGH = { range: 0.78, bulk: 0.3 };
const MAX_GAIN = 2.6;
/** Gain and lift together, which is how much the noise in the shadows can grow. */
const MAX_SLOPE = 4.5;
/** A photo with a third of it darker than this is lifted towards it. */
const WELL_LIT = 0.3;
const SHARPEN = 0.7;
const GRAIN = 1.5 / 255;
/** The strongest steps between neighbouring samples, on a blank wall and in a faint scene. */
const STEP = { blank: 8 / 255, scene: 16 / 255 };

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Lift multiplies a tone's odds. */
const odds = (tone: number): number => tone / (1 - tone);

function quantiles(values: number[]): (share: number) => number {
  const sorted = Float32Array.from(values).sort();
  return (share) => sorted[Math.round(share * (sorted.length - 1))] ?? 0;
}

function brightnesses(rgba: Uint8Array): number[] {
  const channel = (index: number): number => (rgba[index] ?? 0) / 255;
  return Array.from(
    { length: rgba.length / 4 },
    (_, at) => 0.299 * channel(4 * at) + 0.587 * channel(4 * at + 1) + 0.114 * channel(4 * at + 2),
  );
}

/** From 0 for a blank surface, even one lit unevenly, to 1 for a picture with edges in it. */
function contentOf(tones: number[], width: number): number {
  const steps = tones.map((tone, at) => {
    const [left, above] = [at % width ? tones[at - 1] : tone, tones[at - width]];
    return Math.max(Math.abs(tone - (left ?? tone)), Math.abs(tone - (above ?? tone)));
  });
  return clamp((quantiles(steps)(0.99) - STEP.blank) / (STEP.scene - STEP.blank), 0, 1);
}

/** Works out a photo's levels from a small RGBA copy of it, `width` pixels wide. */
export function levelsFor(sample: Uint8Array, width: number): Levels {
  const tones = brightnesses(sample);
  const toneAt = quantiles(tones);
  const darkest = toneAt(CLIPPED_SHARE);
  const lightest = toneAt(1 - CLIPPED_SHARE);
  const shade = toneAt(1 / 3);
  const content = contentOf(tones, width);
  const heldBack = (factor: number, max: number): number =>
    1 + content * (clamp(factor, 1, max) - 1);

  const range = lightest - darkest;
  const bulk = toneAt(0.9) - toneAt(0.1);
  const gain = heldBack(clamp(ENOUGH.bulk / bulk, ENOUGH.range / range, 1 / range), MAX_GAIN);
  // Lifted as they are, a dark photo's deepest tones would turn into a grey haze.
  const haze = content * clamp(WELL_LIT - shade, 0, shade / 4);
  // The stretch keeps the shade or lightens it, as far as that clips neither end.
  const black = clamp(
    shade - Math.max(shade, WELL_LIT) / gain,
    Math.max(haze, lightest - 1 / gain),
    darkest,
  );
  const lift = heldBack(odds(WELL_LIT) / odds((shade - black) * gain), MAX_SLOPE / gain);

  return { sharpen: content * SHARPEN, grain: GRAIN, black, gain, lift };
}
