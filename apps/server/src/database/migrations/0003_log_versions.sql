CREATE TABLE "log_versions" (
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"superseded_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"fields" jsonb NOT NULL,
	CONSTRAINT "log_versions_user_id_entry_id_change_id_pk" PRIMARY KEY("user_id","entry_id","change_id")
);
--> statement-breakpoint
ALTER TABLE "log_versions" ADD CONSTRAINT "log_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "log_versions_version" ON "log_versions" USING btree ("user_id","version");