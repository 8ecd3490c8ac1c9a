import { quotaWaitSeconds, type ErrorCode, type Quota } from "@townmend/core";

/** A request that is turned down, with a message fit for whoever made it. */
export class Refusal extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** For a failure of something outside the server, such as "The database". */
export function unavailable(what: string, cause?: unknown): Refusal {
  return new Refusal("unavailable", `${what} is not available right now. Try again shortly.`, {
    cause,
  });
}

export function requireQuota(
  quota: Quota,
  usedAt: readonly string[],
  now: Date,
  message: string,
): void {
  const retryAfterSeconds = quotaWaitSeconds(quota, usedAt, now);
  if (retryAfterSeconds > 0) throw new Refusal("rate_limited", message, { retryAfterSeconds });
}
