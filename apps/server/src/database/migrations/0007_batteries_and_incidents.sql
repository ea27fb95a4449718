ALTER TYPE "public"."record_type" ADD VALUE 'battery' BEFORE 'run';--> statement-breakpoint
ALTER TYPE "public"."record_type" ADD VALUE 'incident' BEFORE 'run';--> statement-breakpoint
CREATE TABLE "batteries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"inherited_fields" jsonb,
	"name" text NOT NULL,
	"drone_ids" jsonb NOT NULL,
	"serial" text,
	"starting_cycle_count" integer NOT NULL,
	"usage_limit" integer,
	"retired" boolean NOT NULL,
	CONSTRAINT "batteries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"inherited_fields" jsonb,
	"date" date NOT NULL,
	"time" text,
	"location_name" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"log_id" uuid,
	"drone_id" uuid,
	"drone_model" text NOT NULL,
	"registration" text NOT NULL,
	"description" text NOT NULL,
	"has_serious_injury" boolean NOT NULL,
	"has_loss_of_consciousness" boolean NOT NULL,
	"injury_details" text NOT NULL,
	"property_damage_usd" double precision,
	"damage_details" text NOT NULL,
	"is_outside_part107" boolean NOT NULL,
	"report_filed_date" date,
	"report_reference" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "incidents_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "logs" ADD COLUMN "battery_uses" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "batteries" ADD CONSTRAINT "batteries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "batteries_version" ON "batteries" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "incidents_version" ON "incidents" USING btree ("user_id","version");