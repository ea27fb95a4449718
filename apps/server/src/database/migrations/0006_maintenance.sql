ALTER TYPE "public"."record_type" ADD VALUE 'maintenanceTask' BEFORE 'run';--> statement-breakpoint
ALTER TYPE "public"."record_type" ADD VALUE 'defect' BEFORE 'run';--> statement-breakpoint
ALTER TYPE "public"."record_type" ADD VALUE 'serviceEntry' BEFORE 'run';--> statement-breakpoint
CREATE TABLE "defects" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"inherited_fields" jsonb,
	"drone_id" uuid NOT NULL,
	"drone_nickname" text NOT NULL,
	"drone_model" text NOT NULL,
	"registration" text NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"description" text NOT NULL,
	"is_grounding" boolean NOT NULL,
	"checklist_run_id" uuid,
	"checklist_item_key" text,
	CONSTRAINT "defects_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "maintenance_tasks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"inherited_fields" jsonb,
	"drone_id" uuid NOT NULL,
	"name" text NOT NULL,
	"interval_hours" integer,
	"interval_flights" integer,
	"interval_months" integer,
	"start_date" date NOT NULL,
	"counts_from_new" boolean NOT NULL,
	"checklist_item_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "maintenance_tasks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "service_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"inherited_fields" jsonb,
	"drone_id" uuid NOT NULL,
	"drone_nickname" text NOT NULL,
	"drone_model" text NOT NULL,
	"registration" text NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"work" text NOT NULL,
	"parts" text NOT NULL,
	"performed_by" text NOT NULL,
	"task_ids" jsonb NOT NULL,
	"defect_ids" jsonb NOT NULL,
	CONSTRAINT "service_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "drones" ADD COLUMN "max_wind_mph" integer;--> statement-breakpoint
ALTER TABLE "drones" ADD COLUMN "prior_minutes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "drones" ADD COLUMN "prior_flight_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "wind_unit" text;--> statement-breakpoint
ALTER TABLE "defects" ADD CONSTRAINT "defects_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_tasks" ADD CONSTRAINT "maintenance_tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_entries" ADD CONSTRAINT "service_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "defects_version" ON "defects" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "maintenance_tasks_version" ON "maintenance_tasks" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "service_entries_version" ON "service_entries" USING btree ("user_id","version");