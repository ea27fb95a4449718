CREATE TABLE "deleted_account_ids" (
	"id_hash" text PRIMARY KEY NOT NULL
);
