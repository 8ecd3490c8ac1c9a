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
