-- Up Migration

-- Strips what JavaScript's trim() strips, so that app, server and database count alike.
CREATE FUNCTION trimmed(value text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(value, U&'\0009\000A\000B\000C\000D\0020\00A0\1680\2000\2001\2002\2003\2004\2005'
  '\2006\2007\2008\2009\200A\2028\2029\202F\205F\3000\FEFF');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL UNIQUE,
  display_name text NOT NULL CHECK (char_length(trimmed(display_name)) BETWEEN 2 AND 30),
  role text NOT NULL DEFAULT 'citizen' CHECK (role IN ('citizen', 'staff')),
  municipality_id uuid REFERENCES municipalities,
  score integer NOT NULL DEFAULT 0 CHECK (score >= 0),
  push_token text UNIQUE,
  notifications_on boolean NOT NULL DEFAULT true,
  blocked boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT staff_have_a_municipality CHECK ((role = 'staff') = (municipality_id IS NOT NULL))
);
CREATE INDEX users_by_municipality ON users (municipality_id) WHERE municipality_id IS NOT NULL;

-- A row outlives its code, because the hourly limits count the rows.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email_hash text NOT NULL,
  client_hash text NOT NULL,
  code_hash text NOT NULL,
  tries_left integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email_hash);
CREATE INDEX sign_in_codes_by_client ON sign_in_codes (client_hash);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_last_use ON sessions (last_used_at);
