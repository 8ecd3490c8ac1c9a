import { DEFAULT_DISPLAY_NAME } from "@townmend/core";
import { counted } from "./common";

export const HOME = {
  greeting: (name = DEFAULT_DISPLAY_NAME): string =>
    name === DEFAULT_DISPLAY_NAME ? "Hello, neighbour" : `Hello, ${name}`,
  report: "Report a problem",
  latest: "Latest reports",
  seeAll: "See all",
  unreadMessages: (count: number): string => counted(count, "unread message"),
  drafts: "Unfinished",
  draft: "Draft",
  continueDraft: "Continue",
};

export const MY_REPORTS = {
  empty: "No reports yet",
  emptyHint: "Seen a pothole, a broken light or dumped waste? A photo is all it takes.",
  capture: "Take a photo",
  noneWithStatus: "No reports with this status",
  noneWithStatusHint: "Pick another status to see the rest.",
  newMessages: (count: number): string => counted(count, "new message"),
  updated: "Updated",
};
