CREATE TABLE "company_records" (
	"company_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	CONSTRAINT "company_records_company_id_record_type_id_pk" PRIMARY KEY("company_id","record_type","id")
);
--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "company_id" uuid;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "minimum_flight_count" integer;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "minimum_hours" integer;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "shares_training_date" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "company_records" ADD CONSTRAINT "company_records_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "runs_company" ON "runs" USING btree ("company_id","started_at") WHERE "runs"."company_id" is not null;--> statement-breakpoint
CREATE INDEX "logs_company_pilot" ON "logs" USING btree ("company_id","user_id","date","total_minutes","flight_count") WHERE "logs"."company_id" is not null and not "logs"."is_simulator";--> statement-breakpoint
CREATE INDEX "logs_company_drone" ON "logs" USING btree ("company_id","drone_id","date","created_at","user_id","total_minutes","flight_count") WHERE "logs"."company_id" is not null and not "logs"."is_simulator";