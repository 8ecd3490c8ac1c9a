import { createHttp } from "@/services/http";
import { createDrafts } from "@/stores/drafts";
import { createOutbox } from "@/stores/outbox";

/**
 * Runs the app's real drafts store, outbox and API client on in-memory storage that persists
 * across restarts. The app crashes before any storage write for which `shouldCrash` returns true.
 */
export function createPhone({ getTime, createSession, shouldCrash }) {
  const storedValues = new Map();
  const storedPhotos = new Map();
  let isOnline = true;
  let account;
  let app;
  let requestController;

  /** The write of a stopped process has no effect and never settles. */
  function writeOrCrash(appProcess, applyWrite) {
    if (appProcess.isRunning && shouldCrash()) stopApp();
    if (!appProcess.isRunning) return new Promise(() => {});
    applyWrite();
    return Promise.resolve();
  }

  function createAppDrafts(appProcess) {
    const storage = {
      getAllKeys: async () => [...storedValues.keys()],
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: (key, value) => writeOrCrash(appProcess, () => storedValues.set(key, value)),
      removeItem: (key) => writeOrCrash(appProcess, () => storedValues.delete(key)),
    };
    const photoFiles = {
      locate: async (name) => storedPhotos.get(name),
      keep: (name, uri) => writeOrCrash(appProcess, () => storedPhotos.set(name, uri)),
      remove: (name) => writeOrCrash(appProcess, () => storedPhotos.delete(name)),
    };
    return createDrafts(account.id, storage, photoFiles);
  }

  function createAppOutbox(appProcess, apiOrigin) {
    const http = createHttp(apiOrigin, account.session.token, () => {
      appProcess.isSignedIn = false;
    });
    return createOutbox({
      drafts: appProcess.drafts,
      http(method, url, options) {
        const controller = new AbortController();
        options.signal.addEventListener("abort", () => controller.abort());
        requestController = controller;
        return http(method, url, { ...options, signal: controller.signal });
      },
      photoPart: async (dataUri) => (await fetch(dataUri)).blob(),
      isOnline: () => isOnline,
      onSent() {},
      clock: {
        now: getTime,
        setTimer(dueAtMs, callback) {
          appProcess.timer = { dueAtMs, callback };
          return () => delete appProcess.timer;
        },
      },
    });
  }

  function stopApp() {
    app.isRunning = false;
    app.outbox.stop();
    app.resolveExit();
  }

  function restartApp(apiOrigin) {
    if (app) stopApp();
    app = { isRunning: true, isSignedIn: true };
    app.exit = new Promise((resolve) => {
      app.resolveExit = resolve;
    });
    app.drafts = createAppDrafts(app);
    app.outbox = createAppOutbox(app, apiOrigin);
    return runInApp(({ drafts, outbox }) => drafts.load().then(outbox.wake));
  }

  /** Resolves when `action` completes or the app crashes. */
  function runInApp(action) {
    return Promise.race([action(app), app.exit]);
  }

  return {
    runInApp,

    /** Signs in and restarts as often as needed until the app runs with a session for `email`. */
    async openApp(apiOrigin, email) {
      const hasSession = () => account?.email === email && app.isSignedIn;
      while (!hasSession() || !app.isRunning) {
        if (!hasSession()) account = await createSession(email);
        await restartApp(apiOrigin);
      }
    },

    async runDueTimer() {
      if (app.timer && app.timer.dueAtMs <= getTime()) await runInApp(app.timer.callback);
    },

    /** Aborts the pending request as the client's timeout would, without the delay. */
    timeOutRequest: () => requestController.abort(),

    revokeSession: () => account.ok("DELETE", "/auth/session"),

    disconnectNetwork() {
      isOnline = false;
      app.outbox.interrupt();
    },

    connectNetwork() {
      isOnline = true;
      return runInApp(({ outbox }) => outbox.wake());
    },
  };
}
