ALTER TABLE "tombstones" DROP CONSTRAINT "tombstones_user_id_id_pk";--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_id_record_type_pk" PRIMARY KEY("user_id","id","record_type");--> statement-breakpoint
ALTER TABLE "custom_items" ADD COLUMN "byte_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "custom_items" ADD COLUMN "inherited_fields" jsonb;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "byte_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "inherited_fields" jsonb;--> statement-breakpoint
ALTER TABLE "drones" ADD COLUMN "byte_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "drones" ADD COLUMN "inherited_fields" jsonb;--> statement-breakpoint
ALTER TABLE "log_versions" ADD COLUMN "record_type" "record_type" DEFAULT 'log' NOT NULL;--> statement-breakpoint
ALTER TABLE "log_versions" ADD COLUMN "byte_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "log_versions" ADD COLUMN "inherited_fields" jsonb;--> statement-breakpoint
ALTER TABLE "logs" ADD COLUMN "byte_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "logs" ADD COLUMN "inherited_fields" jsonb;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "byte_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "inherited_fields" jsonb;--> statement-breakpoint
ALTER TABLE "tombstones" ADD COLUMN "byte_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "sync_byte_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Written by hand: the sizes of the existing rows.
UPDATE "profiles" SET "byte_count" = octet_length(row_to_json("profiles")::text);--> statement-breakpoint
UPDATE "drones" SET "byte_count" = octet_length(row_to_json("drones")::text);--> statement-breakpoint
UPDATE "custom_items" SET "byte_count" = octet_length(row_to_json("custom_items")::text);--> statement-breakpoint
UPDATE "runs" SET "byte_count" = octet_length(row_to_json("runs")::text);--> statement-breakpoint
UPDATE "logs" SET "byte_count" = octet_length(row_to_json("logs")::text);--> statement-breakpoint
UPDATE "log_versions" SET "byte_count" = octet_length(row_to_json("log_versions")::text);--> statement-breakpoint
UPDATE "tombstones" SET "byte_count" = octet_length(row_to_json("tombstones")::text);--> statement-breakpoint
-- The limit is a valid upper bound, and makes the next push compute the exact sum.
UPDATE "users" SET "sync_byte_count" = 2147483648;
