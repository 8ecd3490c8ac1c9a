-- Up Migration

CREATE FUNCTION iso_instant(value timestamptz) RETURNS text LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE FUNCTION build_category_ref(id uuid, name text, icon text) RETURNS json LANGUAGE sql IMMUTABLE
RETURN json_build_object('id', id, 'name', name, 'icon', icon);

CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  municipality_id uuid REFERENCES municipalities,
  name text NOT NULL CHECK (char_length(trimmed(name)) BETWEEN 3 AND 40),
  icon text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  -- The API's CategoryRef, stored so that lists do not serialize it for every row.
  ref json NOT NULL GENERATED ALWAYS AS (build_category_ref(id, name, icon)) STORED,
  UNIQUE NULLS NOT DISTINCT (municipality_id, name)
);

INSERT INTO categories (id, name, icon) VALUES
  ('00000000-0000-4000-8000-000000000000', 'Other', 'more-horiz'),
  ('00000000-0000-4000-8000-000000000001', 'Pothole', 'remove-road'),
  ('00000000-0000-4000-8000-000000000002', 'Damaged pavement', 'directions-walk'),
  ('00000000-0000-4000-8000-000000000003', 'Street light', 'lightbulb'),
  ('00000000-0000-4000-8000-000000000004', 'Litter', 'delete'),
  ('00000000-0000-4000-8000-000000000005', 'Dumped waste', 'delete-sweep'),
  ('00000000-0000-4000-8000-000000000006', 'Graffiti', 'format-paint'),
  ('00000000-0000-4000-8000-000000000007', 'Traffic signal', 'traffic'),
  ('00000000-0000-4000-8000-000000000008', 'Road sign', 'signpost'),
  ('00000000-0000-4000-8000-000000000009', 'Drain or flooding', 'water-drop'),
  ('00000000-0000-4000-8000-000000000010', 'Trees and parks', 'park'),
  ('00000000-0000-4000-8000-000000000011', 'Abandoned vehicle', 'car-crash');

-- Stored photos that no report holds. Creating a report takes the row; one without an owner can
-- no longer be taken, and waits for its files to be removed.
CREATE TABLE loose_photos (
  key text PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  uploaded_at timestamptz(3) NOT NULL
);
CREATE INDEX loose_photos_by_owner ON loose_photos (owner_id);

-- A submission outlives its report: it holds the daily slot, and keeps the id from being reused.
CREATE TABLE submissions (
  report_id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX submissions_by_user ON submissions (user_id, at);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reference bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START 100001),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  municipality_id uuid NOT NULL REFERENCES municipalities,
  category_id uuid NOT NULL REFERENCES categories,
  note text CHECK (char_length(trimmed(note)) <= 500),
  photo_key text NOT NULL UNIQUE,
  photo_width integer NOT NULL,
  photo_height integer NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision NOT NULL CHECK (accuracy_m >= 0),
  -- The public point, in thousandths of a degree.
  lat_steps integer NOT NULL,
  lng_steps integer NOT NULL,
  address text NOT NULL,
  locality text NOT NULL,
  country_code text NOT NULL,
  timezone text NOT NULL,
  device_model text NOT NULL,
  captured_at timestamptz(3) NOT NULL,
  submitted_at timestamptz(3) NOT NULL,
  acknowledged_at timestamptz(3),
  closed_at timestamptz(3),
  -- Calendar days in the report's own time zone.
  submitted_on date NOT NULL,
  closed_on date,
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'acknowledged', 'resolved', 'false')),
  hidden_by_citizen boolean NOT NULL DEFAULT false,
  hidden_by_staff boolean NOT NULL DEFAULT false,
  is_public boolean NOT NULL GENERATED ALWAYS AS (NOT (hidden_by_citizen OR hidden_by_staff)) STORED,
  awaiting_reply boolean NOT NULL DEFAULT false
);
CREATE INDEX reports_by_user ON reports (user_id, submitted_at, reference);
-- A user's entries share a few index pages, whereas each of their reports is on a different heap page.
CREATE INDEX reports_by_user_and_id ON reports (user_id, id) INCLUDE (category_id, status);

CREATE TABLE category_suggestions (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  report_id uuid NOT NULL UNIQUE REFERENCES reports ON DELETE CASCADE,
  -- A copy of reports.municipality_id, maintained by the move_suggestion trigger.
  municipality_id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(trimmed(name)) BETWEEN 3 AND 40),
  reason text NOT NULL CHECK (char_length(trimmed(reason)) <= 200),
  state text NOT NULL CHECK (state IN ('pending', 'accepted', 'rejected')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX category_suggestions_by_user ON category_suggestions (user_id);
CREATE INDEX category_suggestions_pending ON category_suggestions (municipality_id) WHERE state = 'pending';

CREATE FUNCTION move_suggestion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE category_suggestions SET municipality_id = NEW.municipality_id WHERE report_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER move_suggestion AFTER UPDATE OF municipality_id ON reports
FOR EACH ROW EXECUTE FUNCTION move_suggestion();
