/** The statuses of a report that has reached the server. */
export const STATUSES = ["submitted", "acknowledged", "resolved", "false"] as const;
export type Status = (typeof STATUSES)[number];

/** `queued` exists on the phone alone, and as the start of a report's first status event. */
export type ShownStatus = Status | "queued";

export const STAFF_MOVES = ["acknowledged", "resolved", "false"] as const;
export type StaffMove = (typeof STAFF_MOVES)[number];

export const MOVES = {
  queued: ["submitted"],
  submitted: ["acknowledged", "false"],
  acknowledged: ["resolved", "false"],
  resolved: [],
  false: [],
} as const satisfies Record<ShownStatus, readonly Status[]>;

export function canMove(from: ShownStatus, to: ShownStatus): boolean {
  const allowed: readonly ShownStatus[] = MOVES[from];
  return allowed.includes(to);
}

export function isOpen(status: Status): boolean {
  return MOVES[status].length > 0;
}

export const OPEN_STATUSES: readonly Status[] = STATUSES.filter(isOpen);

/** Closing a report, either way, owes the citizen an explanation. */
export function needsNote(to: Status): boolean {
  return !isOpen(to);
}

export function canDelete(status: Status): boolean {
  return status === "submitted";
}

/** The moves of a bulk action: resolving a new report passes through `acknowledged` first. */
export function bulkSteps(from: Status, to: StaffMove): StaffMove[] {
  return from === "submitted" && to === "resolved" ? ["acknowledged", "resolved"] : [to];
}
