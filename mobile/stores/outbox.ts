import type { CreatedReport } from "@townmend/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import { explain, hasCode, isPassing } from "@/services/http";
import type { Draft } from "@/storage/draft";
import { deliver, type Courier } from "./deliver";
import { dueAt, nextDelivery, type DeliveryEvent } from "./delivery";

export interface Clock {
  now(): number;
  /** Runs `callback` at the epoch time `dueAtMs`. Returns a function that cancels the timer. */
  setTimer(dueAtMs: number, callback: () => Promise<void>): () => void;
}

interface OutboxParts extends Courier {
  clock: Clock;
  isOnline: () => boolean;
  onSent: (report: CreatedReport) => void;
}

/** Sends queued reports one at a time, oldest first. Its promises resolve when none is due. */
export interface Outbox {
  progress: StoreApi<{ id: string | undefined; fraction: number }>;
  /** Queues a draft, or starts a queued one's attempts afresh. */
  send(id: string): Promise<void>;
  /** For reconnecting and for opening the app: sends at once, and cancels any wait of our own. */
  wake(): Promise<void>;
  /** Gives up the attempt under way without counting it. */
  interrupt(): void;
  /** Sends nothing more until woken. */
  stop(): void;
}

function eventFor(error: unknown): DeliveryEvent {
  if (isPassing(error)) return { type: "failed" };
  if (hasCode(error, "rate_limited")) return { type: "limited", retryAfterMs: error.retryAfterMs };
  return { type: "refused", reason: explain(error) };
}

export function createOutbox(parts: OutboxParts): Outbox {
  const { drafts, clock, isOnline, onSent } = parts;
  const progress = createStore(() => ({ id: undefined as string | undefined, fraction: 0 }));
  let stopped = false;
  let wakes = 0;
  let controller = new AbortController();
  let cancelTimer: (() => void) | undefined;
  let lastRun = Promise.resolve();

  async function apply(id: string, event: DeliveryEvent): Promise<void> {
    const before = drafts.find(id)?.delivery ?? null;
    const delivery = nextDelivery(before, event, clock.now());
    if (delivery !== before) await drafts.change(id, { delivery });
  }

  async function attempt(draft: Draft): Promise<void> {
    const wakesBefore = wakes;
    controller = new AbortController();
    progress.setState({ id: draft.id, fraction: 0 });
    try {
      onSent(
        await deliver(parts, draft, controller, (fraction) => progress.setState({ fraction })),
      );
      await drafts.discard(draft.id);
    } catch (error) {
      stopped ||= hasCode(error, "unauthorized");
      const cutOff = isPassing(error) && (!isOnline() || wakes !== wakesBefore);
      // The id is ours alone, so a conflict means that it arrived earlier and was deleted since.
      if (hasCode(error, "conflict")) await drafts.discard(draft.id);
      else if (!stopped && !cutOff) await apply(draft.id, eventFor(error));
    }
    progress.setState({ id: undefined });
  }

  async function sendWhatIsDue(): Promise<void> {
    cancelTimer?.();
    while (!stopped && isOnline()) {
      const { all } = drafts.store.getState();
      const due = all.findLast(({ delivery }) => dueAt(delivery) <= clock.now());
      if (!due) {
        const next = Math.min(...all.map(({ delivery }) => dueAt(delivery)));
        if (next < Infinity) cancelTimer = clock.setTimer(next, run);
        return;
      }
      await attempt(due);
    }
  }

  function run(): Promise<void> {
    lastRun = lastRun.then(sendWhatIsDue);
    return lastRun;
  }

  return {
    progress,

    async send(id) {
      await apply(id, { type: "requested" });
      await run();
    },

    async wake() {
      stopped = false;
      wakes++;
      await Promise.all(drafts.store.getState().all.map(({ id }) => apply(id, { type: "woken" })));
      await run();
    },

    interrupt: () => controller.abort(),

    stop() {
      stopped = true;
      cancelTimer?.();
      controller.abort();
    },
  };
}
