import { Refusal } from "../refusal";

const SLOTS_PER_ACCOUNT = 64;

type InSlot = <Result>(ownerId: string, upload: () => Promise<Result>) => Promise<Result>;

/** Keeps one account from filling this server's temporary folder or its queue of photos. */
export function uploadSlots(): InSlot {
  const taken = new Set<{ ownerId: string }>();

  return async (ownerId, upload) => {
    if ([...taken].filter((slot) => slot.ownerId === ownerId).length >= SLOTS_PER_ACCOUNT) {
      throw new Refusal("rate_limited", `Send at most ${SLOTS_PER_ACCOUNT} photos at once.`, {
        retryAfterSeconds: 30,
      });
    }
    const slot = { ownerId };
    taken.add(slot);
    return upload().finally(() => taken.delete(slot));
  };
}
