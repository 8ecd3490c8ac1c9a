-- Up Migration

-- Writers that updated a shared count would wait for each other and deadlock. They append +1 and -1
-- here instead, and a server folds those into the counts. The views add up both, so they are exact
-- at every moment.
CREATE TABLE count_changes (
  municipality_id uuid NOT NULL,
  category_id uuid NOT NULL,
  status text NOT NULL,
  awaiting_reply boolean NOT NULL,
  is_public boolean NOT NULL,
  month date NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  count integer NOT NULL,
  -- Whole numbers far below 2^53, so exact; bigint would be summed as the much slower numeric.
  lat_steps_sum double precision NOT NULL,
  lng_steps_sum double precision NOT NULL
);

CREATE TABLE folded_queue_counts (
  municipality_id uuid,
  category_id uuid,
  status text,
  awaiting_reply boolean,
  count integer NOT NULL,
  PRIMARY KEY (municipality_id, category_id, status, awaiting_reply)
) WITH (fillfactor = 80);

-- Public reports by tile: `x` and `y` are their public steps shifted right by 8. Rows with the nil
-- UUID as `category_id` hold the totals of all categories.
CREATE TABLE folded_tile_counts (
  x integer,
  y integer,
  category_id uuid,
  status text,
  count integer NOT NULL,
  lat_steps_sum double precision NOT NULL,
  lng_steps_sum double precision NOT NULL,
  PRIMARY KEY (category_id, x, y, status)
) WITH (fillfactor = 80);

CREATE TABLE folded_monthly_tile_counts (
  month date,
  LIKE folded_tile_counts,
  PRIMARY KEY (category_id, month, x, y, status)
);

-- Returns one row for the change's category and one for the totals, or none if it is not public.
CREATE FUNCTION get_tile_changes(change count_changes) RETURNS SETOF folded_monthly_tile_counts
LANGUAGE sql IMMUTABLE BEGIN ATOMIC
  SELECT change.month, change.x, change.y, category.id, change.status,
    change.count, change.lat_steps_sum, change.lng_steps_sum
  FROM (VALUES (change.category_id), ('00000000-0000-0000-0000-000000000000')) category (id)
  WHERE change.is_public;
END;

CREATE VIEW queue_counts AS
SELECT * FROM folded_queue_counts UNION ALL
SELECT municipality_id, category_id, status, awaiting_reply, count FROM count_changes;

CREATE VIEW tile_changes AS
SELECT tile.* FROM count_changes, get_tile_changes(count_changes) tile;

CREATE VIEW tile_counts AS
SELECT * FROM folded_tile_counts UNION ALL
SELECT x, y, category_id, status, count, lat_steps_sum, lng_steps_sum FROM tile_changes;

CREATE VIEW monthly_tile_counts AS
SELECT * FROM folded_monthly_tile_counts UNION ALL SELECT * FROM tile_changes;

CREATE FUNCTION count_change(report reports, sign integer) RETURNS SETOF count_changes
LANGUAGE sql IMMUTABLE BEGIN ATOMIC
  SELECT report.municipality_id, report.category_id, report.status, report.awaiting_reply,
    report.is_public, date_trunc('month', report.submitted_on::timestamp)::date,
    report.lng_steps >> 8, report.lat_steps >> 8,
    sign, sign * report.lat_steps::float8, sign * report.lng_steps::float8;
END;

CREATE FUNCTION count_report() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO count_changes
  SELECT * FROM count_change(OLD, -1) WHERE TG_OP <> 'INSERT' UNION ALL
  SELECT * FROM count_change(NEW, 1) WHERE TG_OP <> 'DELETE';
  RETURN NULL;
END $$;

REVOKE EXECUTE ON FUNCTION count_report FROM PUBLIC;

CREATE TRIGGER count_report AFTER INSERT OR DELETE OR UPDATE OF
  municipality_id, category_id, status, awaiting_reply, hidden_by_citizen, hidden_by_staff,
  submitted_on, lat_steps, lng_steps
ON reports FOR EACH ROW EXECUTE FUNCTION count_report();

INSERT INTO count_changes SELECT change.* FROM reports, count_change(reports, 1) change;

-- Gives the number of changes it took: none while another server is folding.
CREATE FUNCTION fold_counts(at_most integer) RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
  changes count_changes[];
  tile_deltas folded_monthly_tile_counts[];
BEGIN
  IF pg_try_advisory_xact_lock('count_changes'::regclass::oid::bigint) THEN
    WITH taken AS (
      DELETE FROM count_changes change
      WHERE ctid = ANY (ARRAY(SELECT ctid FROM count_changes LIMIT at_most)) RETURNING change
    )
    SELECT array_agg(change) INTO changes FROM taken;
  END IF;
  IF changes IS NULL THEN
    RETURN 0;
  END IF;

  MERGE INTO folded_queue_counts kept USING (
    SELECT municipality_id, category_id, status, awaiting_reply, sum(count) AS count
    FROM unnest(changes) GROUP BY 1, 2, 3, 4
  ) added ON (kept.municipality_id, kept.category_id, kept.status, kept.awaiting_reply)
    = (added.municipality_id, added.category_id, added.status, added.awaiting_reply)
  WHEN MATCHED AND kept.count = -added.count THEN DELETE
  WHEN MATCHED THEN UPDATE SET count = kept.count + added.count
  WHEN NOT MATCHED THEN INSERT VALUES (added.*);

  tile_deltas := ARRAY(SELECT tile FROM unnest(changes) change, get_tile_changes(change) tile);

  MERGE INTO folded_tile_counts kept USING (
    SELECT x, y, category_id, status, sum(count) AS count, sum(lat_steps_sum) AS lat, sum(lng_steps_sum) AS lng
    FROM unnest(tile_deltas) GROUP BY 1, 2, 3, 4
  ) added ON (kept.x, kept.y, kept.category_id, kept.status) = (added.x, added.y, added.category_id, added.status)
  WHEN MATCHED AND (kept.count, lat_steps_sum, lng_steps_sum) = (-added.count, -lat, -lng) THEN DELETE
  WHEN MATCHED THEN UPDATE
    SET count = kept.count + added.count, lat_steps_sum = lat_steps_sum + lat, lng_steps_sum = lng_steps_sum + lng
  WHEN NOT MATCHED THEN INSERT VALUES (added.*);

  MERGE INTO folded_monthly_tile_counts kept USING (
    SELECT month, x, y, category_id, status, sum(count) AS count, sum(lat_steps_sum) AS lat, sum(lng_steps_sum) AS lng
    FROM unnest(tile_deltas) GROUP BY 1, 2, 3, 4, 5
  ) added ON (kept.month, kept.x, kept.y, kept.category_id, kept.status)
    = (added.month, added.x, added.y, added.category_id, added.status)
  WHEN MATCHED AND (kept.count, lat_steps_sum, lng_steps_sum) = (-added.count, -lat, -lng) THEN DELETE
  WHEN MATCHED THEN UPDATE
    SET count = kept.count + added.count, lat_steps_sum = lat_steps_sum + lat, lng_steps_sum = lng_steps_sum + lng
  WHEN NOT MATCHED THEN INSERT VALUES (added.*);

  RETURN cardinality(changes);
END $$;
