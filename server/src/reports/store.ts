import type {
  Message,
  OwnReport,
  Report,
  Sighting,
  Status,
  StatusCounts,
  StatusEvent,
} from "@townmend/core";
import { sql } from "kysely";
import type { Database } from "../database/connect";
import type { NewReportRow, ReportRow, SubmissionRow } from "../database/tables";
import type { ReportKey, Slice } from "../paging";
import { FILE_COLUMNS, OWN_COLUMNS } from "./columns";
import { sumByStatus } from "./counts";

/** With the name of the municipality that held the report at the time. */
type Attributed<Event> = Event & { municipalityName: string };

/** Everything about a report, with the names of the people involved. */
export interface ReportFile extends Report {
  statusEvents: Attributed<StatusEvent>[];
  messages: Attributed<Message>[];
}

export type ReportUpdate = Partial<
  Pick<
    ReportRow,
    "municipalityId" | "categoryId" | "hiddenByCitizen" | "hiddenByStaff" | "awaitingReply"
  >
>;

export interface RecentSubmission {
  at: string;
  /** Null if the report was deleted. */
  sighting: Sighting | null;
}

export interface ReportStore {
  findSubmission(reportId: string): Promise<SubmissionRow | undefined>;
  submissionsSince(userId: string, instant: string): Promise<RecentSubmission[]>;
  /** Also records the submission and the first status event. */
  add(report: NewReportRow): Promise<void>;
  lock(id: string): Promise<ReportRow | undefined>;
  update(id: string, changes: ReportUpdate): Promise<void>;
  /** With its events, thread, suggestion and notifications. */
  remove(id: string): Promise<void>;
  file(id: string): Promise<ReportFile | undefined>;
  /** Newest first. */
  listOwn(
    userId: string,
    statuses: readonly Status[],
    slice: Slice<ReportKey>,
  ): Promise<OwnReport[]>;
  countOwn(userId: string): Promise<StatusCounts>;
  /** Tidies the kept counts, which makes them quicker to read and changes no result. */
  foldCounts(): Promise<void>;
}

const CHANGES_PER_FOLD = 20_000;

export function sqlReportStore(db: Database): ReportStore {
  return {
    findSubmission: (reportId) =>
      db.selectFrom("submissions").selectAll().where("reportId", "=", reportId).executeTakeFirst(),

    async submissionsSince(userId, instant) {
      const { rows } = await sql<RecentSubmission>`
        SELECT at, (
          SELECT json_build_object('categoryId', category_id, 'lat', lat, 'lng', lng, 'submittedAt', at)
          FROM reports WHERE id = report_id
        ) AS sighting
        FROM submissions WHERE user_id = ${userId} AND at >= ${instant}
      `.execute(db);
      return rows;
    },

    async add(report) {
      const submission = { reportId: report.id, userId: report.userId, at: report.submittedAt };
      await db
        .with("submission", (query) => query.insertInto("submissions").values(submission))
        .insertInto("reports")
        .values(report)
        .execute();
    },

    lock: (id) =>
      db.selectFrom("reports").selectAll().where("id", "=", id).forNoKeyUpdate().executeTakeFirst(),

    async update(id, changes) {
      await db.updateTable("reports").set(changes).where("id", "=", id).execute();
    },

    async remove(id) {
      await db.deleteFrom("reports").where("id", "=", id).execute();
    },

    async file(id) {
      const { rows } =
        await sql<ReportFile>`SELECT ${FILE_COLUMNS} FROM reports r WHERE r.id = ${id}`.execute(db);
      return rows[0];
    },

    async listOwn(userId, statuses, { after, limit }) {
      const { rows } = await sql<OwnReport>`
        SELECT ${OWN_COLUMNS} FROM (
          SELECT * FROM reports WHERE user_id = ${userId} AND status = ANY (${statuses})
            ${after ? sql`AND (submitted_at, reference) < (${sql.join(after)})` : sql``}
          ORDER BY submitted_at DESC, reference DESC LIMIT ${limit}
        ) r
        ORDER BY r.submitted_at DESC, r.reference DESC
      `.execute(db);
      return rows;
    },

    async countOwn(userId) {
      const { rows } = await sql<{ status: Status; count: number }>`
        SELECT status, count(*) FROM reports WHERE user_id = ${userId} GROUP BY status
      `.execute(db);
      return sumByStatus(rows);
    },

    async foldCounts() {
      const fold = db.selectNoFrom(sql<number>`fold_counts(${CHANGES_PER_FOLD})`.as("taken"));
      let taken;
      do ({ taken } = await fold.executeTakeFirstOrThrow());
      while (taken === CHANGES_PER_FOLD);
    },
  };
}
