import { offsetPoint } from "@townmend/core";
import { currentFix, isWorthOffering, pinAfterFix, pinAt } from "@/utils/fixes";

const capturedAt = "2027-01-01T10:00:00.000Z";
const toTimestamp = (secondsAfterCapture) => Date.parse(capturedAt) + secondsAfterCapture * 1000;

function createFix({ accuracyM, seconds = 0, eastM = 0 }) {
  return { ...offsetPoint({ lat: 52, lng: 5 }, 0, eastM), accuracyM, at: toTimestamp(seconds) };
}

describe("pinAfterFix", () => {
  /** Applies `fix` when it arrives, or at the capture if it is older. */
  const applyFix = (pin, fix) =>
    pinAfterFix({ pin, capturedAt }, fix, Math.max(fix.at, toTimestamp(0)));

  it("keeps the most accurate fix within 15 s of the capture", () => {
    const fixes = [900, 60, 8, 40].map((accuracyM, index) =>
      createFix({ accuracyM, seconds: 5 * index }),
    );
    expect(fixes.reduce(applyFix, null).accuracyM).toBe(8);
  });

  it.each([-120, 15])("uses a fix from %i s after the capture", (seconds) => {
    const fix = createFix({ accuracyM: 8, seconds });
    expect(applyFix(null, fix)).toEqual(pinAt(fix));
  });

  it.each([-121, 16, 3600])("ignores a fix from %i s after the capture", (seconds) => {
    expect(applyFix(null, createFix({ accuracyM: 8, seconds }))).toBeNull();
  });

  it("never overwrites a manually placed pin", () => {
    const manualPin = { lat: 51, lng: 4, accuracyM: 0 };
    expect(applyFix(manualPin, createFix({ accuracyM: 1 }))).toBe(manualPin);
  });

  it("has no default point without a fix", () => {
    expect(pinAfterFix({ pin: null, capturedAt }, undefined, toTimestamp(0))).toBeNull();
  });
});

describe("currentFix", () => {
  const previousFix = createFix({ accuracyM: 8 });

  it("keeps an accurate fix over a less accurate one that agrees with it", () => {
    expect(currentFix(previousFix, createFix({ accuracyM: 60, seconds: 5, eastM: 30 }))).toBe(
      previousFix,
    );
  });

  it.each([
    ["is more accurate", { accuracyM: 5 }],
    ["shows that the device has moved", { accuracyM: 60, eastM: 100 }],
    ["comes when the previous one is about to expire", { accuracyM: 60, seconds: 110 }],
  ])("takes a fix that %s", (_, options) => {
    const fix = createFix(options);
    expect(currentFix(previousFix, fix)).toBe(fix);
  });
});

describe("isWorthOffering a late fix of 10 m", () => {
  it.each([
    ["no pin", null, true],
    ["a pin of 20 m", { accuracyM: 20 }, true],
    ["a pin of 15 m", { accuracyM: 15 }, false],
    ["a manually placed pin", { accuracyM: 0 }, false],
  ])("with %s", (_, pin, expected) => {
    expect(isWorthOffering(createFix({ accuracyM: 10 }), pin)).toBe(expected);
  });
});
