ALTER TYPE "public"."record_type" ADD VALUE 'job' BEFORE 'run';--> statement-breakpoint
CREATE TABLE "jobs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"inherited_fields" jsonb,
	"name" text NOT NULL,
	"position" jsonb NOT NULL,
	"address" text NOT NULL,
	"window" jsonb,
	"drone_id" uuid,
	"client_reference" text NOT NULL,
	"authorization" jsonb,
	"notes" text NOT NULL,
	CONSTRAINT "jobs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "job_id" uuid;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "job" jsonb;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "authorization" jsonb;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "jobs_version" ON "jobs" USING btree ("user_id","version");