import { expect } from "@playwright/test";
import axe from "axe-core";

const LOOKS = {
  light: { colorScheme: "light", width: 390, height: 844 },
  dark: { colorScheme: "dark", width: 390, height: 844 },
  narrow: { colorScheme: "light", width: 320, height: 568 },
  "large-text": { colorScheme: "light", width: 390, height: 844, fontSize: "200%" },
  wide: { colorScheme: "light", width: 1360, height: 860 },
};

async function wear(page, { colorScheme, width, height, fontSize = "" }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
  await page.waitForTimeout(400);
}

/**
 * Checks the screen that is showing in each look: axe finds nothing serious, and nothing sticks out
 * sideways. With SCREENSHOTS set to a folder, it also saves a picture of each look there.
 */
export async function expectFinished(page, name, looks = Object.keys(LOOKS)) {
  const before = { colorScheme: "light", ...page.viewportSize() };
  await page.evaluate(axe.source);

  for (const look of looks) {
    await wear(page, LOOKS[look]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${look}.png` });
    const problems = await page.evaluate(async () => {
      const { violations } = await window.axe.run({ resultTypes: ["violations"] });
      const found = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      return document.body.scrollWidth > window.innerWidth
        ? [...found, "wider than the window"]
        : found;
    });
    expect.soft(problems, `${name}, ${look}`).toEqual([]);
  }
  await wear(page, before);
}
