-- Subtracts the old row from the counts and adds the new one. OLD is null on INSERT, and NEW on DELETE.
CREATE FUNCTION count_shipment_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO shipment_status_counts (status, point_id, shipment_count)
  SELECT status, CASE WHEN status = 'ready' THEN point_id END, delta
  FROM (VALUES (OLD.status, OLD.point_id, -1), (NEW.status, NEW.point_id, 1)) AS change (status, point_id, delta)
  WHERE status IS NOT NULL;

  IF (OLD.ready_at, OLD.delivered_at) IS DISTINCT FROM (NEW.ready_at, NEW.delivered_at) THEN
    INSERT INTO shipment_activity_counts (period_start, received_count, delivered_count)
    SELECT date_bin('15 minutes', instant, timestamptz 'epoch'), received_delta, delivered_delta
    FROM (VALUES (OLD.ready_at, -1, 0), (NEW.ready_at, 1, 0), (OLD.delivered_at, 0, -1), (NEW.delivered_at, 0, 1))
      AS change (instant, received_delta, delivered_delta)
    WHERE instant IS NOT NULL;
  END IF;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER count_shipment_change AFTER INSERT OR UPDATE OF status, point_id, ready_at, delivered_at OR DELETE
ON shipments FOR EACH ROW EXECUTE FUNCTION count_shipment_change();
