import {
  PAGE_SIZE,
  type Category,
  type Cell,
  type CellsQuery,
  type Page,
  type PortalQuery,
  type PublicReport,
} from "@townmend/core";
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

export function fetchCategories(http: Http, municipalityId?: string): Promise<Page<Category>> {
  return http("GET", "/categories", { params: { municipalityId, limit: PAGE_SIZE.max } });
}
