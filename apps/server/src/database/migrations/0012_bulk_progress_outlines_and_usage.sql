CREATE TABLE "named_outlines" (
	"layer" text NOT NULL,
	"area_key" text NOT NULL,
	"geometry" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retained_usages" (
	"company_id" uuid NOT NULL,
	"drone_id" uuid NOT NULL,
	"date" date NOT NULL,
	"logged_after" timestamp (3) with time zone,
	"total_minutes" integer NOT NULL,
	"flight_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notam_mirror_states" ADD COLUMN "bulk_progress" jsonb;--> statement-breakpoint
ALTER TABLE "named_outlines" ADD CONSTRAINT "named_outlines_layer_airspace_data_sets_layer_fk" FOREIGN KEY ("layer") REFERENCES "public"."airspace_data_sets"("layer") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_usages" ADD CONSTRAINT "retained_usages_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "named_outlines_area_key" ON "named_outlines" USING btree ("area_key");--> statement-breakpoint
CREATE INDEX "retained_usages_drone" ON "retained_usages" USING btree ("company_id","drone_id");--> statement-breakpoint
-- Makes the next refresh download the layer again, which fills "named_outlines".
UPDATE "airspace_data_sets" SET "source_revisions" = '{}' WHERE "layer" = 'special-use';
