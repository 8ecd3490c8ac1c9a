import { createScratchDatabase } from "@townmend/server/tests/support/database";
import { startDevEntry } from "./support/dev-entry";
import { expect, test as baseTest } from "./support/fixtures";
import { button, draftReport, entries, expectScore, submitReport, tap } from "./support/steps";

const test = baseTest.extend({
  async devEntryInMemory({}, provide) {
    const devEntry = await startDevEntry("");
    await provide(devEntry);
    await devEntry.stopProcess();
  },

  async devEntryOnPostgres({}, provide) {
    const database = await createScratchDatabase();
    const devEntry = await startDevEntry(database.url);
    await provide(devEntry);
    await devEntry.stopProcess();
    await database.drop();
  },
});

// Sequential, so that the second bundler reuses the first one's cache.
test.describe.configure({ mode: "default", timeout: 600_000 });

const NEW_CITIZEN = { email: "new.citizen@example.org" };
const DEMO_STAFF = { email: "alderwick@townmend.test" };

/** Collects every notification that the page creates in `window.notifications`. */
function recordNotifications(page) {
  return page.evaluate(() => {
    window.notifications = [];
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args);
        window.notifications.push(this);
      }
    };
  });
}

test("a new citizen submits a report without a database", async ({ devEntryInMemory, open }) => {
  const page = await open("home", { on: devEntryInMemory, as: NEW_CITIZEN });
  await draftReport(page);
  await submitReport(page);
});

test("check 7: acknowledge", async ({ devEntryOnPostgres: on, open }) => {
  const citizenPage = await open("home", {
    on,
    as: NEW_CITIZEN,
    permissions: ["camera", "notifications"],
  });
  await recordNotifications(citizenPage);
  await draftReport(citizenPage);
  await submitReport(citizenPage);
  await tap(citizenPage, "Back");
  await expectScore(citizenPage, 10);

  const staffPage = await open("queue?sort=newest", { on, as: DEMO_STAFF });
  await button(staffPage, /^Pothole/)
    .first()
    .click();
  await tap(staffPage, "Acknowledge");

  await expect
    .poll(() => citizenPage.evaluate(() => window.notifications.map(({ body }) => body)))
    .toEqual(["Alderwick acknowledged your report."]);
  await expectScore(citizenPage, 30);
  await citizenPage.evaluate(() => window.notifications[0].dispatchEvent(new Event("click")));
  await expect(entries(citizenPage, "Progress")).toContainText(["Submitted", "Acknowledged"]);
});
