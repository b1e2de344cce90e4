CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
DROP INDEX "shipments_search_text_index";--> statement-breakpoint
CREATE INDEX "shipments_merchant_id_search_text_index" ON "shipments" USING gin ("merchant_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);