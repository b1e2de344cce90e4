CREATE TABLE "shipment_activity_counts" (
	"period_start" timestamp with time zone NOT NULL,
	"received_count" integer NOT NULL,
	"delivered_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shipment_status_counts" (
	"status" "shipment_status" NOT NULL,
	"point_id" uuid,
	"shipment_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "merchants" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(' ' || coalesce(name, ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "pickup_points" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(' ' || coalesce(name, '') || ' ' || coalesce(address, '') || ' ' || coalesce(city, ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(' ' || coalesce(email, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(name, ''))) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "audit_entries_action_sequence_no_index" ON "audit_entries" USING btree ("action","sequence_no");--> statement-breakpoint
CREATE INDEX "audit_entries_target_id_sequence_no_index" ON "audit_entries" USING btree ("target_id","sequence_no");--> statement-breakpoint
CREATE INDEX "merchants_search_text_id_index" ON "merchants" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "pickup_points_by_name" ON "pickup_points" USING btree (fold_search_text("name"),"id");--> statement-breakpoint
CREATE INDEX "pickup_points_search_text_index" ON "pickup_points" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "shipments_sequence_no_index" ON "shipments" USING btree ("sequence_no");--> statement-breakpoint
CREATE INDEX "shipments_status_sequence_no_index" ON "shipments" USING btree ("status","sequence_no");--> statement-breakpoint
CREATE INDEX "shipments_ready_at_index" ON "shipments" USING btree ("ready_at") WHERE status = 'ready';--> statement-breakpoint
CREATE INDEX "users_search_text_id_index" ON "users" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "users_staff" ON "users" USING btree ("search_text","id") WHERE roles <> '{recipient}';--> statement-breakpoint
CREATE INDEX "users_search_text_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_point_id_index" ON "users" USING btree ("point_id") WHERE point_id is not null;--> statement-breakpoint
CREATE INDEX "users_merchant_id_index" ON "users" USING btree ("merchant_id") WHERE merchant_id is not null;