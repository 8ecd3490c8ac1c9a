import { readdir } from "node:fs/promises";
import { describe } from "node:test";
import { sharedWorld } from "./world";

const SUITES = new URL("../contract/", import.meta.url);

/** Runs every suite in tests/contract on one kind of store, each in a world of its own. */
export async function runContract(storeName, openBackend) {
  const only = process.env.SUITE ?? "";
  const files = (await readdir(SUITES)).filter((file) => file.startsWith(only));
  const suites = await Promise.all(files.map((file) => import(new URL(file, SUITES))));
  for (const [index, { default: suite }] of suites.entries()) {
    describe(`${files[index].replace(".ts", "")} on ${storeName}`, () =>
      suite(sharedWorld(openBackend)));
  }
}
