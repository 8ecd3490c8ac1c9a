import type { CameraSource, PositionSource, PushService } from "@/services/device";
import type { Http } from "@/services/http";
import { requiredContext } from "@/utils/required-context";

/** Everything outside the app that it works with. An entry point hands these in. */
export interface AppParts {
  /** The server's address, without a slash at the end. */
  apiUrl: string;
  camera: CameraSource;
  position: PositionSource;
  push?: PushService;
}

export const [PartsContext, useParts] = requiredContext<AppParts>("AppParts");

/** The API client, signed in as the current account if there is one. */
export const [HttpContext, useHttp] = requiredContext<Http>("Http");
