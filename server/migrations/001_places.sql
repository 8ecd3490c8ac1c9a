-- Up Migration
CREATE EXTENSION IF NOT EXISTS postgis;

-- West, south, east, north. An area on both sides of longitude 180 has west > east.
CREATE FUNCTION bbox_of(area geometry) RETURNS double precision[] LANGUAGE sql IMMUTABLE STRICT
RETURN CASE
  WHEN ST_XMax(area) - ST_XMin(area) <= 180
  THEN ARRAY[ST_XMin(area), ST_YMin(area), ST_XMax(area), ST_YMax(area)]
  ELSE ARRAY[
    ST_XMin(ST_ShiftLongitude(area)), ST_YMin(area), ST_XMax(ST_ShiftLongitude(area)) - 360, ST_YMax(area)
  ]
END;

-- json_build_object is only STABLE in general, but its output for uuid and text never varies.
CREATE FUNCTION build_municipality_ref(id uuid, name text) RETURNS json LANGUAGE sql IMMUTABLE
RETURN json_build_object('id', id, 'name', name);

CREATE TABLE municipalities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  country_code text COLLATE "C" NOT NULL CHECK (country_code ~ '^[A-Z]{2}$'),
  code text COLLATE "C" NOT NULL,
  -- Sorts and changes case in every script, whatever locale the database was made with.
  name text COLLATE "und-x-icu" NOT NULL,
  boundary geometry(MultiPolygon, 4326) NOT NULL,
  area_m2 double precision NOT NULL GENERATED ALWAYS AS (round(ST_Area(boundary::geography))) STORED,
  centre geometry(Point, 4326) NOT NULL GENERATED ALWAYS AS (ST_PointOnSurface(boundary)) STORED,
  bbox double precision[] NOT NULL GENERATED ALWAYS AS (bbox_of(boundary)) STORED,
  active boolean NOT NULL,
  -- The API's MunicipalityRef, stored so that lists do not serialize it for every row.
  ref json NOT NULL GENERATED ALWAYS AS (build_municipality_ref(id, name)) STORED,
  UNIQUE (country_code, code)
);
-- Coordinates barely compress, and unpacking them would cost more than reading them.
ALTER TABLE municipalities ALTER boundary SET STORAGE EXTERNAL;
CREATE INDEX municipalities_by_boundary ON municipalities USING gist (boundary);

-- Where each active municipality takes reports: its boundary without the smaller active ones in it.
-- The pieces are small, so that a look-up costs the same however detailed the boundary is.
CREATE TABLE territories (
  municipality_id uuid NOT NULL REFERENCES municipalities ON DELETE CASCADE,
  piece geometry(Geometry, 4326) NOT NULL
);
CREATE INDEX territories_by_municipality ON territories (municipality_id);
CREATE INDEX territories_by_piece ON territories USING gist (piece);
CREATE INDEX territories_by_distance ON territories USING gist ((piece::geography));

CREATE FUNCTION redraw_territories() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  affected uuid[];
BEGIN
  -- One at a time, so that each sees the boundaries that the one before it left.
  PERFORM pg_advisory_xact_lock('territories'::regclass::oid::bigint);

  affected := ARRAY(
    SELECT DISTINCT m.id FROM new_rows n
    JOIN municipalities m ON m.boundary && n.boundary AND m.area_m2 >= n.area_m2
  );
  IF TG_OP = 'UPDATE' THEN
    affected := affected || ARRAY(
      SELECT DISTINCT m.id FROM old_rows o
      JOIN municipalities m ON m.boundary && o.boundary AND m.area_m2 >= o.area_m2
    );
  END IF;

  DELETE FROM territories WHERE municipality_id IN (SELECT unnest(affected));
  -- Edges are straight in degrees. Kept this short, they are within centimetres of that on the globe.
  INSERT INTO territories (municipality_id, piece)
  SELECT m.id, ST_Segmentize(piece, 0.02)
  FROM municipalities m,
    LATERAL (
      SELECT ST_Union(smaller.boundary) AS area FROM municipalities smaller
      WHERE smaller.active AND smaller.boundary && m.boundary
        AND (smaller.area_m2, smaller.country_code, smaller.code) < (m.area_m2, m.country_code, m.code)
    ) taken,
    ST_Subdivide(coalesce(ST_Difference(m.boundary, taken.area), m.boundary), 100) piece
  WHERE m.active AND m.id IN (SELECT unnest(affected));
  RETURN NULL;
END $$;

CREATE TRIGGER redraw_after_insert AFTER INSERT ON municipalities
REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION redraw_territories();
CREATE TRIGGER redraw_after_update AFTER UPDATE ON municipalities
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION redraw_territories();

-- One for each import of addresses or streets. No foreign keys: checking them would slow every row.
CREATE TABLE imports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  file_name text
);

CREATE TABLE addresses (
  point geometry(Point, 4326) NOT NULL,
  label text NOT NULL,
  city text,
  import_id integer
);
CREATE INDEX addresses_by_distance ON addresses USING gist ((point::geography));
CREATE INDEX addresses_by_import ON addresses (import_id);

CREATE TABLE streets (
  name text NOT NULL,
  line geometry(MultiLineString, 4326) NOT NULL,
  import_id integer
);
CREATE INDEX streets_by_line ON streets USING gist (line);
CREATE INDEX streets_by_distance ON streets USING gist ((line::geography));
CREATE INDEX streets_by_import ON streets (import_id);

-- The nearest address within its radius, else the nearest street within its own. A report must not
-- fail or wait for want of an address, and only a function can fail without ending the transaction.
CREATE FUNCTION address_near(here geography, address_m double precision, street_m double precision)
RETURNS json LANGUAGE plpgsql STABLE SET lock_timeout = '200ms' AS $$
BEGIN
  RETURN coalesce(
    (
      SELECT json_build_object('label', label, 'city', city) FROM addresses
      WHERE ST_DWithin(point::geography, here, address_m, false)
      ORDER BY point::geography <-> here LIMIT 1
    ),
    (
      SELECT json_build_object('label', name, 'city', NULL) FROM streets
      WHERE ST_DWithin(line::geography, here, street_m, false)
      ORDER BY line::geography <-> here LIMIT 1
    )
  );
EXCEPTION WHEN OTHERS THEN
  RAISE WARNING 'The address look-up failed: %', SQLERRM;
  RETURN NULL;
END $$;
