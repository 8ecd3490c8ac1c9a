import * as Location from "expo-location";
import { devicePosition } from "@/services/position";

jest.mock("expo-location");

const remove = jest.fn();
const settle = () => new Promise((resolve) => setTimeout(resolve));
const found = (accuracy) => ({
  coords: { latitude: 52, longitude: 5, accuracy },
  timestamp: 1000.4,
});

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove });
});

async function watch() {
  const [onFix, onDeniedOrOff] = [jest.fn(), jest.fn()];
  const stop = devicePosition.watch(onFix, onDeniedOrOff);
  await settle();
  const [options, send, fail] = Location.watchPositionAsync.mock.lastCall ?? [];
  return { onFix, onDeniedOrOff, stop, options, send, fail };
}

it("reports each fix of a phone that stands still, until stopped", async () => {
  const { onFix, stop, options, send } = await watch();
  expect(options.distanceInterval).toBe(0);
  send(found(60));
  send(found(8));
  stop();
  send(found(5));
  await settle();

  expect(onFix.mock.calls.flat()).toEqual(
    [60, 8].map((accuracyM) => ({ lat: 52, lng: 5, accuracyM, at: 1000 })),
  );
  expect(remove).toHaveBeenCalledTimes(1);
});

it.each([
  [0, 1],
  [null, 1000],
  [-1, 1000],
])("takes an accuracy of %p as %i m, never as a pin placed by hand", async (stated, accuracyM) => {
  const { onFix, send } = await watch();
  send(found(stated));
  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyM }));
});

it.each([
  [
    "denied",
    () => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false }),
  ],
  ["off", () => Location.hasServicesEnabledAsync.mockResolvedValue(false)],
  ["broken", () => Location.watchPositionAsync.mockRejectedValue(new Error("No provider"))],
])("says so when location is %s", async (_, arrange) => {
  arrange();
  expect((await watch()).onDeniedOrOff).toHaveBeenCalledTimes(1);
});

it("says so when location is turned off meanwhile", async () => {
  const { onDeniedOrOff, fail } = await watch();
  fail("Location is unavailable");
  expect(onDeniedOrOff).toHaveBeenCalledTimes(1);
});

it("does not start if it was stopped while the system's question was open", async () => {
  const onDeniedOrOff = jest.fn();
  devicePosition.watch(jest.fn(), onDeniedOrOff)();
  await settle();
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  expect(onDeniedOrOff).not.toHaveBeenCalled();
});
