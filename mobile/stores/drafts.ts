import { createStore, type StoreApi } from "zustand/vanilla";
import { draftSchema, type Draft, type PhotoRef } from "@/storage/draft";
import type { PhotoFiles } from "@/storage/photo-files";
import { accountKey, savedValues, type KeyValueStorage } from "@/storage/saved-values";

interface DraftsState {
  loaded: boolean;
  /** Newest first, queued ones included. */
  all: Draft[];
  /** The ids of those whose last write failed, as when storage is full. */
  unsaved: string[];
}

/** One account's unsent reports. A change shows at once, and is kept even if it cannot be stored. */
export interface Drafts {
  store: StoreApi<DraftsState>;
  load(): Promise<void>;
  find(id: string): Draft | undefined;
  save(draft: Draft): Promise<void>;
  change(id: string, changes: Partial<Draft>): Promise<void>;
  discard(id: string): Promise<void>;
  keepPhoto(name: string, uri: string): Promise<PhotoRef>;
  locatePhoto(photo: PhotoRef): Promise<string | undefined>;
}

interface Storage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

function photoNames(draft: Draft | undefined): string[] {
  return [draft?.original, draft?.enhanced].flatMap((photo) =>
    photo && "name" in photo ? photo.name : [],
  );
}

export function createDrafts(userId: string, storage: Storage, files: PhotoFiles): Drafts {
  // A key each, so that one unreadable draft hides no other and two browser tabs overwrite nothing.
  const prefix = accountKey(userId, "draft.");
  const saved = savedValues(storage, draftSchema);
  const store = createStore<DraftsState>(() => ({ loaded: false, all: [], unsaved: [] }));

  const find = (id: string): Draft | undefined =>
    store.getState().all.find((draft) => draft.id === id);
  const allBut = (id: string): Draft[] => store.getState().all.filter((draft) => draft.id !== id);
  const show = (drafts: Draft[]): void =>
    store.setState({
      loaded: true,
      all: drafts.sort((a, b) => b.capturedAt.localeCompare(a.capturedAt)),
    });
  const removePhotos = (names: string[]): Promise<unknown> =>
    Promise.allSettled(names.map((name) => files.remove(name)));

  async function save(draft: Draft): Promise<void> {
    const replaced = photoNames(find(draft.id)).filter((name) => !photoNames(draft).includes(name));
    show([draft, ...allBut(draft.id)]);

    const written = await saved.write(prefix + draft.id, draft).then(
      () => true,
      () => false,
    );
    const others = store.getState().unsaved.filter((id) => id !== draft.id);
    store.setState({ unsaved: written ? others : [...others, draft.id] });
    if (written) await removePhotos(replaced);
  }

  return {
    store,
    find,
    save,

    async load() {
      const keys = await storage.getAllKeys().catch(() => []);
      const found = await Promise.all(
        keys.filter((key) => key.startsWith(prefix)).map((key) => saved.read(key)),
      );
      show(found.filter((draft) => draft !== undefined));
    },

    async change(id, changes) {
      const draft = find(id);
      if (draft) await save({ ...draft, ...changes });
    },

    async discard(id) {
      const names = photoNames(find(id));
      show(allBut(id));
      // If the record cannot be removed, it keeps its photos and returns whole at the next start.
      await storage.removeItem(prefix + id).then(
        () => removePhotos(names),
        () => undefined,
      );
    },

    keepPhoto: (name, uri) =>
      files.keep(name, uri).then(
        () => ({ name }),
        () => ({ uri }),
      ),

    locatePhoto: async (photo) => ("name" in photo ? files.locate(photo.name) : photo.uri),
  };
}
