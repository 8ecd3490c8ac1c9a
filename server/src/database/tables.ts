import type {
  Category,
  Notice,
  Role,
  ScoreReason,
  ShownStatus,
  Status,
  Suggestion,
} from "@townmend/core";
import type { Generated } from "kysely";

// Instants are ISO 8601 strings in UTC, days are YYYY-MM-DD, and geometry is read only through SQL.

export interface MunicipalityRow {
  id: string;
  countryCode: string;
  code: string;
  name: string;
  areaM2: number;
  active: boolean;
}

export interface Account {
  id: string;
  /** The e-mail address. */
  authSubject: string;
  displayName: string;
  role: Role;
  municipalityId: string | null;
  score: number;
  pushToken: string | null;
  notificationsOn: boolean;
  blocked: boolean;
  createdAt: string;
}

export interface SignInCodeRow {
  id: string;
  emailHash: string;
  clientHash: string;
  codeHash: string;
  triesLeft: number;
  createdAt: string;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  lastUsedAt: string;
}

export interface LoosePhotoRow {
  key: string;
  ownerId: string | null;
  width: number;
  height: number;
  uploadedAt: string;
}

export interface SubmissionRow {
  reportId: string;
  userId: string | null;
  at: string;
}

export interface NewReportRow {
  id: string;
  userId: string | null;
  municipalityId: string;
  categoryId: string;
  note: string | null;
  photoKey: string;
  photoWidth: number;
  photoHeight: number;
  lat: number;
  lng: number;
  accuracyM: number;
  latSteps: number;
  lngSteps: number;
  address: string;
  locality: string;
  countryCode: string;
  timezone: string;
  deviceModel: string;
  capturedAt: string;
  submittedAt: string;
  submittedOn: string;
  hiddenByCitizen: boolean;
}

export interface ReportRow extends NewReportRow {
  reference: number;
  status: Status;
  acknowledgedAt: string | null;
  closedAt: string | null;
  closedOn: string | null;
  hiddenByStaff: boolean;
  readonly isPublic: boolean;
  awaitingReply: boolean;
}

export interface SuggestionRow extends Suggestion {
  userId: string | null;
}

/** `seq` orders everything that happens to reports, whatever the clocks say. */
interface ReportEvent {
  id: string;
  seq: number;
  reportId: string;
  at: string;
}

export interface StatusEventRow extends ReportEvent {
  fromStatus: ShownStatus;
  toStatus: Status;
  byUserId: string | null;
  municipalityId: string;
  note: string | null;
}
export type NewStatusEventRow = Omit<
  StatusEventRow,
  "id" | "seq" | "fromStatus" | "municipalityId"
>;

export interface MessageRow extends ReportEvent {
  authorId: string | null;
  authorRole: Role;
  municipalityId: string;
  body: string;
  readByCitizen: boolean;
}
export type NewMessageRow = Omit<MessageRow, "seq" | "municipalityId" | "readByCitizen">;

export interface HandoverRow extends ReportEvent {
  fromMunicipalityId: string;
  toMunicipalityId: string;
  byUserId: string | null;
  note: string;
}
export type NewHandoverRow = Omit<HandoverRow, "seq">;

export interface ScoreEventRow extends ReportEvent {
  userId: string;
  points: number;
  reason: ScoreReason;
}
export type NewScoreEventRow = Omit<ScoreEventRow, "id" | "seq">;

export interface NotificationRow extends ReportEvent {
  userId: string;
  kind: Notice["kind"];
  municipalityId: string;
  status: Status | null;
  messageId: string | null;
  read: boolean;
}
export type UnsettledEventRow = Omit<NotificationRow, "id" | "read">;
export type NewNotificationRow = Omit<UnsettledEventRow, "seq">;

/** A table whose columns outside `Given` are filled in by the database. */
type Filled<Row, Given> = Given & {
  [Column in Exclude<keyof Row, keyof Given>]: Generated<Row[Column]>;
};

export interface Tables {
  municipalities: MunicipalityRow;
  users: Account;
  signInCodes: SignInCodeRow;
  sessions: SessionRow;
  categories: Category;
  categorySuggestions: SuggestionRow & { municipalityId: string };
  loosePhotos: LoosePhotoRow;
  submissions: SubmissionRow;
  reports: Filled<ReportRow, NewReportRow>;
  statusEvents: Filled<StatusEventRow, NewStatusEventRow>;
  messages: Filled<MessageRow, NewMessageRow>;
  handovers: Filled<HandoverRow, NewHandoverRow>;
  unsettledEvents: UnsettledEventRow;
  scoreEvents: Filled<ScoreEventRow, NewScoreEventRow>;
  notifications: Filled<NotificationRow, NewNotificationRow>;
  caseSystemRoles: { roleName: string; municipalityId: string };
}
