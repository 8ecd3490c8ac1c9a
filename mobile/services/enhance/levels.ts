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

const CLIPPED_SHARE = 0.003;
const MAX_GAIN = 2.2;
/** Gain and lift together, which is how much the noise in the shadows can grow. */
const MAX_SLOPE = 4;
/** A photo whose middle tone is darker than this is lifted towards it. */
const WELL_LIT = 0.38;
const SHARPEN = 0.7;
const GRAIN = 1.5 / 255;
/** The strongest steps between neighbouring samples, on a blank wall and in a faint scene. */
const STEP = { blank: 6 / 255, scene: 14 / 255 };

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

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
  const [darkest, middle, lightest] = [
    toneAt(CLIPPED_SHARE),
    toneAt(0.5),
    toneAt(1 - CLIPPED_SHARE),
  ];
  const content = contentOf(tones, width);

  const gain = 1 + content * (clamp(1 / (lightest - darkest), 1, MAX_GAIN) - 1);
  // The middle tone stays where it is, as far as that clips neither end.
  const black = clamp(
    middle - Math.max(middle, WELL_LIT) / gain,
    Math.max(0, lightest - 1 / gain),
    darkest,
  );

  const odds = (tone: number): number => tone / Math.max(1 - tone, Number.EPSILON);
  const stretched = Math.max((middle - black) * gain, Number.EPSILON);
  const wanted = odds(WELL_LIT) / odds(stretched);
  const lift = 1 + content * (clamp(wanted, 1, MAX_SLOPE / gain) - 1);

  return { sharpen: content * SHARPEN, grain: GRAIN, black, gain, lift };
}
