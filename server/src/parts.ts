import type { Mailer } from "./accounts/mailer";
import type { PhotoStore } from "./media/photo-store";
import type { Store } from "./store";

export type Clock = () => Date;

/** Everything outside the server that it works with. An entry point hands these in. */
export interface Parts {
  store: Store;
  photos: PhotoStore;
  mailer: Mailer;
  clock: Clock;
}
