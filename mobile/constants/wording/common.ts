import type { ShownStatus } from "@townmend/core";

/** "1 report", "1,200 reports". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

export const STATUS_NAMES: Record<ShownStatus, string> = {
  queued: "Queued",
  submitted: "Submitted",
  acknowledged: "Acknowledged",
  resolved: "Resolved",
  false: "False",
};

export const COMMON = {
  appName: "Townmend",
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  save: "Save",
  done: "Done",
  retry: "Try again",
  loading: "Loading",
  all: "All",
  status: "Status",
  categories: "Categories",
  clearSearch: "Clear search",
  clearFilters: "Clear filters",
  from: "From",
  to: "To",
  period: (from = "Up", to = "today"): string => `${from} to ${to}`,
  anyDate: "Any date",
  clearDate: (label: string): string => `Clear the “${label}” date`,
  periodReversed: "The first date is after the last.",
  charactersLeft: (left: number): string => (left < 0 ? `${-left} too many` : `${left} left`),
  offlineStrip: "You are offline",
  offlineTitle: "No connection",
  offlineHint: "This will load as soon as you are back online.",
  loadFailed: "Could not load this",
  refreshFailed: "Could not refresh. This is the last copy.",
  unreachable: "Townmend cannot be reached. Check your connection and try again.",
  unexpected: "Something went wrong. Please try again.",
  crashed: "Something went wrong",
  crashedHint: "Your drafts and queued reports are safe.",
};
