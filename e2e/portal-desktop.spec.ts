import { expect, test } from "./support/fixtures";
import { buildPortalPath, getMarkers } from "./support/map";
import { getReportRows, seedTown } from "./support/portal";
import { button, dialog, tap } from "./support/steps";

const VIEWPORTS = { narrow: { width: 390, height: 844 }, wide: { width: 1360, height: 860 } };
const MAX_TAB_STOPS = 30;

/** Presses Tab until `control` has the focus, then Enter. */
async function activateByKeyboard(control) {
  const { keyboard } = control.page();
  for (let count = 0; count < MAX_TAB_STOPS; count++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await keyboard.press("Enter");
}

test("on a wide screen the list follows the map's viewport", async ({ open, product }) => {
  const { town } = await seedTown(product);
  const page = await open(buildPortalPath(town, 17), { viewport: VIEWPORTS.wide });
  await expect(getReportRows(page, town)).toHaveCount(3);

  await tap(page, "Zoom in");
  await expect(getReportRows(page, town)).toHaveText([/Pothole/, /Pothole/]);
});

test("on a wide screen the list stays usable beside the open report", async ({ open, product }) => {
  const { town } = await seedTown(product);
  const page = await open(buildPortalPath(town, 15), { viewport: VIEWPORTS.wide });
  await getReportRows(page, town).first().click();
  await expect(dialog(page).getByRole("heading")).toHaveText("Graffiti");

  await getReportRows(page, town).last().click();
  await expect(dialog(page).getByRole("heading")).toHaveText("Pothole");
  await expect(getReportRows(page, town).last()).toHaveAttribute("aria-current", "true");
});

test("on a wide screen a pressed marker replaces the open report", async ({ open, product }) => {
  const { town, graffiti } = await seedTown(product);
  const page = await open(buildPortalPath(town, 15, { report: graffiti.id }), {
    viewport: VIEWPORTS.wide,
  });
  await expect(dialog(page).getByRole("heading")).toHaveText("Graffiti");

  await getMarkers(page, "2 reports").click();
  await expect(getReportRows(dialog(page), town)).toHaveCount(2);
});

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`keyboard on a ${name} screen`, () => {
    test("reaches a report through the filters and the list", async ({ open, product }) => {
      const { town } = await seedTown(product);
      const page = await open(buildPortalPath(town, 15, { view: "list" }), { viewport });
      await activateByKeyboard(button(page, "Category"));
      await activateByKeyboard(button(dialog(page), "Graffiti"));
      await activateByKeyboard(button(dialog(page), "Done"));
      await expect(getReportRows(page, town)).toHaveCount(1);

      await activateByKeyboard(getReportRows(page, town));
      await expect(dialog(page).getByRole("heading")).toHaveText("Graffiti");
    });

    test("Escape closes a report and returns the focus to its marker", async ({
      open,
      product,
    }) => {
      const { town } = await seedTown(product);
      const page = await open(buildPortalPath(town, 15), { viewport });
      const marker = getMarkers(page, "Graffiti");
      await activateByKeyboard(marker);
      await expect(dialog(page).getByRole("heading")).toHaveText("Graffiti");
      await expect(marker).not.toBeFocused();

      await page.keyboard.press("Escape");
      await expect(dialog(page)).toBeHidden();
      await expect(marker).toBeFocused();
    });
  });
}
