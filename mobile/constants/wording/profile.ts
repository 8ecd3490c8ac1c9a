import { counted } from "./common";

export const PROFILE = {
  staffOf: (municipality: string): string => `Staff of ${municipality}`,
  displayName: "Display name",
  displayNameHint: {
    citizen: "The municipality's staff see this name. The public never does.",
    staff: "Colleagues see this name. Citizens see the municipality's name instead.",
  },
  notifications: "Notifications",
  notificationsHint: {
    possible: "Status changes and messages",
    denied: "Blocked in this device's settings. Badges still show what is new.",
    unsupported: "On this device, badges show what is new.",
  },
  signOut: "Sign out",
  signingOut: (unsent: number): { title: string; text: string; confirm: string } => ({
    title: `${counted(unsent, "report")} not sent yet`,
    text: "Unsent reports stay on this device, and go nowhere until you sign in here again.",
    confirm: "Sign out anyway",
  }),
  deleteAccount: "Delete account",
  deletingAccount: {
    title: "Delete your account?",
    text: "Your e-mail address, name, score and unsent reports are erased. Reports and messages you sent stay with the municipality, without an author. This cannot be undone.",
    confirm: "Delete my account",
  },
};
