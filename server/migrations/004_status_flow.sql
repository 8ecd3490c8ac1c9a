-- Up Migration

-- Case systems write to these tables too, so the triggers below guard the flow for every writer.
-- Each trigger takes `seq` and `at` after locking the report, which puts its rows in true order.
CREATE SEQUENCE event_order;

CREATE TABLE status_moves (
  from_status text,
  to_status text,
  closes boolean NOT NULL,
  PRIMARY KEY (from_status, to_status)
);
INSERT INTO status_moves VALUES
  ('queued', 'submitted', false),
  ('submitted', 'acknowledged', false),
  ('submitted', 'false', true),
  ('acknowledged', 'resolved', true),
  ('acknowledged', 'false', true);

CREATE TABLE status_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint NOT NULL,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  from_status text NOT NULL,
  to_status text NOT NULL,
  by_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The municipality that held the report at the time.
  municipality_id uuid NOT NULL,
  note text CHECK (char_length(note) <= 500),
  at timestamptz(3) NOT NULL
);
CREATE INDEX status_events_by_report ON status_events (report_id);
CREATE INDEX status_events_by_user ON status_events (by_user_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint NOT NULL,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  author_role text NOT NULL CHECK (author_role IN ('citizen', 'staff')),
  municipality_id uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
  read_by_citizen boolean NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX messages_by_report ON messages (report_id);
CREATE INDEX messages_unread ON messages (report_id) WHERE NOT read_by_citizen;
CREATE INDEX messages_by_author ON messages (author_id, at);

CREATE TABLE handovers (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('event_order'),
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  from_municipality_id uuid NOT NULL REFERENCES municipalities,
  to_municipality_id uuid NOT NULL REFERENCES municipalities,
  by_user_id uuid REFERENCES users ON DELETE SET NULL,
  note text NOT NULL CHECK (char_length(trimmed(note)) BETWEEN 5 AND 500),
  at timestamptz(3) NOT NULL
);
CREATE INDEX handovers_by_report ON handovers (report_id);
CREATE INDEX handovers_by_user ON handovers (by_user_id);

-- What the game engine has yet to turn into points and a notification.
CREATE TABLE unsettled_events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seq bigint NOT NULL,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  kind text NOT NULL,
  municipality_id uuid NOT NULL,
  status text,
  message_id uuid,
  at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, seq)
);

CREATE TABLE score_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint NOT NULL DEFAULT nextval('event_order'),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: the ledger keeps the rows of a deleted report.
  report_id uuid NOT NULL,
  points integer NOT NULL,
  reason text NOT NULL CHECK (reason IN ('submitted', 'acknowledged', 'resolved', 'false', 'deleted')),
  at timestamptz(3) NOT NULL,
  UNIQUE (report_id, reason)
);
CREATE INDEX score_events_by_user ON score_events (user_id, seq) INCLUDE (id, report_id, at, points, reason);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint NOT NULL DEFAULT nextval('event_order'),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('status', 'handover', 'message')),
  municipality_id uuid NOT NULL,
  status text,
  message_id uuid,
  -- A message's notification is read when the message is.
  read boolean NOT NULL DEFAULT false,
  at timestamptz(3) NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, seq)
INCLUDE (id, report_id, municipality_id, at, message_id, kind, status, read);
CREATE INDEX notifications_by_report ON notifications (report_id);
CREATE INDEX notifications_unread ON notifications (user_id, report_id) WHERE kind <> 'message' AND NOT read;

CREATE FUNCTION require_staff(staff_id uuid, report reports) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = staff_id AND municipality_id = report.municipality_id AND NOT blocked;
  IF NOT FOUND THEN
    RAISE insufficient_privilege USING MESSAGE = 'That user is not staff of the report''s municipality.';
  ELSIF staff_id = report.user_id THEN
    RAISE insufficient_privilege USING MESSAGE = 'Nobody acts as staff on their own report.';
  END IF;
END $$;

-- A phone may know a zone that this server's tables lack, and that must not keep a report open.
CREATE FUNCTION day_of(instant timestamptz, report reports) RETURNS date LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (instant AT TIME ZONE report.timezone)::date;
EXCEPTION WHEN invalid_parameter_value THEN
  RETURN greatest((instant AT TIME ZONE 'UTC')::date, report.submitted_on);
END $$;

-- Runs with the writer's own rights, so a report hidden by row-level security is simply missing.
CREATE FUNCTION require_visible_report() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM public.reports WHERE id = NEW.report_id;
  IF NOT FOUND THEN
    RAISE foreign_key_violation USING MESSAGE = 'There is no such report.';
  END IF;
  RETURN NEW;
END $$;

-- The report may be deleted between require_visible_report and this lock.
CREATE FUNCTION lock_report(report_id uuid) RETURNS reports LANGUAGE plpgsql AS $$
DECLARE
  report reports;
BEGIN
  SELECT * INTO report FROM reports WHERE id = report_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RAISE foreign_key_violation USING MESSAGE = 'There is no such report.';
  END IF;
  RETURN report;
END $$;

CREATE FUNCTION apply_status_event() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  report reports;
  move status_moves;
BEGIN
  report := lock_report(NEW.report_id);
  NEW.seq := nextval('event_order');
  NEW.at := coalesce(NEW.at, clock_timestamp());
  NEW.municipality_id := report.municipality_id;
  NEW.note := nullif(trimmed(NEW.note), '');

  IF NEW.to_status = 'submitted' AND NOT EXISTS (SELECT FROM status_events WHERE report_id = report.id) THEN
    NEW.from_status := 'queued';
  ELSE
    NEW.from_status := report.status;
    PERFORM require_staff(NEW.by_user_id, report);
    SELECT * INTO move FROM status_moves WHERE from_status = report.status AND to_status = NEW.to_status;
    IF NOT FOUND THEN
      RAISE check_violation USING MESSAGE = format('A report cannot move from %s to %s.', report.status, NEW.to_status);
    ELSIF move.closes AND coalesce(char_length(NEW.note), 0) < 5 THEN
      RAISE check_violation USING MESSAGE = 'Closing a report takes a note of 5 to 500 characters.';
    END IF;
    UPDATE reports SET
      status = NEW.to_status,
      acknowledged_at = CASE WHEN move.closes THEN acknowledged_at ELSE NEW.at END,
      closed_at = CASE WHEN move.closes THEN NEW.at END,
      closed_on = CASE WHEN move.closes THEN day_of(NEW.at, report) END
    WHERE id = report.id;
  END IF;

  INSERT INTO unsettled_events (user_id, seq, report_id, kind, municipality_id, status, at)
  SELECT report.user_id, NEW.seq, report.id, 'status', report.municipality_id, NEW.to_status, NEW.at
  WHERE report.user_id IS NOT NULL;
  RETURN NEW;
END $$;

-- Triggers fire in the order of their names.
CREATE TRIGGER a_require_visible_report BEFORE INSERT ON status_events
FOR EACH ROW EXECUTE FUNCTION require_visible_report();
CREATE TRIGGER b_apply_status_event BEFORE INSERT ON status_events
FOR EACH ROW EXECUTE FUNCTION apply_status_event();

CREATE FUNCTION record_submission() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO status_events (report_id, to_status, by_user_id, at)
  VALUES (NEW.id, NEW.status, NEW.user_id, NEW.submitted_at);
  RETURN NULL;
END $$;

CREATE TRIGGER record_submission AFTER INSERT ON reports
FOR EACH ROW EXECUTE FUNCTION record_submission();

CREATE FUNCTION refuse_status_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = 'A status changes only by a new row in status_events.';
END $$;

CREATE TRIGGER refuse_status_update BEFORE UPDATE OF status ON reports
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_status_update();

CREATE FUNCTION check_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  report reports;
BEGIN
  report := lock_report(NEW.report_id);
  IF NEW.author_role = 'staff' THEN
    PERFORM require_staff(NEW.author_id, report);
  ELSIF (NEW.author_id = report.user_id) IS NOT TRUE THEN
    RAISE insufficient_privilege USING MESSAGE = 'Only the reporter writes as the citizen.';
  END IF;
  NEW.seq := nextval('event_order');
  NEW.at := coalesce(NEW.at, clock_timestamp());
  NEW.municipality_id := report.municipality_id;
  NEW.body := trimmed(NEW.body);
  NEW.read_by_citizen := NEW.author_role = 'citizen';
  RETURN NEW;
END $$;

-- Apart from the check, so that a repeat skipped by ON CONFLICT has no effect.
CREATE FUNCTION announce_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE reports SET awaiting_reply = NOT awaiting_reply
  WHERE id = NEW.report_id AND awaiting_reply <> (NEW.author_role = 'citizen');

  INSERT INTO unsettled_events (user_id, seq, report_id, kind, municipality_id, message_id, at)
  SELECT user_id, NEW.seq, id, 'message', municipality_id, NEW.id, NEW.at
  FROM reports WHERE id = NEW.report_id AND user_id IS NOT NULL AND NEW.author_role = 'staff';
  RETURN NULL;
END $$;

CREATE TRIGGER a_require_visible_report BEFORE INSERT ON messages
FOR EACH ROW EXECUTE FUNCTION require_visible_report();
CREATE TRIGGER b_check_message BEFORE INSERT ON messages
FOR EACH ROW EXECUTE FUNCTION check_message();
CREATE TRIGGER announce_message AFTER INSERT ON messages
FOR EACH ROW EXECUTE FUNCTION announce_message();

CREATE FUNCTION announce_handover() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unsettled_events (user_id, seq, report_id, kind, municipality_id, at)
  SELECT user_id, NEW.seq, id, 'handover', NEW.to_municipality_id, NEW.at
  FROM reports WHERE id = NEW.report_id AND user_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER announce_handover AFTER INSERT ON handovers
FOR EACH ROW EXECUTE FUNCTION announce_handover();

-- With EXECUTE, any role could attach a SECURITY DEFINER function to its own temporary table.
REVOKE EXECUTE ON FUNCTION apply_status_event, check_message, announce_message FROM PUBLIC;
