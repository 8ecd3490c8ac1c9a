import type {
  BulkChange,
  BulkResult,
  Dashboard,
  HandoverTarget,
  NewHandover,
  Page,
  Period,
  QueueFilter,
  QueuePage,
  QueueQuery,
  QueueRow,
  Report,
  StatusChange,
} from "@townmend/core";
import { TIMEOUT_MS } from "@/constants/config";
import type { Http } from "./http";
import { reportPath } from "./reports";

export function fetchQueue(http: Http, params: Partial<QueueQuery>): Promise<QueuePage> {
  return http("GET", "/staff/reports", { params });
}

export function fetchOpenNearby(http: Http, id: string): Promise<Page<QueueRow>> {
  return http("GET", `/staff${reportPath(id)}/nearby`);
}

export function changeStatus(http: Http, id: string, data: StatusChange): Promise<Report> {
  return http("POST", `${reportPath(id)}/status`, { data });
}

export function changeStatuses(http: Http, data: BulkChange): Promise<BulkResult> {
  return http("POST", "/staff/reports/status", { data });
}

export function fetchHandoverTargets(
  http: Http,
  id: string,
  q: string,
): Promise<Page<HandoverTarget>> {
  return http("GET", `${reportPath(id)}/handover-targets`, { params: { q } });
}

export function handOver(http: Http, id: string, data: NewHandover): Promise<void> {
  return http("POST", `${reportPath(id)}/handover`, { data });
}

export function fetchDashboard(http: Http, params: Period): Promise<Dashboard> {
  return http("GET", "/staff/dashboard", { params });
}

export function fetchQueueCsv(http: Http, params: QueueFilter): Promise<ArrayBuffer> {
  return http("GET", "/staff/reports.csv", {
    params,
    responseType: "arraybuffer",
    timeout: TIMEOUT_MS.export,
  });
}
