import AsyncStorage from "@react-native-async-storage/async-storage";
import { beginSession, endSession, restoreSession, useSession } from "@/stores/session";
import { keychain } from "@/tests/support/keychain";

async function identityAfterRestart() {
  useSession.setState(useSession.getInitialState(), true);
  await restoreSession();
  expect(useSession.getState().restored).toBe(true);
  return useSession.getState().identity;
}

beforeEach(() => beginSession({ token: "secret", user: { id: "1", role: "citizen" } }));

it("keeps the token in this device's keychain and nowhere else", async () => {
  expect(await identityAfterRestart()).toMatchObject({ token: "secret" });
  expect(keychain.setValueWithKeyAsync.mock.lastCall.at(-1)).toEqual({
    keychainAccessible: keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("forgets it at sign-out", async () => {
  await endSession("secret", "signedOut");
  expect(await identityAfterRestart()).toBeUndefined();
});

it("starts signed out when the keystore can no longer decrypt it", async () => {
  keychain.getValueWithKeyAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  expect(await identityAfterRestart()).toBeUndefined();
});
