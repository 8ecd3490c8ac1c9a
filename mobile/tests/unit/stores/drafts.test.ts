import AsyncStorage from "@react-native-async-storage/async-storage";
import { photoFiles } from "@/storage/photo-files";
import { accountKey, STORAGE_VERSION } from "@/storage/saved-values";
import { createDrafts } from "@/stores/drafts";
import { readPicture, writePicture } from "@/tests/support/pictures";

const USER_ID = "rosa";
const DISK_FULL = new Error("Disk full");
let photoCount = 0;

/** Creates and loads the store, as the app does when it starts. */
async function loadDrafts(userId = USER_ID, files = photoFiles) {
  const drafts = createDrafts(userId, AsyncStorage, files);
  await drafts.load();
  return drafts;
}

const storePhoto = (drafts) =>
  drafts.keepPhoto(`${++photoCount}.jpg`, writePicture({ width: 1600 }));

const listIds = (drafts) => drafts.store.getState().all.map(({ id }) => id);

async function saveDraft(drafts, id, capturedAt = "2027-01-01T10:00:00.000Z") {
  const draft = {
    id,
    capturedAt,
    timezone: "UTC",
    deviceModel: "Pixel 9",
    original: await storePhoto(drafts),
    enhanced: null,
    prefersOriginal: false,
    pin: null,
    category: null,
    suggestion: null,
    note: "",
    isPublic: true,
    address: null,
    photoKey: null,
    delivery: null,
  };
  await drafts.save(draft);
  return draft;
}

beforeEach(() => AsyncStorage.clear());

it("restores a changed draft and its photo after a restart", async () => {
  const drafts = await loadDrafts();
  const draft = await saveDraft(drafts, "a");
  await drafts.change("a", { note: "By the bus stop" });

  const restored = await loadDrafts();
  expect(restored.find("a")).toEqual({ ...draft, note: "By the bus stop" });
  expect(readPicture(await restored.locatePhoto(draft.original))).toEqual({ width: 1600 });
});

it("lists the newest capture first", async () => {
  const drafts = await loadDrafts();
  await saveDraft(drafts, "newer", "2027-01-02T10:00:00.000Z");
  await saveDraft(drafts, "older", "2027-01-01T10:00:00.000Z");
  expect(listIds(drafts)).toEqual(["newer", "older"]);
});

it("hides one account's drafts from another", async () => {
  await saveDraft(await loadDrafts(), "a");
  expect(listIds(await loadDrafts("other user"))).toEqual([]);
});

it.each([
  ["unreadable", '{"version":1,"val'],
  ["from a newer version", JSON.stringify({ version: STORAGE_VERSION + 1, value: {} })],
])("keeps a record that is %s, and loads the others", async (_, storedText) => {
  await saveDraft(await loadDrafts(), "valid");
  const key = accountKey(USER_ID, "draft.invalid");
  await AsyncStorage.setItem(key, storedText);

  expect(listIds(await loadDrafts())).toEqual(["valid"]);
  expect(await AsyncStorage.getItem(key)).toBe(storedText);
  expect(await AsyncStorage.getItem(`aside.${key}`)).toBe(storedText);
});

it("finishes loading when the storage cannot list its keys", async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("I/O error"));
  expect((await loadDrafts()).store.getState()).toMatchObject({ loaded: true, all: [] });
});

it("deletes a discarded draft and its photo", async () => {
  const drafts = await loadDrafts();
  const { original } = await saveDraft(drafts, "a");
  await drafts.discard("a");

  expect(listIds(await loadDrafts())).toEqual([]);
  expect(await drafts.locatePhoto(original)).toBeUndefined();
});

it("deletes the photo that a retake replaces", async () => {
  const drafts = await loadDrafts();
  const { original } = await saveDraft(drafts, "a");
  await drafts.change("a", { original: await storePhoto(drafts) });
  expect(await drafts.locatePhoto(original)).toBeUndefined();
});

describe("with full storage", () => {
  it("keeps the draft in memory, flagged as unsaved until a write succeeds", async () => {
    const drafts = await loadDrafts();
    AsyncStorage.setItem.mockRejectedValueOnce(DISK_FULL);
    await saveDraft(drafts, "a");
    expect(drafts.store.getState()).toMatchObject({ all: [{ id: "a" }], unsaved: ["a"] });

    await drafts.change("a", { note: "By the bus stop" });
    expect(drafts.store.getState().unsaved).toEqual([]);
  });

  it("keeps the photo that the stored record still refers to", async () => {
    const drafts = await loadDrafts();
    const { original } = await saveDraft(drafts, "a");
    AsyncStorage.setItem.mockRejectedValueOnce(DISK_FULL);
    await drafts.change("a", { original: await storePhoto(drafts) });
    expect(await drafts.locatePhoto(original)).toBeDefined();
  });

  it("falls back to the photo's cache URI", async () => {
    const drafts = await loadDrafts(USER_ID, { keep: () => Promise.reject(DISK_FULL) });
    const photo = await drafts.keepPhoto("a.jpg", "file:///cache/a.jpg");
    expect(await drafts.locatePhoto(photo)).toBe("file:///cache/a.jpg");
  });
});
