import { SECOND_MS } from "@townmend/core";

/** Where the server serves the web app. */
export const WEB_APP_PATH = "/app";

export const TIMEOUT_MS = {
  request: 15 * SECOND_MS,
  /** An upload may take any time, as long as it keeps moving. */
  stalledUpload: 30 * SECOND_MS,
  export: 600 * SECOND_MS,
} as const;

/** How often what is on screen is asked for again. */
export const REFRESH_MS = {
  openReport: 4 * SECOND_MS,
  lists: 10 * SECOND_MS,
} as const;

export const SEARCH_DELAY_MS = 250;
