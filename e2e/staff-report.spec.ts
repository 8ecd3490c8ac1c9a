import { expect, test } from "./support/fixtures";
import { createReports } from "./support/reports";
import {
  button,
  confirmWithNote,
  dialog,
  entries,
  field,
  heading,
  tap,
  text,
} from "./support/steps";

test("a submitted report offers only the allowed transitions", async ({ town, citizen, open }) => {
  const { id } = await citizen.report(town);
  const page = await open(`reports/${id}`, { as: town.staff });
  await expect(button(page, /^(Acknowledge|Resolve|Mark false)$/)).toHaveText([
    "Mark false",
    "Acknowledge",
  ]);
});

test("staff acknowledge and resolve a report without typing", async ({ town, citizen, open }) => {
  const { id } = await citizen.report(town);
  const page = await open(`reports/${id}`, { as: town.staff });
  await tap(page, "Acknowledge");
  await tap(page, "Resolve");
  await tap(page, "Repaired today.");
  await tap(dialog(page), "Resolve");
  await expect(entries(page, "Progress").last()).toContainText("Dana DispatchRepaired today.");
  expect(await citizen.score()).toBe(60);
});

test("Mark false rejects a note under 5 characters", async ({ town, citizen, open }) => {
  const { id } = await citizen.report(town);
  const page = await open(`reports/${id}`, { as: town.staff });
  await tap(page, "Mark false");
  await confirmWithNote(page, "Mark false", "Nope");
  await expect(text(page, "Use at least 5 characters.")).toBeVisible();
});

test("Next report opens the following row of the queue", async ({ town, citizen, open }) => {
  await createReports(citizen, town, ["First", "Second"]);
  const page = await open("queue", { as: town.staff });
  await tap(page, /First/);
  await tap(page, "Next report");
  await expect(text(page, "Second")).toBeVisible();
});

test("a handover moves a report to the neighbour's queue", async ({
  product,
  town,
  citizen,
  open,
}) => {
  const [report] = await createReports(citizen, town, ["Over the line"]);
  const neighbour = await product.town();
  const senderPage = await open("queue", { as: town.staff });
  const receiverPage = await open("queue", { as: neighbour.staff });
  const citizenPage = await open(`reports/${report.id}`, { as: citizen });

  await tap(senderPage, /Over the line/);
  await tap(senderPage, /^Hand over/);
  await senderPage.getByRole("searchbox", { name: "Find a municipality" }).fill(neighbour.name);
  await tap(senderPage, new RegExp(`^${neighbour.name}`));
  await confirmWithNote(senderPage, "Hand over", "Your side of the road.");
  await expect(text(senderPage, `Handed over to ${neighbour.name}`)).toBeVisible();
  await tap(senderPage, "Back to the queue");
  await expect(button(senderPage, "Open, 0")).toBeVisible();

  await tap(receiverPage, /Over the line/);
  await tap(receiverPage, "Acknowledge");
  await expect(entries(citizenPage, "Progress")).toContainText([
    "Submitted",
    `Handed over from ${town.name} to ${neighbour.name}`,
    "Acknowledged",
  ]);
});

test("a 409 conflict keeps the typed note", async ({ product, town, citizen, open }) => {
  const report = await citizen.report(town);
  const page = await open(`reports/${report.id}`, { as: town.staff, serviceWorkers: "block" });
  const otherStaff = await product.staffOf(town);
  await page.route("**/status", async (route) => {
    await otherStaff.move(report, "false");
    await route.continue();
  });

  await tap(page, "Mark false");
  await confirmWithNote(page, "Mark false", "We looked twice and found nothing.");
  await expect(text(page, /Someone else closed this report first/)).toBeVisible();
  await tap(page, "Use it as a message");
  await expect(field(page, "Write to Citizen")).toHaveValue("We looked twice and found nothing.");
});

test("staff correct the category", async ({ town, citizen, open }) => {
  const { id } = await citizen.report(town);
  const page = await open(`reports/${id}`, { as: town.staff });
  await tap(page, /^Correct the category/);
  await tap(page, "Graffiti");
  await expect(heading(page, "Graffiti")).toBeVisible();
});

test("staff remove a report from the portal", async ({ product, town, citizen, open }) => {
  const { id } = await citizen.report(town);
  const page = await open(`reports/${id}`, { as: town.staff });
  await page.getByRole("switch").click();
  await expect
    .poll(() => product.visitor.call("GET", `/portal/reports/${id}`))
    .toMatchObject({ status: 404 });
});

test("staff see the photo of a non-public report", async ({ town, citizen, open }) => {
  const { id, photoWidth } = await citizen.report(town, { isPublic: false });
  const page = await open(`reports/${id}`, { as: town.staff });
  await expect(page.getByAltText(/^Photo of the problem/)).toHaveJSProperty(
    "naturalWidth",
    photoWidth,
  );
});

test("the list of nearby open reports expands", async ({ town, citizen, open }) => {
  const [{ id }] = await Promise.all(Array.from({ length: 4 }, () => citizen.report(town)));
  const page = await open(`reports/${id}`, { as: town.staff });
  await tap(page, "Show all 3");
  await expect(button(page, /0 m away/)).toHaveCount(3);
});

test("a note typed for Mark false does not carry over to Resolve", async ({
  town,
  citizen,
  open,
}) => {
  const { id } = await town.staff.move(await citizen.report(town), "acknowledged");
  const page = await open(`reports/${id}`, { as: town.staff });
  await tap(page, "Mark false");
  await tap(page, "This is not a serious report.");
  await tap(page, "Close");
  await tap(page, "Resolve");
  await expect(field(page, "Note to the citizen")).toHaveValue("");
});
