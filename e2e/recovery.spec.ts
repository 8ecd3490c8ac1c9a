import { expect, test } from "./support/fixtures";
import {
  button,
  draftReport,
  entries,
  expectScore,
  field,
  goToTab,
  movePinToMunicipality,
  signIn,
  submitReport,
  tap,
  text,
} from "./support/steps";

async function queueReport(page) {
  await draftReport(page);
  await expect(button(page, "Move pin north")).toBeVisible();
  await tap(page, "Submit");
  await expect(text(page, "Your report is queued")).toBeVisible();
}

/** Queues a report offline, then reconnects after the server has deleted the session. */
async function queueReportWithExpiredSession(page, product, citizen) {
  await draftReport(page);
  await expect(text(page, /^Goes to/)).toBeVisible();
  await page.context().setOffline(true);
  await tap(page, "Submit");
  await expect(text(page, "Your report is queued")).toBeVisible();
  await tap(page, "Back");

  await product.query`DELETE FROM sessions WHERE user_id = ${citizen.id}`;
  await page.context().setOffline(false);
  await expect(text(page, /Your session has ended/)).toBeVisible();
}

test("five failed attempts require a manual retry", async ({ town, citizen, open }) => {
  const page = await open("home", { as: citizen, at: town, serviceWorkers: "block" });
  await page.clock.install();
  await page.route("**/media", (route) => route.abort());
  await queueReport(page);

  for (const [index, backoffSeconds] of [30, 60, 120, 240].entries()) {
    await expect(text(page, new RegExp(`Attempt ${index + 2} of 5`))).toBeVisible();
    await page.clock.fastForward(backoffSeconds * 1000);
  }
  await expect(text(page, "Could not be sent")).toBeVisible();
  await tap(page, "Back");
  await page.unrouteAll();
  await tap(page, /Failed – tap to retry$/);
  await expect(entries(page, "Progress")).toHaveCount(1);
});

test("editing a rejected report does not overwrite another draft", async ({
  town,
  citizen,
  open,
}) => {
  const page = await open("home", { as: citizen, at: { lat: 0, lng: 0 } });
  await draftReport(page, "Litter");
  await Promise.all([page.waitForResponse(/\/categories/), page.goto("home")]);
  await expect(button(page, "Continue")).toBeVisible();

  await page.context().setOffline(true);
  await queueReport(page);
  await page.context().setOffline(false);
  await expect(text(page, "This area is not covered yet")).toBeVisible();
  await tap(page, "Edit");
  await movePinToMunicipality(page, town.name);
  await submitReport(page);

  await tap(page, "Back");
  await expect(button(page, /^Litter.*Draft$/)).toBeVisible();
});

test("a report queued before a 401 is sent after its owner signs in again", async ({
  product,
  town,
  citizen,
  open,
}) => {
  const page = await open("home", { as: citizen, at: town });
  await queueReportWithExpiredSession(page, product, citizen);
  await signIn(page, citizen.email, product);
  await expectScore(page, 10);
});

test("another account on the device has no access to a queued report", async ({
  product,
  town,
  citizen,
  open,
}) => {
  const otherCitizen = await product.citizen();
  const page = await open("home", { as: citizen, at: town });
  await queueReportWithExpiredSession(page, product, citizen);

  await signIn(page, otherCitizen.email, product);
  await expect(text(page, "No reports yet")).toBeVisible();
  await goToTab(page, "Profile");
  await tap(page, "Sign out");
  await tap(page, "Continue with account");
  await signIn(page, citizen.email, product);
  await expectScore(page, 10);
  expect(await otherCitizen.score()).toBe(0);
});

test("a report past the daily limit stays queued with the reason", async ({
  town,
  citizen,
  open,
}) => {
  await Promise.all(Array.from({ length: 20 }, () => citizen.report(town)));
  const page = await open("home", { as: citizen, at: town });
  await queueReport(page);
  await expect(text(page, /reached the daily limit/)).toBeVisible();
});

test("sign-out warns of unsent reports", async ({ town, citizen, open }) => {
  const page = await open("home", { as: citizen, at: town, serviceWorkers: "block" });
  await page.route("**/media", (route) => route.abort());
  await queueReport(page);
  await tap(page, "Back");
  await goToTab(page, "Profile");
  await tap(page, "Sign out");
  await expect(text(page, "1 report not sent yet")).toBeVisible();
});

test("a message resent after a lost response is stored once", async ({ town, citizen, open }) => {
  const { id } = await citizen.report(town);
  const page = await open(`reports/${id}`, { as: citizen, serviceWorkers: "block" });
  await page.route("**/messages", (route) => route.fetch().then(() => route.abort()), { times: 1 });

  const replyField = field(page, `Write to ${town.name}`);
  await replyField.fill("It is getting worse");
  await tap(page, "Send");
  await expect(text(page, /cannot be reached/)).toBeVisible();
  await expect(replyField).toHaveValue("It is getting worse");
  await tap(page, "Send");
  await expect(replyField).toHaveValue("");
  expect((await citizen.get(`/reports/${id}`)).messages).toHaveLength(1);
});

test("system back during an upload exits the report's steps", async ({ town, citizen, open }) => {
  const page = await open("home", { as: citizen, at: town, serviceWorkers: "block" });
  await draftReport(page);
  const uploadRoute = new Promise((resolve) => page.route("**/media", resolve));
  await tap(page, "Submit");
  await uploadRoute;

  await page.goBack();
  await expect(button(page, "Report a problem")).toBeVisible();
  await (await uploadRoute).continue();
  await expectScore(page, 10);
});

test("a sent report is listed although the list cannot refetch", async ({
  town,
  citizen,
  open,
}) => {
  const page = await open("home", { as: citizen, at: town, serviceWorkers: "block" });
  await expect(text(page, "No reports yet")).toBeVisible();
  await page.route("**/reports/mine*", (route) => route.abort());
  await draftReport(page);
  await submitReport(page);
  await tap(page, "Back");
  await expect(button(page, /^Pothole.*Submitted$/)).toBeVisible();
});

test("a typed message survives a 401 and a new sign-in", async ({
  product,
  town,
  citizen,
  open,
}) => {
  const { id } = await citizen.report(town);
  const page = await open(`reports/${id}`, { as: citizen });
  const replyField = field(page, `Write to ${town.name}`);
  await replyField.fill("It is getting worse");
  await product.query`DELETE FROM sessions WHERE user_id = ${citizen.id}`;
  await expect(text(page, /Your session has ended/)).toBeVisible();

  await signIn(page, citizen.email, product);
  await expect(replyField).toHaveValue("It is getting worse");
});

test("a report is sent although the server rejects the device's time zone", async ({
  town,
  citizen,
  open,
}) => {
  const page = await open("home", { as: citizen, at: town, serviceWorkers: "block" });
  await page.route("**/reports", (route) => {
    const postData = route.request().postData().replace("Europe/London", "Europe/Unknown");
    return route.continue({ postData });
  });
  await draftReport(page);
  await submitReport(page);
});
