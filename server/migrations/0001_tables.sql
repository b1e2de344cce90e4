CREATE TYPE "public"."notice_channel" AS ENUM('whatsapp', 'email', 'push');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('ready', 'reminder', 'delivered');--> statement-breakpoint
CREATE TYPE "public"."notice_status" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."size" AS ENUM('S', 'M', 'L');--> statement-breakpoint
CREATE TYPE "public"."shipment_event_type" AS ENUM('created', 'in_transit', 'ready', 'delivered', 'cancelled', 'returned', 'received');--> statement-breakpoint
CREATE TYPE "public"."shipment_status" AS ENUM('created', 'in_transit', 'ready', 'delivered', 'cancelled', 'returned');--> statement-breakpoint
CREATE TYPE "public"."notify_channel" AS ENUM('whatsapp', 'email');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('recipient', 'operator', 'merchant', 'admin');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_sequence_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_user_id" uuid,
	"action" text NOT NULL,
	"target_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "handovers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shipment_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "id_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shipment_id" uuid NOT NULL,
	"handover_id" uuid,
	"encrypted_number" "bytea",
	"encrypted_photo" "bytea",
	"recorded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_code_failures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"failed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"caller_id" uuid NOT NULL,
	"key_hash" "bytea" NOT NULL,
	"request_hash" "bytea" NOT NULL,
	"resource_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_caller_id_key_hash_pk" PRIMARY KEY("caller_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"merchant_id" uuid NOT NULL,
	"hash" "bytea" NOT NULL,
	"last_four" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "merchants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_search_text(' ' || coalesce(name, ''))) STORED NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "one_time_code_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contact_hash" "bytea",
	"address_hash" "bytea" NOT NULL,
	"requested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"contact_hash" "bytea" PRIMARY KEY NOT NULL,
	"code_hash" "bytea",
	"sent_at" timestamp with time zone NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "lockers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"point_id" uuid NOT NULL,
	"label" text NOT NULL,
	"size" "size" NOT NULL,
	CONSTRAINT "lockers_id_with_point" UNIQUE("id","point_id")
);
--> statement-breakpoint
CREATE TABLE "point_list_version" (
	"version" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pickup_points" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"timezone" text NOT NULL,
	"hours" json NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_search_text(' ' || coalesce(name, '') || ' ' || coalesce(address, '') || ' ' || coalesce(city, ''))) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_retrievals" (
	"shipment_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"code_version" integer NOT NULL,
	CONSTRAINT "code_retrievals_session_id_shipment_id_code_version_pk" PRIMARY KEY("session_id","shipment_id","code_version")
);
--> statement-breakpoint
CREATE TABLE "shipment_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shipment_events_sequence_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"shipment_id" uuid NOT NULL,
	"type" "shipment_event_type" NOT NULL,
	"actor_user_id" uuid,
	"point_id" uuid,
	"locker_label" text,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shipments_sequence_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tracking_no" text NOT NULL,
	"share_token" text NOT NULL,
	"merchant_id" uuid NOT NULL,
	"order_ref" text NOT NULL,
	"recipient_name" text,
	"recipient_phone" text,
	"recipient_email" text,
	"recipient_user_id" uuid,
	"point_id" uuid NOT NULL,
	"size" "size" NOT NULL,
	"require_id" boolean NOT NULL,
	"status" "shipment_status" DEFAULT 'created' NOT NULL,
	"locker_id" uuid,
	"pickup_nonce" "bytea",
	"pickup_code_hash" "bytea",
	"pickup_token_hash" "bytea",
	"code_version" integer DEFAULT 1 NOT NULL,
	"code_attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"ready_at" timestamp with time zone,
	"delivered_at" timestamp with time zone,
	"closed_at" timestamp with time zone,
	"search_text" text GENERATED ALWAYS AS (fold_search_text(' ' || coalesce(tracking_no, '') || ' ' || coalesce(order_ref, '') || ' ' || coalesce(recipient_name, ''))) STORED NOT NULL,
	CONSTRAINT "shipments_locker_while_ready" CHECK ((status = 'ready') = (locker_id is not null)),
	CONSTRAINT "shipments_code_while_ready" CHECK ((status = 'ready') = (pickup_code_hash is not null)),
	CONSTRAINT "shipments_ready_is_complete" CHECK (status <> 'ready' or num_nulls(pickup_nonce, pickup_token_hash, ready_at) = 0)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"email" text,
	"name" text DEFAULT '' NOT NULL,
	"notify_channel" "notify_channel" NOT NULL,
	"roles" "user_role"[] DEFAULT '{"recipient"}' NOT NULL,
	"active_role" "user_role" DEFAULT 'recipient' NOT NULL,
	"point_id" uuid,
	"merchant_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"search_text" text GENERATED ALWAYS AS (fold_search_text(' ' || coalesce(email, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(name, ''))) STORED NOT NULL,
	CONSTRAINT "users_contact_until_deleted" CHECK ((coalesce(phone, email) is null) = (deleted_at is not null)),
	CONSTRAINT "users_operator_has_point" CHECK (('operator' = any(roles)) = (point_id is not null)),
	CONSTRAINT "users_merchant_has_merchant" CHECK (('merchant' = any(roles)) = (merchant_id is not null)),
	CONSTRAINT "users_active_role_is_held" CHECK (active_role = any(roles))
);
--> statement-breakpoint
CREATE TABLE "webhook_endpoints" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"merchant_id" uuid NOT NULL,
	"url" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_delivery" jsonb
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_documents" ADD CONSTRAINT "id_documents_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_documents" ADD CONSTRAINT "id_documents_handover_id_handovers_id_fk" FOREIGN KEY ("handover_id") REFERENCES "public"."handovers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_code_failures" ADD CONSTRAINT "operator_code_failures_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lockers" ADD CONSTRAINT "lockers_point_id_pickup_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."pickup_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_retrievals" ADD CONSTRAINT "code_retrievals_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_retrievals" ADD CONSTRAINT "code_retrievals_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_events" ADD CONSTRAINT "shipment_events_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_events" ADD CONSTRAINT "shipment_events_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_events" ADD CONSTRAINT "shipment_events_point_id_pickup_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."pickup_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_recipient_user_id_users_id_fk" FOREIGN KEY ("recipient_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_point_id_pickup_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."pickup_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_locker_at_own_point" FOREIGN KEY ("locker_id","point_id") REFERENCES "public"."lockers"("id","point_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_point_id_pickup_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."pickup_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhook_endpoints" ADD CONSTRAINT "webhook_endpoints_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "audit_entries_sequence_no_index" ON "audit_entries" USING btree ("sequence_no");--> statement-breakpoint
CREATE INDEX "audit_entries_action_sequence_no_index" ON "audit_entries" USING btree ("action","sequence_no");--> statement-breakpoint
CREATE INDEX "audit_entries_target_id_sequence_no_index" ON "audit_entries" USING btree ("target_id","sequence_no");--> statement-breakpoint
CREATE UNIQUE INDEX "handovers_shipment_id_index" ON "handovers" USING btree ("shipment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "id_documents_handover_id_index" ON "id_documents" USING btree ("handover_id");--> statement-breakpoint
CREATE INDEX "id_documents_shipment_id_index" ON "id_documents" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "id_documents_recorded_at_index" ON "id_documents" USING btree ("recorded_at");--> statement-breakpoint
CREATE INDEX "operator_code_failures_operator_id_index" ON "operator_code_failures" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "api_keys_hash_index" ON "api_keys" USING btree ("hash");--> statement-breakpoint
CREATE INDEX "api_keys_merchant_id_index" ON "api_keys" USING btree ("merchant_id");--> statement-breakpoint
CREATE INDEX "merchants_search_text_id_index" ON "merchants" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "notices_shipment_id_index" ON "notices" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "notices_queued" ON "notices" USING btree ("due_at") WHERE status = 'queued';--> statement-breakpoint
CREATE INDEX "notices_failed" ON "notices" USING btree ("due_at") WHERE status = 'failed';--> statement-breakpoint
CREATE INDEX "notices_message_id_hash_index" ON "notices" USING btree ("message_id_hash") WHERE message_id_hash is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "push_tokens_token_index" ON "push_tokens" USING btree ("token");--> statement-breakpoint
CREATE INDEX "one_time_code_requests_contact_hash_index" ON "one_time_code_requests" USING btree ("contact_hash");--> statement-breakpoint
CREATE INDEX "one_time_code_requests_address_hash_requested_at_index" ON "one_time_code_requests" USING btree ("address_hash","requested_at");--> statement-breakpoint
CREATE UNIQUE INDEX "lockers_label_per_point" ON "lockers" USING btree ("point_id",upper("label"));--> statement-breakpoint
CREATE INDEX "pickup_points_by_name" ON "pickup_points" USING btree (fold_search_text("name"),"id");--> statement-breakpoint
CREATE INDEX "pickup_points_search_text_index" ON "pickup_points" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "shipment_events_shipment_id_index" ON "shipment_events" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "shipment_events_point_id_at_index" ON "shipment_events" USING btree ("point_id","at") WHERE point_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shipments_tracking_no_index" ON "shipments" USING btree ("tracking_no");--> statement-breakpoint
CREATE UNIQUE INDEX "shipments_share_token_index" ON "shipments" USING btree ("share_token");--> statement-breakpoint
CREATE UNIQUE INDEX "shipments_pickup_token_hash_index" ON "shipments" USING btree ("pickup_token_hash") WHERE pickup_token_hash is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shipments_one_per_locker" ON "shipments" USING btree ("locker_id") WHERE locker_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shipments_one_code_per_point" ON "shipments" USING btree ("point_id","pickup_code_hash") WHERE status = 'ready';--> statement-breakpoint
CREATE INDEX "shipments_sequence_no_index" ON "shipments" USING btree ("sequence_no");--> statement-breakpoint
CREATE INDEX "shipments_status_sequence_no_index" ON "shipments" USING btree ("status","sequence_no");--> statement-breakpoint
CREATE INDEX "shipments_ready_at_index" ON "shipments" USING btree ("ready_at") WHERE status = 'ready';--> statement-breakpoint
CREATE INDEX "shipments_merchant_id_sequence_no_index" ON "shipments" USING btree ("merchant_id","sequence_no");--> statement-breakpoint
CREATE INDEX "shipments_merchant_id_status_sequence_no_index" ON "shipments" USING btree ("merchant_id","status","sequence_no");--> statement-breakpoint
CREATE INDEX "shipments_recipient_user_id_closed_at_index" ON "shipments" USING btree ("recipient_user_id","closed_at") WHERE recipient_user_id is not null;--> statement-breakpoint
CREATE INDEX "shipments_recipient_email_index" ON "shipments" USING btree ("recipient_email") WHERE recipient_email is not null;--> statement-breakpoint
CREATE INDEX "shipments_recipient_phone_index" ON "shipments" USING btree ("recipient_phone") WHERE recipient_phone is not null;--> statement-breakpoint
CREATE INDEX "shipments_merchant_id_search_text_index" ON "shipments" USING gin ("merchant_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token_hash_index" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE UNIQUE INDEX "users_phone_index" ON "users" USING btree ("phone");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE INDEX "users_admins" ON "users" USING btree ("id") WHERE 'admin' = any(roles);--> statement-breakpoint
CREATE INDEX "users_search_text_id_index" ON "users" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "users_staff" ON "users" USING btree ("search_text","id") WHERE roles <> '{recipient}';--> statement-breakpoint
CREATE INDEX "users_search_text_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_point_id_index" ON "users" USING btree ("point_id") WHERE point_id is not null;--> statement-breakpoint
CREATE INDEX "users_merchant_id_index" ON "users" USING btree ("merchant_id") WHERE merchant_id is not null;--> statement-breakpoint
CREATE INDEX "webhook_endpoints_merchant_id_index" ON "webhook_endpoints" USING btree ("merchant_id");