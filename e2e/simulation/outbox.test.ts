import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { DAY_MS, HOUR_MS } from "@townmend/core";
import { plainImage } from "@townmend/server/tests/support/client";
import { openWorld } from "@townmend/server/tests/support/world";
import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";
import sharp from "sharp";
import { NETWORK_FAULTS, startFaultProxy } from "./fault-proxy";
import { createPhone } from "./phone";

const REPORT_COUNT = Number(process.env.SIMULATED_REPORTS ?? 150);
const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const EMAILS = ["first@example.org", "second@example.org", "third@example.org"];
const RECOVERY_DAYS = 30;

const generator = xoroshiro128plus(SEED);
const getRandomInt = (limit) => unsafeUniformIntDistribution(0, limit - 1, generator);
const getRandomItem = (items) => items[getRandomInt(items.length)];
const isOneIn = (odds) => getRandomInt(odds) === 0;
const getSortedIds = (reports) => reports.map(({ id }) => id).sort();

describe(`the outbox after ${REPORT_COUNT} reports with random faults (seed ${SEED})`, () => {
  const injectedFaults = new Set();
  const savedReports = [];
  const serverReports = [];
  const unsentDrafts = [];
  let faultsEnabled = true;
  let world, proxy, phone, town, category;

  function injectFault(odds, fault) {
    if (!faultsEnabled || !isOneIn(odds)) return undefined;
    injectedFaults.add(fault);
    return fault;
  }

  /** A report counts once its draft is saved. Each photo has a unique width, which identifies it. */
  async function createReport(email) {
    const report = {
      id: randomUUID(),
      email,
      photoWidth: 16 + savedReports.length,
      isCovered: !isOneIn(20),
    };
    const jpeg = await plainImage(report.photoWidth, 8).jpeg().toBuffer();
    const photoUri = `data:image/jpeg;base64,${jpeg.toString("base64")}`;
    await phone.runInApp(async ({ drafts, outbox }) => {
      await drafts.save({
        id: report.id,
        original: await drafts.keepPhoto(report.id, photoUri),
        pin: { lat: report.isCovered ? town.lat : 0, lng: town.lng, accuracyM: 8 },
        capturedAt: world.parts.clock().toISOString(),
        category,
        timezone: "UTC",
        deviceModel: "",
        note: "",
        isPublic: true,
        prefersOriginal: false,
        enhanced: null,
        suggestion: null,
        address: null,
        photoKey: null,
        delivery: null,
      });
      savedReports.push(report);
      await outbox.send(report.id);
    });
  }

  async function createReportsWithFaults() {
    let email = EMAILS[0];
    while (savedReports.length < REPORT_COUNT) {
      if (isOneIn(8)) email = getRandomItem(EMAILS);
      await phone.openApp(proxy.origin, email);
      await createReport(email);
      await phone.openApp(proxy.origin, email);
      if (isOneIn(3)) await phone.connectNetwork();
      world.advance(1 + getRandomInt(HOUR_MS / 2));
      await phone.runDueTimer();
    }
  }

  /** Does what the screens offer: reconnect, wait out the daily limit, submit a draft, retry. */
  async function recoverReports(email) {
    const getDrafts = () => phone.runInApp(({ drafts }) => drafts.store.getState().all);
    await phone.openApp(proxy.origin, email);
    await phone.connectNetwork();
    for (let day = 0; day < RECOVERY_DAYS; day++) {
      world.advance(DAY_MS);
      for (const { id, delivery } of await getDrafts()) {
        if (!delivery || delivery.state === "failed") {
          await phone.runInApp(({ outbox }) => outbox.send(id));
        }
      }
      await phone.runDueTimer();
    }
    unsentDrafts.push(...(await getDrafts()));
  }

  before(async () => {
    world = await openWorld();
    town = await world.town();
    [category] = await world.visitor.all("/categories");
    phone = createPhone({
      getTime: () => world.parts.clock().getTime(),
      createSession: world.citizen,
      shouldCrash: () => injectFault(25, "app crash") !== undefined,
    });
    proxy = await startFaultProxy(
      world.origin,
      () => injectFault(3, getRandomItem(NETWORK_FAULTS)),
      phone,
    );

    await createReportsWithFaults();
    faultsEnabled = false;
    for (const email of EMAILS) {
      await recoverReports(email);
      const citizen = await world.citizen(email);
      const reports = await citizen.all("/reports/mine");
      serverReports.push(...reports.map((report) => ({ ...report, email })));
    }
  });

  after(async () => {
    proxy.close();
    await world.close();
  });

  it("has injected every kind of fault", () => {
    assert.deepEqual([...injectedFaults].sort(), [...NETWORK_FAULTS, "app crash"].sort());
  });

  it("has stored each covered report exactly once, under its owner", () => {
    for (const email of EMAILS) {
      const actual = serverReports.filter((report) => report.email === email);
      const expected = savedReports.filter((report) => report.email === email && report.isCovered);
      assert.deepEqual(getSortedIds(actual), getSortedIds(expected));
    }
  });

  it("has stored each report with its own photo", async () => {
    for (const { id, photoKey } of serverReports) {
      const { width } = await sharp(await world.visitor.get(`/media/${photoKey}`)).metadata();
      assert.equal(width, savedReports.find((report) => report.id === id).photoWidth);
    }
  });

  it("has awarded 10 points per stored report", async () => {
    for (const email of EMAILS) {
      const citizen = await world.citizen(email);
      const reportCount = serverReports.filter((report) => report.email === email).length;
      assert.equal(await citizen.score(), 10 * reportCount);
    }
  });

  it("keeps each uncovered report on the phone, with the reason", () => {
    const uncoveredReports = savedReports.filter(({ isCovered }) => !isCovered);
    assert.deepEqual(getSortedIds(unsentDrafts), getSortedIds(uncoveredReports));
    for (const { delivery } of unsentDrafts) {
      assert.deepEqual(delivery, { state: "refused", reason: "This area is not covered yet" });
    }
  });
});
