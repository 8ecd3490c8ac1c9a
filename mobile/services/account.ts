import type { Credentials, Page, ScoreEvent, Session, User, UserChanges } from "@townmend/core";
import type { Http } from "./http";

export function requestCode(http: Http, email: string): Promise<void> {
  return http("POST", "/auth/code", { data: { email } });
}

export function createSession(http: Http, data: Credentials): Promise<Session> {
  return http("POST", "/auth/session", { data });
}

export function deleteSession(http: Http): Promise<void> {
  return http("DELETE", "/auth/session");
}

export function fetchUser(http: Http): Promise<User> {
  return http("GET", "/me");
}

export function changeUser(http: Http, data: UserChanges): Promise<User> {
  return http("PATCH", "/me", { data });
}

export function deleteUser(http: Http): Promise<void> {
  return http("DELETE", "/me");
}

export function fetchLedger(http: Http, cursor?: string): Promise<Page<ScoreEvent>> {
  return http("GET", "/me/score-events", { params: { cursor } });
}
