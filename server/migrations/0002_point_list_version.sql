INSERT INTO point_list_version DEFAULT VALUES;--> statement-breakpoint
CREATE FUNCTION replace_point_list_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE point_list_version SET version = gen_random_uuid();
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER replace_point_list_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON pickup_points
FOR EACH STATEMENT EXECUTE FUNCTION replace_point_list_version();
