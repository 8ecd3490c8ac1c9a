import type { StaffMove } from "@townmend/core";
import { counted } from "./common";

export const QUEUE = {
  title: "Staff Queue",
  search: "Address, note or number",
  open: "Open",
  awaitingReply: "Awaiting reply",
  filters: "Filters",
  allCategories: "All categories",
  someCategories: (count: number): string => `${count} categories`,
  departmentHint: "Pick the categories your department works on. This device remembers them.",
  outside: (count: number): string => `${counted(count, "new report")} in other categories`,
  showOutside: "Show all",
  backToDepartment: "My categories",
  sort: { oldest: "Oldest first", newest: "Newest first" },
  showMap: "Show map",
  showList: "Show list",
  map: "Map of the queue",
  mapIncomplete: (count: number): string =>
    `Only ${count} reports are shown. Zoom in for the rest.`,
  onOneSpot: (count: number): string => `${counted(count, "report")} at this spot`,
  export: "Export CSV",
  exporting: "Exporting…",
  arrived: (count: number): string => `Show ${counted(count, "new report")}`,
  left: "Dealt with",
  empty: "Nothing waiting",
  emptyHint: "New reports appear here by themselves.",
  noMatch: "No reports match",
  noMatchHint: "Try other words, or look in every status and category.",
  nothingOpen: "No report is open",
  keys: "Pick one from the queue, or press J.\nJ and K move, A acknowledges, R resolves, F marks false, X selects and / searches.",
};

export const BULK = {
  select: "Select several",
  stop: "Stop selecting",
  selected: (count: number): string => `${count} selected`,
  selectAll: "Select all",
  resolveTitle: (count: number): string => `Resolve ${counted(count, "report")}`,
  done: (count: number, status: string): string => `${counted(count, "report")} ${status}`,
  refused: "Not changed",
  changed: "Changed",
};

const MOVES: Record<StaffMove, string> = {
  acknowledged: "Acknowledge",
  resolved: "Resolve",
  false: "Mark false",
};

export const STAFF = {
  moves: MOVES,
  next: "Next report",
  backToQueue: "Back to the queue",
  note: "Note to the citizen",
  phrases: "Ready phrases",
  closing: {
    resolved: {
      title: "Resolve this report",
      confirm: "Resolve",
      phrases: [
        "Repaired today.",
        "Cleared away.",
        "Inspected; no work is needed.",
        "Referred to …",
      ],
    },
    false: {
      title: "Mark this report false",
      confirm: "Mark false",
      phrases: [
        "Nothing was found at this place.",
        "The photo shows no problem.",
        "This is not a serious report.",
      ],
    },
  },
  falseCost: (points: number): string =>
    `This costs the citizen ${points} points. If the problem is real but not yours to mend, hand it over, or resolve it with “Referred to …”.`,
  overtaken: "Someone else closed this report first. Your note is kept.",
  asMessage: "Use it as a message",

  dismissAwaiting: "No reply needed",
  awaitingHint: "The citizen wrote last.",
  nobodyToWrite: "The reporter has deleted their account.",
  nearby: "Other open reports near by",
  showAllNearby: (count: number): string => `Show all ${count}`,
  away: (distance: string): string => `${distance} away`,
  manage: "Manage",
  correctCategory: "Correct the category",
  handOver: "Hand over",
  handOverHint: "If another municipality is responsible",
  handOverTo: (name: string): { title: string; confirm: string; phrases: string[] } => ({
    title: `Hand over to ${name}`,
    confirm: "Hand over",
    phrases: [`This place is in ${name}.`, `${name} maintains this road.`],
  }),
  handOverEffect:
    "The report leaves your queue with its status and messages, and the citizen is told.",
  handedOver: (name: string): string => `Handed over to ${name}`,
  handedOverHint: "It is in their queue now, and the citizen has been told.",
  findTarget: "Find a municipality",
  noTarget: "No other municipality with staff was found.",
};
