-- Up Migration
CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE municipalities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  country_code text NOT NULL CHECK (country_code ~ '^[A-Z]{2}$'),
  code text COLLATE "C" NOT NULL,
  name text NOT NULL,
  boundary geometry(MultiPolygon, 4326) NOT NULL,
  area_m2 double precision NOT NULL GENERATED ALWAYS AS (round(ST_Area(boundary::geography))) STORED,
  active boolean NOT NULL,
  UNIQUE (country_code, code)
);
CREATE INDEX municipalities_by_boundary ON municipalities USING gist (boundary) WHERE active;

CREATE TABLE addresses (
  point geometry(Point, 4326) NOT NULL,
  label text NOT NULL,
  city text
);
CREATE INDEX addresses_by_point ON addresses USING gist (point);

CREATE TABLE streets (
  name text NOT NULL,
  line geometry(MultiLineString, 4326) NOT NULL
);
CREATE INDEX streets_by_line ON streets USING gist (line);
