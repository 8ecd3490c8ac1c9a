export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Bounds on a text, in Unicode code points after trimming. */
export interface TextLimit {
  readonly min: number;
  readonly max: number;
}

export const TEXT_LIMITS = {
  displayName: { min: 2, max: 30 },
  categoryName: { min: 3, max: 40 },
  suggestionReason: { min: 0, max: 200 },
  reportNote: { min: 0, max: 500 },
  staffNote: { min: 5, max: 500 },
  message: { min: 1, max: 1000 },
  search: { min: 0, max: 100 },
  deviceModel: { min: 0, max: 100 },
  pushToken: { min: 1, max: 512 },
} as const satisfies Record<string, TextLimit>;

export const PHOTO = {
  longEdgePx: 1600,
  thumbEdgePx: 320,
  jpegQuality: 0.8,
  maxBytes: 15 * 1024 * 1024,
  maxPixels: 60_000_000,
  unusedLifetimeMs: DAY_MS,
} as const;

export const PLACE = {
  /** A fix less accurate than this asks the citizen to adjust the pin. */
  poorAccuracyM: 100,
  /** A neighbouring municipality is named within the fix's accuracy, and always within this. */
  minBorderMarginM: 15,
  addressRadiusM: 100,
  streetRadiusM: 50,
  nearbyRadiusM: 150,
} as const;

export const SIGN_IN = {
  codeDigits: 8,
  codeLifetimeMs: 10 * MINUTE_MS,
  triesPerCode: 5,
  sessionIdleMs: 90 * DAY_MS,
} as const;

export const PAGE_SIZE = { default: 50, max: 200 } as const;

/** How many reports one bulk action takes. */
export const MAX_BULK_REPORTS = 200;

/** With the global ones, a municipality's categories always fit one page of the largest size. */
export const MAX_OWN_CATEGORIES = 150;
