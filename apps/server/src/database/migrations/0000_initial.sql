CREATE TYPE "public"."run_outcome" AS ENUM('inProgress', 'go', 'noGo');--> statement-breakpoint
CREATE TYPE "public"."section_key" AS ENUM('visual', 'controls', 'battery', 'environment', 'crew', 'risk', 'imsafe');--> statement-breakpoint
CREATE TYPE "public"."drone_type" AS ENUM('multirotor', 'fixedWing', 'vtol', 'singleRotor');--> statement-breakpoint
CREATE TYPE "public"."operation_type" AS ENUM('part107', 'recreational', 'publicCoa', 'training', 'other');--> statement-breakpoint
CREATE TYPE "public"."pilot_category" AS ENUM('part107', 'recreational');--> statement-breakpoint
CREATE TYPE "public"."record_type" AS ENUM('profile', 'drone', 'customItem', 'run', 'log');--> statement-breakpoint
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
ALTER TABLE "custom_items" ADD CONSTRAINT "custom_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drones" ADD CONSTRAINT "drones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logs" ADD CONSTRAINT "logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "custom_items_version" ON "custom_items" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "runs_version" ON "runs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "drones_version" ON "drones" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "logs_version" ON "logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "profiles_version" ON "profiles" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "tombstones_version" ON "tombstones" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");