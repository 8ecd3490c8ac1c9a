import { expect, test } from "./support/fixtures";
import { button, field, goToTab, heading, signIn, tap, text } from "./support/steps";

test("sign-in rejects an invalid e-mail address", async ({ open }) => {
  const page = await open("home");
  await field(page, "E-mail address").fill("someone@example");
  await tap(page, "Send code");
  await expect(text(page, /such as name@example.org/)).toBeVisible();
});

test("sign-in offers a retry when the server is unreachable", async ({ open }) => {
  const page = await open("home");
  await page.route("**/auth/code", (route) => route.abort(), { times: 1 });
  await field(page, "E-mail address").fill("someone.else@example.org");
  await tap(page, "Send code");
  await tap(page.getByRole("alert"), "Try again");
  await expect(heading(page, "Check your mail")).toBeVisible();
});

test("the first screen after sign-out and sign-in is Home", async ({ product, citizen, open }) => {
  const page = await open("profile", { as: citizen });
  await tap(page, "Sign out");
  await tap(page, "Continue with account");
  await signIn(page, citizen.email, product);
  await expect(button(page, "Report a problem")).toBeVisible();
});

test("Profile saves the display name", async ({ citizen, open }) => {
  const page = await open("profile", { as: citizen });
  await tap(page, /^Display name/);
  await field(page, "Display name").fill("Zoë 🌳");
  await tap(page, "Save");
  await expect(button(page, "Display name, Zoë 🌳")).toBeVisible();
  expect((await citizen.get("/me")).displayName).toBe("Zoë 🌳");
});

test("Profile saves the notification toggle", async ({ citizen, open }) => {
  const page = await open("profile", { as: citizen });
  await page.getByRole("switch", { name: "Notifications" }).click();
  await expect.poll(() => citizen.get("/me")).toMatchObject({ notificationsOn: false });
});

test("a status change shows a tab badge when notifications are off", async ({
  town,
  citizen,
  open,
}) => {
  await citizen.ok("PATCH", "/me", { notificationsOn: false });
  await town.staff.move(await citizen.report(town), "acknowledged");
  const page = await open("profile", { as: citizen });
  await expect(page.getByRole("tab", { name: "My Reports, 1 unread" })).toBeVisible();
});

test("Score lists one ledger row per score event", async ({ town, citizen, open }) => {
  await town.staff.move(await citizen.report(town), "acknowledged");
  const page = await open("profile", { as: citizen });
  await tap(page, "Score, 30 points · Level 1");
  await expect(text(page, /^Pothole · /)).toHaveCount(2);
});

test("Delete account removes the account from the server and the device", async ({
  citizen,
  open,
}) => {
  const page = await open("profile", { as: citizen });
  await tap(page, "Delete account");
  await tap(page, "Delete my account");
  await expect(button(page, "Continue with account")).toBeVisible();
  expect((await citizen.call("GET", "/me")).status).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test("removed staff get the citizen's screens without a new sign-in", async ({
  product,
  town,
  open,
}) => {
  const page = await open("queue", { as: town.staff });
  await expect(heading(page, town.name)).toBeVisible();
  await product.store.accounts.update(town.staff.id, { role: "citizen", municipalityId: null });
  await goToTab(page, "Home");
  await expect(button(page, "Report a problem")).toBeVisible();
});
