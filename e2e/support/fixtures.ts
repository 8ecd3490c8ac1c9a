import { test as base, expect } from "@playwright/test";
import { importDemoTowns } from "@townmend/dev/demo/geography";
import { startProduct } from "./product";
import { signIn } from "./steps";

export { expect };

export const test = base.extend({
  /** The product with the three demo towns and no reports. Tests of one worker share it. */
  product: [
    async ({}, provide) => {
      const product = await startProduct();
      await importDemoTowns(product.importer);
      await provide(product);
      await product.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  /** A new active municipality with one staff account, `town.staff`. */
  town: async ({ product }, provide) => provide(await product.town()),

  /** An API client signed in to a new citizen account. */
  citizen: async ({ product }, provide) => provide(await product.citizen()),

  /**
   * Opens an app path in a browser of its own: `as` a person who signs in first, `at` a position,
   * with Playwright's other context options. The test fails if that browser asks any other host
   * for anything, or meets an uncaught error.
   */
  async open({ browser, product }, provide) {
    const contexts = [];
    const faults = [];

    await provide(async (path, { as, at, on = product, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: `${on.origin}/app/`,
        permissions: ["camera", ...(at ? ["geolocation"] : [])],
        geolocation: at && { latitude: at.lat, longitude: at.lng, accuracy: at.accuracyM ?? 8 },
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (failure) => faults.push(failure.error().stack));
      context.on(
        "console",
        (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()),
      );
      context.on("request", (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (/^(http|ws)/.test(protocol) && hostname !== new URL(on.origin).hostname)
          faults.push(request.url());
      });

      const page = await context.newPage();
      await page.goto(path);
      if (as) await signIn(page, as.email, on);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
