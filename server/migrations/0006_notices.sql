CREATE TYPE "public"."notice_channel" AS ENUM('whatsapp', 'email', 'push');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('ready', 'reminder', 'delivered');--> statement-breakpoint
CREATE TYPE "public"."notice_status" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_sequence_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"shipment_id" uuid NOT NULL,
	"channel" "notice_channel" NOT NULL,
	"kind" "notice_kind" NOT NULL,
	"status" "notice_status" DEFAULT 'queued' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"push_session_id" uuid,
	"can_fall_back" boolean NOT NULL,
	"is_resend" boolean NOT NULL,
	"message_id_hash" "bytea",
	"due_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_shipment_id_index" ON "notices" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "notices_queued" ON "notices" USING btree ("due_at") WHERE status = 'queued';--> statement-breakpoint
CREATE INDEX "notices_failed" ON "notices" USING btree ("sequence_no") WHERE status = 'failed';--> statement-breakpoint
CREATE INDEX "notices_message_id_hash_index" ON "notices" USING btree ("message_id_hash") WHERE message_id_hash is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "push_tokens_token_index" ON "push_tokens" USING btree ("token");