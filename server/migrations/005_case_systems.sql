-- Up Migration

-- The tables' owner, which the server connects as, is not subject to these policies.
CREATE TABLE case_system_roles (
  role_name name PRIMARY KEY,
  municipality_id uuid NOT NULL REFERENCES municipalities
);

CREATE VIEW my_municipality WITH (security_barrier) AS
SELECT municipality_id AS id
FROM case_system_roles JOIN pg_roles ON rolname = role_name
WHERE pg_has_role(pg_roles.oid, 'USAGE');

ALTER TABLE reports ENABLE ROW LEVEL SECURITY;
CREATE POLICY reads_own ON reports FOR SELECT
USING (municipality_id = ANY (ARRAY(SELECT id FROM my_municipality)));

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
CREATE POLICY reads_own_staff ON users FOR SELECT
USING (municipality_id = ANY (ARRAY(SELECT id FROM my_municipality)));

ALTER TABLE categories ENABLE ROW LEVEL SECURITY;
CREATE POLICY reads_global_and_own ON categories FOR SELECT
USING (municipality_id IS NULL OR municipality_id IN (SELECT id FROM my_municipality));

ALTER TABLE status_events ENABLE ROW LEVEL SECURITY;
CREATE POLICY follows_report ON status_events
USING (EXISTS (SELECT FROM reports WHERE reports.id = report_id));

ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
CREATE POLICY follows_report ON messages
USING (EXISTS (SELECT FROM reports WHERE reports.id = report_id));
CREATE POLICY writes_as_staff ON messages AS RESTRICTIVE FOR INSERT
WITH CHECK (author_role = 'staff');
