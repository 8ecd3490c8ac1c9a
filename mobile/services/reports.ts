import type {
  CreatedReport,
  Message,
  Nearby,
  NearbyQuery,
  NewMessage,
  NewReport,
  OwnReports,
  ReadMark,
  Report,
  ReportChanges,
  Status,
} from "@townmend/core";
import type { Http } from "./http";

export const reportPath = (id: string): string => `/reports/${encodeURIComponent(id)}`;

export function sendReport(
  http: Http,
  data: NewReport,
  signal: AbortSignal,
): Promise<CreatedReport> {
  return http("POST", "/reports", { data, signal });
}

export function fetchOwnReports(
  http: Http,
  params: { status?: Status; cursor?: string },
): Promise<OwnReports> {
  return http("GET", "/reports/mine", { params });
}

export function fetchNearby(http: Http, params: NearbyQuery): Promise<Nearby> {
  return http("GET", "/reports/nearby", { params });
}

export function fetchReport(http: Http, id: string): Promise<Report> {
  return http("GET", reportPath(id));
}

export function changeReport(http: Http, id: string, data: ReportChanges): Promise<Report> {
  return http("PATCH", reportPath(id), { data });
}

export function deleteReport(http: Http, id: string): Promise<void> {
  return http("DELETE", reportPath(id));
}

export function postMessage(http: Http, id: string, data: NewMessage): Promise<Message> {
  return http("POST", `${reportPath(id)}/messages`, { data });
}

export function markSeen(http: Http, id: string, data: ReadMark): Promise<void> {
  return http("POST", `${reportPath(id)}/read`, { data });
}
