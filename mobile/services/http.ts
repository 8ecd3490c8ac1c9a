import { errorReplySchema, SECOND_MS, type ErrorCode } from "@townmend/core";
import axios, { type AxiosError, type AxiosRequestConfig } from "axios";
import { TIMEOUT_MS } from "@/constants/config";
import { COMMON } from "@/constants/wording/common";

/** A failed call. `unreachable` also covers an answer from something that is not our server. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | "unreachable",
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export function hasCode(error: unknown, ...codes: ApiError["code"][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same call may well succeed a little later. */
export function isPassing(error: unknown): boolean {
  return hasCode(error, "unreachable", "unavailable", "internal");
}

/** What to tell the user about a failure. */
export function explain(error: unknown): string {
  return error instanceof ApiError ? error.message : COMMON.unexpected;
}

function toApiError({ response }: AxiosError): ApiError {
  const { data } = errorReplySchema.safeParse(response?.data);
  if (!data) return new ApiError("unreachable", COMMON.unreachable);
  const message = data.code === "invalid" ? data.message.replace(/^[\w.]+: /, "") : data.message;
  return new ApiError(
    data.code,
    message,
    Number(response?.headers["retry-after"]) * SECOND_MS || undefined,
  );
}

/** Calls the API and gives the reply's body, or throws an `ApiError`. */
export type Http = <Reply = void>(
  method: "GET" | "POST" | "PATCH" | "DELETE",
  url: string,
  options?: AxiosRequestConfig,
) => Promise<Reply>;

/** The API takes a list as comma-separated values. */
export function toQueryString(params: Record<string, unknown>): string {
  const pairs = Object.entries(params).map(([name, value]) => [name, [value].flat().join()]);
  return new URLSearchParams(pairs.filter(([, value]) => value)).toString();
}

/** A client keeps one token for life, so work begun by one account never goes out as another. */
export function createHttp(baseURL: string, token?: string, onSessionEnded?: () => void): Http {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS.request,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    paramsSerializer: toQueryString,
    // A Wi-Fi sign-in page answers 200 too. Insisting on JSON keeps it from passing as success.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });

  return async <Reply>(method: string, url: string, options?: AxiosRequestConfig) => {
    try {
      return (await client.request<Reply>({ method, url, ...options })).data;
    } catch (cause) {
      const error = toApiError(cause as AxiosError);
      if (error.code === "unauthorized") onSessionEnded?.();
      throw error;
    }
  };
}
