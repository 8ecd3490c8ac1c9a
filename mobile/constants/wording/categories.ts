import { counted } from "./common";

export const CATEGORIES = {
  title: "Categories",
  own: "Your own",
  noneOwn: "You have none yet. Add one for anything the shared ones do not cover.",
  shared: "Shared by all municipalities",
  deactivated: "Deactivated",
  add: "Add a category",
  edit: "Edit category",
  name: "Name",
  icon: "Icon",
  iconName: (icon: string): string => `Icon: ${icon.replaceAll("-", " ")}`,
  active: "Offered to citizens",
  activeHint: "Earlier reports keep the category either way.",
};

export const SUGGESTIONS = {
  title: "Suggestions",
  hint: "Categories that citizens ask for",
  times: (count: number, since: string): string =>
    `Suggested ${counted(count, "time")} since ${since}`,
  seeReport: "See a report",
  accept: "Accept",
  reject: "Reject",
  accepted: (name: string): string =>
    `“${name}” is a category now, and its open reports moved there.`,
  rejected: (name: string): string => `“${name}” was rejected. Its reports stay under “Other”.`,
  empty: "No suggestions waiting",
  emptyHint: "When no category fits, citizens can suggest one. Those appear here.",
};
