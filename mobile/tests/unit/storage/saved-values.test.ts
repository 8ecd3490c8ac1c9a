import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { savedValues, STORAGE_VERSION } from "@/storage/saved-values";

const counters = savedValues(AsyncStorage, z.number());

beforeEach(() => AsyncStorage.clear());

it("stores a value with the storage version, and reads it back", async () => {
  await counters.write("key", 7);
  expect(JSON.parse(await AsyncStorage.getItem("key"))).toEqual({
    version: STORAGE_VERSION,
    value: 7,
  });
  expect(await counters.read("key")).toBe(7);
});

it("reads a missing key as undefined, and writes nothing", async () => {
  expect(await counters.read("key")).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("reads undefined when the storage fails", async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));
  expect(await counters.read("key")).toBeUndefined();
});

describe.each([
  ["truncated JSON", '{"version":1,"val'],
  ["a value that fails the schema", JSON.stringify({ version: STORAGE_VERSION, value: "seven" })],
  ["a newer version", JSON.stringify({ version: STORAGE_VERSION + 1, value: 7 })],
])("%s", (_, storedText) => {
  beforeEach(() => AsyncStorage.setItem("key", storedText));

  it("reads as undefined, and is not erased", async () => {
    expect(await counters.read("key")).toBeUndefined();
    expect(await AsyncStorage.getItem("key")).toBe(storedText);
  });

  it("survives a later write in a backup key", async () => {
    await counters.read("key");
    await counters.write("key", 8);
    expect(await AsyncStorage.getItem("aside.key")).toBe(storedText);
  });

  it("reads as undefined when the backup cannot be written", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
    expect(await counters.read("key")).toBeUndefined();
  });
});
