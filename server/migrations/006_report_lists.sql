-- Up Migration

-- The staff queue. The included columns let the dashboard read the index alone.
CREATE INDEX reports_by_status ON reports (municipality_id, status, submitted_at, reference);
CREATE INDEX reports_by_category ON reports (municipality_id, category_id, status, submitted_at, reference)
INCLUDE (submitted_on, closed_on, acknowledged_at, closed_at);
CREATE INDEX reports_awaiting_reply ON reports (municipality_id, status, submitted_at, reference)
WHERE awaiting_reply;

-- ICU changes case as JavaScript does, whatever the database's locale. Upper case, because the
-- lower case of a Greek sigma depends on where the word ends.
CREATE FUNCTION caseless(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN upper(value COLLATE "und-x-icu");

CREATE FUNCTION search_text(address text, note text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN caseless(address || E'\n' || coalesce(note, ''));

-- The first `trigram_count` trigrams of `value`, each prefixed with part of `municipality_id`.
-- Unlike pg_trgm, a prefix query on them supports terms of one or two characters, as in CJK text.
CREATE FUNCTION build_trigrams(municipality_id uuid, value text, trigram_count integer) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  prefix text := left(municipality_id::text, 4);
BEGIN
  RETURN ARRAY(SELECT prefix || substr(value, generate_series(1, trigram_count), 3));
END $$;

CREATE FUNCTION build_search_keys(municipality_id uuid, value text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(build_trigrams(municipality_id, value, length(value)));

-- Matches the keys of every text that contains `search_term`. False positives are possible.
CREATE FUNCTION build_search_query(municipality_id uuid, search_term text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN (
  SELECT string_agg(
    format($$'%s'%s$$, regexp_replace(trigram, $$['\\]$$, '\&\&', 'g'), CASE WHEN length(search_term) < 3 THEN ':*' END),
    ' & '
  )::tsquery
  FROM unnest(build_trigrams(municipality_id, search_term, greatest(1, length(search_term) - 2))) trigram
);

-- Every search reads through the list of entries not yet merged, so that list is kept short.
CREATE INDEX reports_by_text ON reports USING gin (build_search_keys(municipality_id, search_text(address, note)))
WITH (gin_pending_list_limit = 256);

-- The portal. A tile is 2^8 public steps wide, and a box is read one column of tiles at a time.
CREATE INDEX reports_by_place ON reports ((lng_steps >> 8), lat_steps, lng_steps)
INCLUDE (submitted_on, submitted_at, id, category_id, is_public, status);
CREATE INDEX reports_by_date ON reports (submitted_on, submitted_at, id)
INCLUDE (lat_steps, lng_steps, category_id, status) WHERE is_public;
CREATE INDEX reports_by_tile_column ON reports ((lng_steps >> 8), submitted_on, submitted_at, id)
INCLUDE (lat_steps, lng_steps, category_id, status) WHERE is_public;

-- An index answers alone only for pages that were vacuumed since they last changed.
ALTER TABLE reports SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
