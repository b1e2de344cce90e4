DROP INDEX "notices_failed";--> statement-breakpoint
CREATE INDEX "notices_failed" ON "notices" USING btree ("due_at") WHERE status = 'failed';