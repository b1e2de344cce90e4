CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- Removes case and accents, and turns hyphens, # signs and white space into spaces.
-- unaccent is only STABLE, because its dictionary can be edited. Generated columns need an IMMUTABLE function.
CREATE FUNCTION fold_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN regexp_replace(lower(unaccent('unaccent'::regdictionary, normalize(input, NFC))), '[\s#-]', ' ', 'g');
