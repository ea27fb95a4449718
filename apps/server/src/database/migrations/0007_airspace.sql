CREATE TABLE "airspace_chunks" (
	"layer" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "airspace_chunks_layer_chunk_index_pk" PRIMARY KEY("layer","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "airspace_data_sets" (
	"layer" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"chunk_count" integer NOT NULL,
	"feature_count" integer NOT NULL,
	"source" text NOT NULL,
	"data_date" date NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"source_revisions" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "airspace_chunks" ADD CONSTRAINT "airspace_chunks_layer_airspace_data_sets_layer_fk" FOREIGN KEY ("layer") REFERENCES "public"."airspace_data_sets"("layer") ON DELETE cascade ON UPDATE no action;