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
