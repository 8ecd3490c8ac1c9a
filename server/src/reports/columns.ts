import { sql, type RawBuilder } from "kysely";
import { municipalityRef } from "../municipalities/store";

// Select lists over `reports r`, named as the API names its fields.

export const CATEGORY_REF = sql`(SELECT c.ref FROM categories c WHERE c.id = r.category_id)`;

/** A `ReportSummary`. */
export const SUMMARY_COLUMNS = sql`
  r.id, r.reference::text, r.municipality_id, r.category_id, ${CATEGORY_REF} AS category, r.note,
  r.photo_key, r.lat, r.lng, r.address, r.status, r.is_public,
  iso_instant(r.submitted_at) AS submitted_at`;

/** An `OwnReport`. */
export const OWN_COLUMNS = sql`${SUMMARY_COLUMNS},
  (SELECT count(*) FROM messages WHERE report_id = r.id AND NOT read_by_citizen) AS unread_messages,
  (SELECT count(*) FROM notifications
    WHERE user_id = r.user_id AND report_id = r.id AND kind <> 'message' AND NOT read) AS unread_updates`;

const displayName = (column: string): RawBuilder<unknown> =>
  sql`(SELECT display_name FROM users WHERE id = ${sql.ref(column)})`;

const MUNICIPALITY_THEN = sql`(SELECT name FROM municipalities WHERE id = e.municipality_id)`;

/** The report's rows in one of its event tables, aliased `e`, as a JSON array in order. */
function events(table: string, fields: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', e.id, 'reportId', e.report_id, 'at', iso_instant(e.at), ${fields}
    ) ORDER BY e.seq), '[]')
    FROM ${sql.table(table)} e WHERE e.report_id = r.id
  )`;
}

const STATUS_EVENT_FIELDS = sql`
  'from', e.from_status, 'to', e.to_status, 'note', e.note, 'byUserId', e.by_user_id,
  'byName', ${displayName("e.by_user_id")}, 'municipalityName', ${MUNICIPALITY_THEN}`;

const MESSAGE_FIELDS = sql`
  'authorId', e.author_id, 'authorRole', e.author_role, 'authorName', ${displayName("e.author_id")},
  'municipalityName', ${MUNICIPALITY_THEN}, 'body', e.body, 'readByCitizen', e.read_by_citizen`;

const HANDOVER_FIELDS = sql`
  'from', ${municipalityRef(sql`e.from_municipality_id`)},
  'to', ${municipalityRef(sql`e.to_municipality_id`)},
  'byName', ${displayName("e.by_user_id")}, 'note', e.note`;

/** A `ReportFile`. */
export const FILE_COLUMNS = sql`${OWN_COLUMNS},
  r.user_id, r.photo_width, r.photo_height, r.accuracy_m, r.locality, r.country_code, r.timezone,
  r.device_model, r.captured_at, r.hidden_by_citizen, r.hidden_by_staff, r.awaiting_reply,
  ${displayName("r.user_id")} AS reporter_name,
  ${municipalityRef(sql`r.municipality_id`)} AS municipality,
  ${events("status_events", STATUS_EVENT_FIELDS)} AS status_events,
  ${events("messages", MESSAGE_FIELDS)} AS messages,
  ${events("handovers", HANDOVER_FIELDS)} AS handovers,
  (
    SELECT json_build_object('id', id, 'reportId', report_id, 'name', name, 'reason', reason,
      'state', state, 'createdAt', iso_instant(created_at))
    FROM category_suggestions WHERE report_id = r.id
  ) AS suggestion`;
