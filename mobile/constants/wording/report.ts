import { SCORE_RULES, type Status, type Suggestion } from "@townmend/core";

const EVENTS: Record<Status, string> = {
  submitted: "Submitted",
  acknowledged: "Acknowledged",
  resolved: "Resolved",
  false: "Marked false",
};

const SUGGESTION_STATES: Record<Suggestion["state"], string> = {
  pending: "Waiting for the municipality's decision",
  accepted: "Accepted: it is a category now",
  rejected: "Not taken up by the municipality",
};

export const REPORT = {
  title: "Report",
  reference: (digits: string): string => `No. ${digits.replace(/\B(?=(\d{3})+$)/g, " ")}`,
  photo: (category: string): string => `Photo of the problem: ${category}`,
  enlarge: "Enlarge photo",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  gone: "This report is not available",
  goneHint: "It was deleted or handed over, or it belongs to someone else.",
  received: (municipality: string): string =>
    `${municipality} has your report. You will hear from them here.`,

  progress: "Progress",
  events: EVENTS,
  handedOver: (from: string, to: string): string => `Handed over from ${from} to ${to}`,
  deletedAccount: "Deleted account",

  place: "Place",
  map: "Map of the report's place",
  placedByHand: "Pin placed by hand",
  accuracy: (distance: string): string => `Accurate to ${distance}`,

  suggestion: (name: string): string => `Suggested category: ${name}`,
  suggestionStates: SUGGESTION_STATES,

  messages: "Messages",
  you: "You",
  writeTo: (name: string): string => `Write to ${name}`,
  send: "Send",

  onPortal: "Show on the public portal",
  publicSees:
    "The public sees the photo, category, status, date and rough place. Never your name or note.",
  duplicateHint: (reference: string): string =>
    `You reported this category here shortly before, as ${reference}. If it is the same problem, you can delete this report.`,
  allowOnPortal: "Allow on the public portal",
  hiddenByStaff: "Not shown: the municipality took it off the portal.",
  hiddenByCitizen: "Not shown: the reporter keeps it private.",
  staffPortalHint: "Switch off if the photo shows a face or a number plate.",

  delete: "Delete",
  deleting: {
    title: "Delete this report?",
    text: `Its photo and messages go too, and so do its ${SCORE_RULES.submitted.points} points. This cannot be undone.`,
    confirm: "Delete report",
  },
};
