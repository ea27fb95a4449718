ALTER TABLE "runs" ADD COLUMN "area_position" jsonb;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "resumed_at" timestamp (3) with time zone;