import { MARKET_CROSS } from "@townmend/dev/demo/position";
import sharp from "sharp";
import { expect } from "./support/fixtures";
import { test } from "./support/own-camera";
import { entries, tap } from "./support/steps";

const CAMERA_SIZE = { width: 2000, height: 1500 };
const DARK = { gain: 0.25, offset: 4 };
const LOW_CONTRAST = { gain: 0.3, offset: 100 };

/** Squares of 0.1 × 0.1 in relative coordinates. Any rotation or flip moves each of them. */
const PATCHES = [
  { x: 0.1, y: 0.1, rgb: [200, 60, 40] },
  { x: 0.7, y: 0.2, rgb: [70, 150, 60] },
  { x: 0.3, y: 0.6, rgb: [50, 90, 200] },
  { x: 0.6, y: 0.8, rgb: [240, 200, 60] },
];

/** Renders a well-exposed test chart, then maps each channel value to `gain * value + offset`. */
function renderChart({ gain = 1, offset = 0 } = {}) {
  const patches = PATCHES.map(
    ({ x, y, rgb }) => `<rect x="${x}" y="${y}" width=".1" height=".1" fill="rgb(${rgb})"/>`,
  );
  const { width, height } = CAMERA_SIZE;
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 1 1" preserveAspectRatio="none">
    <rect width="1" height="1" fill="#888"/>
    <path d="M0 .45h1" stroke="#111" stroke-width=".25"/>
    <path d="M0 .45h1" stroke="#eee" stroke-width=".25" stroke-dasharray=".04"/>
    ${patches.join("")}
  </svg>`;
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .blur(1)
    .linear(gain, offset)
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Signs a new citizen in, with the Home screen open. */
async function startSession({ open, product }) {
  const citizen = await product.citizen();
  return { citizen, page: await open("home", { as: citizen, at: MARKET_CROSS }) };
}

async function capturePhoto({ page }) {
  await tap(page, "Report a problem");
  await tap(page, "Take photo");
}

/** Submits the report from the Enhance screen, and returns the JPEG that the server stored. */
async function submitPhoto({ page, citizen }) {
  for (const name of ["Next", "Pothole", "Submit"]) await tap(page, name);
  await expect(entries(page, "Progress").first()).toContainText("Submitted");
  const [{ photoKey }] = await citizen.all("/reports/mine");
  return citizen.get(`/media/${photoKey}`);
}

/** `version` is the label of the toggle on the Enhance screen. */
async function reportPhoto(fixtures, version) {
  const session = await startSession(fixtures);
  await capturePhoto(session);
  await tap(session.page, version);
  return submitPhoto(session);
}

async function measurePhoto(jpeg) {
  const { channels, sharpness } = await sharp(jpeg).stats();
  const [, green] = channels;
  return { brightness: green.mean, contrast: green.stdev, sharpness };
}

async function measureBothVersions(fixtures) {
  return {
    original: await measurePhoto(await reportPhoto(fixtures, "Original")),
    enhanced: await measurePhoto(await reportPhoto(fixtures, "Enhanced")),
  };
}

const getHueDegrees = ([r, g, b]) =>
  (Math.atan2(Math.sqrt(3) * (g - b), 2 * r - g - b) * 180) / Math.PI;

/** Asserts that the chart is 1600 px wide, with each patch in its position and hue. */
async function expectChartIntact(jpeg) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 1600, height: 1200 });
  for (const { x, y, rgb } of PATCHES) {
    const row = Math.round((y + 0.05) * info.height);
    const column = Math.round((x + 0.05) * info.width);
    const pixel = data.subarray(info.channels * (row * info.width + column));
    expect(Math.abs(getHueDegrees(pixel) - getHueDegrees(rgb)), `hue of ${rgb}`).toBeLessThan(4);
  }
}

test("Original is resized without a change of levels", async ({
  open,
  product,
  setCameraImage,
}) => {
  const chart = await renderChart(LOW_CONTRAST);
  await setCameraImage(chart);
  const original = await reportPhoto({ open, product }, "Original");

  // Chromium's fake camera decodes its JPEG as limited-range video, which has 219 levels.
  const expectedContrast = ((await measurePhoto(chart)).contrast * 255) / 219;
  expect((await measurePhoto(original)).contrast).toBeCloseTo(expectedContrast, 0);
  await expectChartIntact(original);
});

test("enhancement preserves orientation and hues", async ({ open, product, setCameraImage }) => {
  await setCameraImage(await renderChart(DARK));
  await expectChartIntact(await reportPhoto({ open, product }, "Enhanced"));
});

test("a dark photo is brightened", async ({ open, product, setCameraImage }) => {
  await setCameraImage(await renderChart(DARK));
  const { original, enhanced } = await measureBothVersions({ open, product });
  expect(enhanced.brightness).toBeGreaterThan(2 * original.brightness);
});

test("a low-contrast photo gains contrast", async ({ open, product, setCameraImage }) => {
  await setCameraImage(await renderChart(LOW_CONTRAST));
  const { original, enhanced } = await measureBothVersions({ open, product });
  expect(enhanced.contrast).toBeGreaterThan(2 * original.contrast);
});

test("a well-exposed photo is only sharpened", async ({ open, product, setCameraImage }) => {
  await setCameraImage(await renderChart());
  const { original, enhanced } = await measureBothVersions({ open, product });

  expect(Math.abs(enhanced.brightness - original.brightness)).toBeLessThan(2);
  expect(Math.abs(enhanced.contrast - original.contrast)).toBeLessThan(2);
  expect(enhanced.sharpness).toBeGreaterThan(1.1 * original.sharpness);
});

test("the noise of a blank wall is not amplified", async ({ open, product, setCameraImage }) => {
  const noise = { type: "gaussian", mean: 140, sigma: 4 };
  const wall = sharp({ create: { ...CAMERA_SIZE, channels: 3, noise } });
  await setCameraImage(await wall.jpeg({ quality: 90 }).toBuffer());
  const { original, enhanced } = await measureBothVersions({ open, product });

  expect(original.contrast).toBeGreaterThan(1);
  expect(enhanced.contrast).toBeLessThan(1.1 * original.contrast);
});

test("the original is sent when the WebGL context is lost during encoding", async ({
  open,
  product,
  setCameraImage,
}) => {
  await setCameraImage(await renderChart(LOW_CONTRAST));
  const session = await startSession({ open, product });
  await session.page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      this.getContext("webgl")?.getExtension("WEBGL_lose_context").loseContext();
      toBlob.apply(this, args);
    };
  });

  await capturePhoto(session);
  await expect(session.page.getByText("could not be enhanced")).toBeVisible();
  await expectChartIntact(await submitPhoto(session));
});
