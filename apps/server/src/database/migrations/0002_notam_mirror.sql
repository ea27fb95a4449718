CREATE TABLE "notam_mirror_states" (
	"source_id" text PRIMARY KEY NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"bulk_requested_at" timestamp (3) with time zone,
	"delta_cursor" timestamp (3) with time zone,
	"complete_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notams" (
	"id" text PRIMARY KEY NOT NULL,
	"location_id" text NOT NULL,
	"number" text NOT NULL,
	"center_id" text,
	"west" double precision,
	"south" double precision,
	"east" double precision,
	"north" double precision,
	"notam" json,
	"pulled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "notams_bounds_index" ON "notams" USING gist (box(point(west, south), point(east, north)));--> statement-breakpoint
CREATE INDEX "notams_unlocated_index" ON "notams" USING btree ("center_id") WHERE west is null;--> statement-breakpoint
CREATE INDEX "notams_number_index" ON "notams" USING btree ("location_id","number");