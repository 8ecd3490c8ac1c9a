import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { assertRefused } from "../support/client";

export default function messages(world) {
  async function cast() {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const report = await citizen.report(town);
    return { town, citizen, staff: town.staff, report, path: `/reports/${report.id}` };
  }

  it("shows both sides one thread, in order", async () => {
    const { town, citizen, staff, report, path } = await cast();
    await staff.say(report, "Which lamp?");
    await citizen.say(report, "الثاني 💡");
    await staff.say(report, "Thanks");

    const thread = async (who) =>
      (await who.get(path)).messages.map(({ authorName, body }) => `${authorName}: ${body}`);
    assert.deepEqual(await thread(staff), [
      "Dana Dispatch: Which lamp?",
      "Citizen: الثاني 💡",
      "Dana Dispatch: Thanks",
    ]);
    assert.deepEqual(await thread(citizen), [
      `${town.name}: Which lamp?`,
      "Citizen: الثاني 💡",
      `${town.name}: Thanks`,
    ]);
  });

  it("makes one message of the same id", async () => {
    const { citizen, staff, path } = await cast();
    const message = { id: randomUUID(), body: "Hello" };
    const send = (who) => who.call("POST", `${path}/messages`, message);
    const replies = await Promise.all([send(staff), send(staff), send(staff)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
    assertRefused(await send(citizen), 409, "conflict");
    assert.equal((await citizen.all("/me/notifications")).length, 1);
  });

  it("clears the unread badge up to the message that was seen", async () => {
    const { citizen, staff, report, path } = await cast();
    const seen = await staff.say(report, "One");
    await staff.say(report, "Two");
    const unread = async () => [
      (await citizen.get("/me")).unreadMessages,
      (await citizen.all("/reports/mine"))[0].unreadMessages,
      (await citizen.all("/me/notifications")).filter(({ read }) => !read).length,
    ];

    await staff.ok("POST", `${path}/read`);
    assert.deepEqual(await unread(), [2, 2, 2]);
    await citizen.ok("POST", `${path}/read`, { messageId: seen.id });
    assert.deepEqual(await unread(), [1, 1, 1]);
    await citizen.ok("POST", `${path}/read`);
    assert.deepEqual(await unread(), [0, 0, 0]);
  });

  it("awaits a reply, even on a closed report, until staff answer or dismiss", async () => {
    const { citizen, staff, report, path } = await cast();
    const awaiting = async () => (await staff.get(path)).awaitingReply;
    await staff.move(report, "false");

    await citizen.say(report, "It is real");
    assert.equal(await awaiting(), true);
    const answer = await staff.say(report, "We will look again");
    assert.equal(await awaiting(), false);

    const thanks = await citizen.say(report, "Thank you");
    await staff.ok("POST", `${path}/read`, { messageId: answer.id });
    assert.equal(await awaiting(), true);
    await staff.ok("POST", `${path}/read`, { messageId: thanks.id });
    assert.equal(await awaiting(), false);
  });

  it("takes 1 to 1000 characters, and 120 messages an hour from a citizen", async () => {
    const { citizen, report } = await cast();
    await assert.rejects(citizen.say(report, " \n"), /400.*body/);
    await assert.rejects(citizen.say(report, "💡".repeat(1001)), /400.*body/);
    await citizen.say(report, "💡".repeat(1000));
    for (let sent = 1; sent < 120; sent++) await citizen.say(report, "Again");
    await assert.rejects(citizen.say(report, "Once more"), /429/);
  });
}
