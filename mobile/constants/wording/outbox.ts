import { counted } from "./common";

export const OUTBOX = {
  untitled: "New report",
  noPin: "No place yet",
  failedTag: "Failed – tap to retry",
  refusedTag: "Not accepted",
  sending: (fraction: number): string => `Sending ${Math.round(fraction * 100)}%`,
  uploading: "Uploading the photo",
  queuedBanner: (count: number): string =>
    `${counted(count, "report")} queued. Townmend sends ${count === 1 ? "it" : "them"} as soon as it can.`,
  queuedTitle: "Your report is queued",
  waitsForConnection: "It will be sent as soon as you are back online.",
  waitsForTurn: "It will be sent in a moment.",
  waitsAfterFailure: (attempt: number, attempts: number, at: string): string =>
    `Townmend could not be reached. Attempt ${attempt} of ${attempts} is due ${at}.`,
  waitsForLimit: (at: string): string =>
    `You have reached the daily limit. It will be sent from ${at}.`,
  failedTitle: "Could not be sent",
  failed: "Townmend could not be reached. The report is safe on this device.",
  refused: "Edit the report and send it again, or discard it.",
  sendNow: "Send now",
  edit: "Edit",
  discard: "Discard",
  discarding: {
    title: "Discard this report?",
    text: "It has not been sent. Its photo will be removed from this device.",
    confirm: "Discard report",
    cancel: "Keep it",
  },
  pinMissing: "Place the pin where the problem is.",
  photoLost: "The photo is no longer on this device. Take it again.",
  storageFullTitle: "Storage is full",
  storageFull:
    "This report could not be saved on the device. You can still send it; keep Townmend open until then.",
};
