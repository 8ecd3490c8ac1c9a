import { expect } from "@playwright/test";

/** A string is the button's whole label. */
export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const tap = (scope, name) => button(scope, name).click();

export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });

export const goToTab = (page, name) => page.getByRole("tab", { name }).click();

/** Signs in from the e-mail form, with the code that the mail server received. */
export async function signIn(page, email, { codeFor }) {
  await field(page, "E-mail address").fill(email);
  await tap(page, "Send code");
  await expect(field(page, "Sign-in code")).toBeVisible();
  await field(page, "Sign-in code").fill(await codeFor(email));
  await tap(page, "Sign in");
  await expect(field(page, "Sign-in code")).toBeHidden();
  await expect(page.getByRole("main")).toBeVisible();
}

export const heading = (scope, name) => scope.getByRole("heading", { name, exact: true });

export const dialog = (page) => page.getByRole("dialog");

/** The entries of the timeline ("Progress") or of the thread ("Messages"). */
export const entries = (page, name) => page.getByRole("list", { name }).getByRole("listitem");

/** From Home to the Category screen. */
export async function takePhoto(page) {
  await tap(page, "Report a problem");
  await tap(page, "Take photo");
  await tap(page, "Next");
}

/** From Home to Review & Submit. */
export async function draftReport(page, category = "Pothole") {
  await takePhoto(page);
  await tap(page, category);
  await expect(heading(page, "Review & Submit")).toBeVisible();
}

export async function expectScore(page, points) {
  await goToTab(page, "Home");
  await expect(text(page, `${points} points`)).toBeVisible();
}

/** Resolves, marks false or hands over, from the sheet that asks for the note. */
export async function confirmWithNote(page, action, note) {
  await field(dialog(page), "Note to the citizen").fill(note);
  await tap(dialog(page), action);
}

export function setDevicePosition(page, { lat, lng }, accuracyM) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
}

/** Taps Submit on the Review screen and waits for the created report's timeline. */
export async function submitReport(page) {
  await tap(page, "Submit");
  await expect(entries(page, "Progress")).toHaveText([/^Submitted/]);
}

/** On Review, finds a municipality by name and places the pin at its centre. */
export async function movePinToMunicipality(page, name) {
  await page.getByRole("searchbox", { name: "Find a municipality" }).fill(name);
  await tap(page, name);
  await expect(page.locator(".leaflet-zoom-anim")).toHaveCount(0);
  await tap(page, "Place pin at map centre");
  await expect(text(page, `Goes to ${name}`)).toBeVisible();
}
