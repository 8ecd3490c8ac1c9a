import type { Period, PublicReport } from "@townmend/core";
import { formatDay } from "@/utils/dates";
import { STATUS_NAMES } from "./common";

export const PORTAL = {
  title: "Portal",
  visitorSubtitle: "Public portal",
  signIn: "Sign in",
  openInBrowser: "Open in browser",
  noBrowser: "No browser could be opened on this device.",
  report: "Report",
  showMap: "Map",
  showList: "List",
  map: "Map of public reports",
  listTitle: "Latest in this area",
  filters: "Filters",
  category: "Category",
  ownCategoriesHint: "Zoom in on a municipality to see its own categories too.",
  dates: "Dates",
  anyDates: "Clear dates",
  period({ from, to }: Period): string | undefined {
    if (from && to) return `${formatDay(from)} – ${formatDay(to)}`;
    return from ? `From ${formatDay(from)}` : to && `Until ${formatDay(to)}`;
  },
  marker: ({ category, status, date }: PublicReport): string =>
    `${category.name}, ${STATUS_NAMES[status]}, ${formatDay(date)}`,
  loading: "Loading reports",
  emptyTitle: "No reports here",
  emptyHint: "Nothing public has been reported in this area.",
  noMatchTitle: "No matching reports",
  noMatchHint: "No report in this area matches the filters.",
  showCovered: "Show covered areas",
  reportTitle: "Public report",
  spotTitle: "Reports at this place",
  showMore: "Show more",
  photo: (category: string): string => `Photo of the report: ${category}`,
  municipality: "Municipality",
  reportedOn: "Date reported",
  approximate: "The place on the map is rounded to about 100\u00A0m.",
  goneTitle: "No longer on the portal",
  goneHint: "This report was deleted or taken off the portal.",
};
