import { randomUUID } from "node:crypto";
import {
  DAY_MS,
  HOUR_MS,
  OTHER_CATEGORY_ID,
  type Category,
  type Municipality,
  type Page,
  type Report,
  type Session,
  type UploadedPhoto,
} from "@townmend/core";
import { openSession } from "@townmend/server/accounts/sessions";
import { buildServer } from "@townmend/server/build-server";
import type { Parts } from "@townmend/server/parts";
import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";
import sharp from "sharp";
import { CITIZEN_LOGIN, STAFF_LOGINS, type Login } from "./logins";
import { drawing, DRAWING_VARIANTS } from "./pictures";
import { STORIES } from "./stories";
import { at, GRID, onGrid } from "./towns";

const REPORTS = 240;
const NEIGHBOURS = 30;
const HISTORY_MS = 84 * DAY_MS;

/** Plays twelve weeks of the demo towns' life through the real API, on a clock that is set back. */
export async function seedReports(parts: Parts): Promise<void> {
  const today = Date.now();
  let now = today - HISTORY_MS;
  const past = { ...parts, clock: () => new Date(now) };
  const server = await buildServer(past, { publicUrl: "http://localhost" });

  const generator = xoroshiro128plus(2027);
  const below = (limit: number): number => unsafeUniformIntDistribution(0, limit - 1, generator);
  const pick = <Item>(items: Item[]): Item => items[below(items.length)] as Item;

  async function call<Reply>(
    session: Session | undefined,
    url: string,
    payload?: object,
  ): Promise<Reply> {
    const headers = session && { authorization: `Bearer ${session.token}` };
    const reply = await server.inject({ method: payload ? "POST" : "GET", url, payload, headers });
    if (reply.statusCode >= 300) throw new Error(`Seeding ${url} failed: ${reply.body}`);
    return reply.json<Reply>();
  }

  const { items: towns } = await call<Page<Municipality>>(undefined, "/municipalities");
  const { items: categories } = await call<Page<Category>>(undefined, "/categories");

  async function join({ email, displayName, town }: Login): Promise<Session> {
    const session = await openSession(past, email);
    const municipalityId = towns.find(({ name }) => name === town)?.id ?? null;
    await parts.store.accounts.update(session.user.id, {
      displayName,
      municipalityId,
      role: town ? "staff" : "citizen",
    });
    return session;
  }

  async function submit(citizen: Session, category: Category): Promise<Report> {
    const jpeg = await sharp(Buffer.from(drawing(category.name, below(DRAWING_VARIANTS))))
      .jpeg()
      .toBuffer();
    const form = new FormData();
    form.set("photo", new Blob([new Uint8Array(jpeg)]), "photo.jpg");
    return call(citizen, "/reports", {
      ...(await call<UploadedPhoto>(citizen, "/media", form)),
      ...at(...onGrid(below(GRID.columns * 20) / 20, below(GRID.rows + 1))),
      id: randomUUID(),
      categoryId: category.id,
      suggestion:
        category.id === OTHER_CATEGORY_ID
          ? {
              name: pick(["Street furniture", "street  furniture", "Benches"]),
              reason: "Nothing in the list fits a bench.",
            }
          : null,
      note: pick([...(STORIES[category.name]?.notes ?? []), null]),
      accuracyM: 4 + below(20),
      timezone: "Europe/London",
      deviceModel: pick(["Pixel 9", "iPhone 16", "Galaxy A55"]),
      capturedAt: new Date(now).toISOString(),
    });
  }

  /** Each step comes some hours after the last, and is left out if that would be in the future. */
  async function followUp(
    { id, category }: Report,
    citizen: Session,
    staff: Session | undefined,
  ): Promise<void> {
    async function later(
      hours: number,
      who: Session | undefined,
      action: string,
      payload: object,
    ): Promise<void> {
      now += HOUR_MS + below(hours * HOUR_MS);
      if (now < today) await call(who, `/reports/${id}/${action}`, payload);
    }
    if (below(20) === 0)
      return later(30, staff, "status", {
        status: "false",
        note: "Our inspector found nothing at this place.",
      });
    await later(60, staff, "status", { status: "acknowledged" });
    if (below(5) === 0) {
      await later(8, staff, "messages", {
        id: randomUUID(),
        body: "Thank you. Which side of the street is it on?",
      });
      await later(8, citizen, "messages", {
        id: randomUUID(),
        body: "The north side, just past the postbox.",
      });
      await later(160, staff, "messages", {
        id: randomUUID(),
        body: "Found it. A crew is booked.",
      });
    }
    await later(340, staff, "status", {
      status: "resolved",
      note: STORIES[category.name]?.resolution,
    });
  }

  const staff = new Map<string | undefined, Session>();
  for (const login of STAFF_LOGINS) staff.set(login.town, await join(login));
  const citizens = [await join(CITIZEN_LOGIN)];
  for (let number = 1; number <= NEIGHBOURS; number++) {
    citizens.push(
      await join({ email: `neighbour${number}@townmend.test`, displayName: `Neighbour ${number}` }),
    );
  }

  for (let left = REPORTS; left > 0; left--) {
    // Reports grow more frequent towards today, so the queue has a morning's work in it.
    now = today - HOUR_MS - Math.round(HISTORY_MS * (left / REPORTS) ** 1.8);
    const citizen = citizens[(left - 1) % citizens.length] as Session;
    const report = await submit(citizen, pick(categories));
    await followUp(report, citizen, staff.get(report.municipality.name));
  }
  await server.close();
}
