import { importDemoTowns } from "@townmend/dev/demo/geography";
import { drawing } from "@townmend/dev/demo/pictures";
import { at } from "@townmend/dev/demo/towns";
import sharp from "sharp";
import { expectFinished } from "./support/finish";
import { expect, test } from "./support/fixtures";
import { startProduct } from "./support/product";
import { button, dialog, entries, field, goToTab, heading, tap, text } from "./support/steps";

test.describe.configure({ timeout: 400_000 });

/** Alderwick with one citizen's reports at every status. */
const withTown = test.extend({
  async town({}, provide) {
    const on = await startProduct();
    await importDemoTowns(on.importer);
    const citizen = await on.citizen();
    const reports = [];
    for (const [index, { id, name }] of (await on.visitor.all("/categories")).slice(4).entries()) {
      const photo = await sharp(Buffer.from(drawing(name, index % 3)))
        .jpeg()
        .toBuffer();
      const suggestion =
        name === "Other" ? { name: "Broken bench", reason: "Nothing fits a bench." } : undefined;
      reports.unshift(
        await citizen.report(at(60 * index, 5 * index), {
          categoryId: id,
          photo,
          suggestion,
          note: index % 2 ? "It has been like this since the weekend." : null,
        }),
      );
    }
    const staff = await on.staffOf(reports[0].municipality, "Alderwick Dispatch");
    for (const report of reports.slice(1, 3)) await staff.move(report, "acknowledged", null);
    await staff.move(reports[1], "resolved", "Cut up and taken away.");
    await staff.move(reports[3], "false");
    await staff.say(reports[2], "Thank you. Which side of the street is it on?");
    await citizen.say(reports[2], "The north side, just past the postbox.");
    await provide({ on, citizen, staff });
    await on.close();
  },
});

async function closeSheetAfter(page, name) {
  await expect(dialog(page)).toBeVisible();
  await expectFinished(page, name);
  await page.keyboard.press("Escape");
}

test("signing in is finished", async ({ open }) => {
  const page = await open("welcome");
  await expect(heading(page, "Townmend")).toBeVisible();
  await expectFinished(page, "welcome");
  await tap(page, "Continue with account");
  await field(page, "E-mail address").fill("someone@example.org");
  await tap(page, "Send code");
  await field(page, "Sign-in code").fill("1234 5678");
  await tap(page, "Sign in");
  await expect(text(page, "That code is wrong or has expired.")).toBeVisible();
  await expectFinished(page, "sign-in");
});

withTown("the steps of a new report are finished", async ({ town: { on }, open }) => {
  const page = await open("home", { on, as: await on.citizen(), at: at(110, 10) });
  await expect(text(page, "No reports yet")).toBeVisible();
  await expectFinished(page, "home-empty");
  for (const [press, screen, ready] of [
    ["Report a problem", "capture", "Take photo"],
    ["Take photo", "enhance", "Next"],
    ["Next", "category", "Pothole"],
    ["Pothole", "review", /^Pothole.*Submitted/],
  ]) {
    await tap(page, press);
    await expect(button(page, ready)).toBeEnabled();
    await expectFinished(page, screen);
  }
  await text(page, "The municipality").scrollIntoViewIfNeeded();
  await expectFinished(page, "review-end", ["light", "dark"]);
  await page.context().setOffline(true);
  await tap(page, "Submit");
  await expect(text(page, "Your report is queued")).toBeVisible();
  await expectFinished(page, "queued");
});

withTown("the citizen's screens are finished", async ({ town: { on, citizen }, open }) => {
  const page = await open("home", { on, as: citizen });
  await expect(button(page, /^Other/)).toBeVisible();
  await expectFinished(page, "home");
  await goToTab(page, "My Reports");
  await expectFinished(page, "my-reports");
  await tap(page, /^Traffic signal/);
  await expect(entries(page, "Messages")).toHaveCount(2);
  await expectFinished(page, "report");
  await heading(page, "Place").scrollIntoViewIfNeeded();
  await expectFinished(page, "report-end", ["light", "dark"]);
  await tap(page, "Back");
  await goToTab(page, "Profile");
  await expectFinished(page, "profile");
  await tap(page, "Delete account");
  await closeSheetAfter(page, "delete-account");
  await tap(page, /^Score/);
  await expect(text(page, "−35")).toBeVisible();
  await expectFinished(page, "score");
});

withTown("the queue's screens are finished", async ({ town: { on, staff }, open }) => {
  const page = await open("queue", { on, as: staff });
  await expect(button(page, /^Graffiti/)).toBeVisible();
  await expectFinished(page, "queue");
  await tap(page, "Select several");
  await tap(page, /^Graffiti/);
  await expectFinished(page, "queue-selecting");
  await tap(page, "Stop selecting");
  await tap(page, "Show map");
  await expect(page.getByLabel("Map of the queue")).toBeVisible();
  await expectFinished(page, "queue-map");
  await tap(page, "Show list");

  await page.setViewportSize({ width: 1360, height: 860 });
  await expect(text(page, "No report is open")).toBeVisible();
  await tap(page, /^Traffic signal/);
  await expect(entries(page, "Messages")).toHaveCount(2);
  await expectFinished(page, "staff-report");

  await page.goto(`reports/${new URL(page.url()).searchParams.get("report")}`);
  for (const [press, sheet] of [
    ["Mark false", "mark-false"],
    [/^Correct the category/, "correct-category"],
    [/^Hand over/, "hand-over"],
    ["Enlarge photo", "lightbox"],
  ]) {
    await tap(page, press);
    await closeSheetAfter(page, sheet);
  }
});

withTown("the dashboard's screens are finished", async ({ town: { on, staff }, open }) => {
  const page = await open("dashboard", { on, as: staff });
  await expect(heading(page, "Per week")).toBeVisible();
  await expectFinished(page, "dashboard");
  await tap(page, "Suggestions");
  await expect(button(page, "Accept")).toBeVisible();
  await expectFinished(page, "suggestions");
  await tap(page, "Accept");
  await tap(page, "Back");
  await tap(page, "Categories");
  await expect(button(page, "Broken bench")).toBeVisible();
  await expectFinished(page, "categories");
  await tap(page, "Broken bench");
  await closeSheetAfter(page, "category-editor");
});
