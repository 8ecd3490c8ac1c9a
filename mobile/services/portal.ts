import type { Cell, CellsQuery, Page, PortalQuery, PublicReport } from "@townmend/core";
import type { Http } from "./http";

export function fetchPublicReports(
  http: Http,
  params: Partial<PortalQuery>,
): Promise<Page<PublicReport>> {
  return http("GET", "/portal/reports", { params });
}

export function fetchPublicReport(http: Http, id: string): Promise<PublicReport> {
  return http("GET", `/portal/reports/${id}`);
}

export function fetchCells(http: Http, params: CellsQuery): Promise<{ items: Cell[] }> {
  return http("GET", "/portal/cells", { params });
}
