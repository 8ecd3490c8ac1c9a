import type { Point } from "@townmend/core";
import type { ComponentType } from "react";

/** Takes a photo, and gives a URI that lasts at least until the app closes. */
export type Shutter = () => Promise<string>;

export interface ViewfinderProps {
  /** Called once a photo can really be taken. */
  onReady: (shutter: Shutter) => void;
  onError: () => void;
}

export type CameraAccess = "granted" | "denied" | "missing";

export interface CameraSource {
  /** Shows the system's question only if `mayAsk`, and if the system still allows asking. */
  access(mayAsk: boolean): Promise<CameraAccess>;
  /** A live picture that fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Fix extends Point {
  /** Above 0, which is kept for a pin placed by hand. */
  accuracyM: number;
  /** When it was measured, in milliseconds since 1970. */
  at: number;
}

export interface PositionSource {
  /** Asks for permission, then reports fixes until the returned function is called. */
  watch(onFix: (fix: Fix) => void, onDeniedOrOff: () => void): () => void;
}

interface PushMessage {
  reportId: string;
  /** True when the citizen tapped the notification, false when it only arrived. */
  opened: boolean;
}

export interface PushService {
  /** Asks for permission. Gives this device's token, or null if it was denied. */
  register(): Promise<string | null>;
  /** Gives a function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
