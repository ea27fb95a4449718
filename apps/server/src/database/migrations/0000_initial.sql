CREATE TYPE "public"."run_outcome" AS ENUM('inProgress', 'go', 'noGo');--> statement-breakpoint
CREATE TYPE "public"."section_key" AS ENUM('visual', 'controls', 'battery', 'environment', 'crew', 'risk', 'imsafe');--> statement-breakpoint
CREATE TYPE "public"."drone_type" AS ENUM('multirotor', 'fixedWing', 'vtol', 'singleRotor');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('pending', 'active', 'removed', 'left');--> statement-breakpoint
CREATE TYPE "public"."plan_status" AS ENUM('active', 'pastDue', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."operation_type" AS ENUM('part107', 'recreational', 'publicCoa', 'training', 'other');--> statement-breakpoint
CREATE TYPE "public"."pilot_category" AS ENUM('part107', 'recreational');--> statement-breakpoint
CREATE TYPE "public"."record_type" AS ENUM('profile', 'drone', 'customItem', 'run', 'log');--> statement-breakpoint
CREATE TABLE "airspace_chunks" (
	"layer" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "airspace_chunks_layer_chunk_index_pk" PRIMARY KEY("layer","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "airspace_data_sets" (
	"layer" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"chunk_count" integer NOT NULL,
	"feature_count" integer NOT NULL,
	"source" text NOT NULL,
	"data_date" date NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"source_revisions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "custom_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"aircraft_type" "drone_type" NOT NULL,
	"section_key" "section_key" NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "custom_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"template_id" text NOT NULL,
	"pilot_name" text NOT NULL,
	"certificate_number" text NOT NULL,
	"drone_id" uuid,
	"drone_nickname" text NOT NULL,
	"drone_model" text NOT NULL,
	"drone_type" "drone_type" NOT NULL,
	"registration" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"sections" jsonb NOT NULL,
	"answers" jsonb NOT NULL,
	"risk_severity" integer,
	"risk_likelihood" integer,
	"risk_score" integer,
	"metar_snapshot" text,
	"outcome" "run_outcome" NOT NULL,
	"site_name" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"authorization_reference" text DEFAULT '' NOT NULL,
	"briefing" jsonb,
	"previous_run_id" uuid,
	CONSTRAINT "runs_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "runs_risk_score" CHECK ("runs"."risk_score" between 1 and 25),
	CONSTRAINT "runs_outcome" CHECK (("runs"."outcome" = 'inProgress') = ("runs"."completed_at" is null))
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" text PRIMARY KEY NOT NULL,
	"aircraft_type" "drone_type" NOT NULL,
	"version" integer NOT NULL,
	"sections" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"reference" text NOT NULL,
	"company_name" text NOT NULL,
	"latest_plan_update" jsonb,
	CONSTRAINT "checkouts_reference" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"checkout_reference" text NOT NULL,
	"plan_status" "plan_status" NOT NULL,
	"plan_renews_at" timestamp (3) with time zone,
	"plan_changed_at" timestamp (3) with time zone NOT NULL,
	"invite_token" text,
	CONSTRAINT "companies_owner" UNIQUE("owner_id"),
	CONSTRAINT "companies_checkout_reference" UNIQUE("checkout_reference"),
	CONSTRAINT "companies_invite_token" UNIQUE("invite_token")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "membership_status" NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"leave_date" date,
	"leave_sync_version" bigint,
	CONSTRAINT "memberships_company_id_user_id_pk" PRIMARY KEY("company_id","user_id"),
	CONSTRAINT "memberships_leave" CHECK (("memberships"."leave_date" is null) = ("memberships"."leave_sync_version" is null))
);
--> statement-breakpoint
CREATE TABLE "drones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"nickname" text NOT NULL,
	"model" text NOT NULL,
	"type" "drone_type" NOT NULL,
	"registration" text NOT NULL,
	"serial" text,
	"weight_grams" integer NOT NULL,
	"retired" boolean NOT NULL,
	"max_wind_kt" integer,
	"registration_expiry_date" date,
	CONSTRAINT "drones_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "drones_weight_grams" CHECK ("drones"."weight_grams" >= 1)
);
--> statement-breakpoint
CREATE TABLE "log_versions" (
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"superseded_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"fields" jsonb NOT NULL,
	CONSTRAINT "log_versions_user_id_entry_id_change_id_pk" PRIMARY KEY("user_id","entry_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "logs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"date" date NOT NULL,
	"location_name" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"drone_id" uuid,
	"drone_model" text NOT NULL,
	"drone_type" "drone_type" NOT NULL,
	"total_minutes" integer NOT NULL,
	"pic_minutes" integer NOT NULL,
	"remote_pic_minutes" integer NOT NULL,
	"flight_count" integer NOT NULL,
	"operation_type" "operation_type" NOT NULL,
	"registration" text NOT NULL,
	"certificate_number" text NOT NULL,
	"crew_size" integer NOT NULL,
	"notes" text NOT NULL,
	"is_simulator" boolean NOT NULL,
	"company_id" uuid,
	"checklist_run_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"start_time" text,
	"is_night" boolean NOT NULL,
	"job_reference" text NOT NULL,
	"authorization_reference" text NOT NULL,
	CONSTRAINT "logs_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "logs_total_minutes" CHECK ("logs"."total_minutes" between 1 and 1440),
	CONSTRAINT "logs_pic_minutes" CHECK ("logs"."pic_minutes" between 0 and "logs"."total_minutes"),
	CONSTRAINT "logs_remote_pic_minutes" CHECK ("logs"."remote_pic_minutes" between 0 and "logs"."total_minutes"),
	CONSTRAINT "logs_flight_count" CHECK ("logs"."flight_count" >= 1),
	CONSTRAINT "logs_crew_size" CHECK ("logs"."crew_size" >= 1)
);
--> statement-breakpoint
CREATE TABLE "queued_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"recipient" text NOT NULL,
	"reply_to" text,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"rejection_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"display_name" text NOT NULL,
	"certificate_number" text,
	"pilot_category" "pilot_category" NOT NULL,
	"training_date" date,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "profiles_user" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sync_epochs" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "sync_epochs_single_row" CHECK ("sync_epochs"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"record_type" "record_type" NOT NULL,
	CONSTRAINT "tombstones_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "upstream_request_slots" (
	"provider" text PRIMARY KEY NOT NULL,
	"next_request_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upstream_responses" (
	"key" text PRIMARY KEY NOT NULL,
	"value" json,
	"fetched_at" timestamp (3) with time zone,
	"refresh_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_account_ids" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"signed_in_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_uid" text NOT NULL,
	"email" text NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_google_uid_unique" UNIQUE("google_uid")
);
--> statement-breakpoint
ALTER TABLE "airspace_chunks" ADD CONSTRAINT "airspace_chunks_layer_airspace_data_sets_layer_fk" FOREIGN KEY ("layer") REFERENCES "public"."airspace_data_sets"("layer") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_items" ADD CONSTRAINT "custom_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drones" ADD CONSTRAINT "drones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_versions" ADD CONSTRAINT "log_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logs" ADD CONSTRAINT "logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_mails" ADD CONSTRAINT "queued_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "custom_items_version" ON "custom_items" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "runs_version" ON "runs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "memberships_user" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_active" ON "memberships" USING btree ("user_id") WHERE "memberships"."status" = 'active';--> statement-breakpoint
CREATE INDEX "drones_version" ON "drones" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "log_versions_version" ON "log_versions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "logs_version" ON "logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "logs_company" ON "logs" USING btree ("company_id","is_simulator","date","created_at","user_id","id") WHERE "logs"."company_id" is not null;--> statement-breakpoint
CREATE INDEX "queued_mails_user" ON "queued_mails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "support_messages_user" ON "support_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "profiles_version" ON "profiles" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "tombstones_version" ON "tombstones" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");