CREATE TABLE "company_notices" (
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"message" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "company_notices_user_id_company_id_pk" PRIMARY KEY("user_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "note_visibilities" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"notes_hash" text NOT NULL,
	"is_withheld" boolean NOT NULL,
	CONSTRAINT "note_visibilities_user_id_company_id_entry_id_notes_hash_pk" PRIMARY KEY("user_id","company_id","entry_id","notes_hash")
);
--> statement-breakpoint
CREATE TABLE "recent_invite_mails" (
	"company_id" uuid NOT NULL,
	"mail_hash" text NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recent_invite_mails_company_id_mail_hash_pk" PRIMARY KEY("company_id","mail_hash")
);
--> statement-breakpoint
ALTER TABLE "checkouts" ADD COLUMN "plan_history" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "plan_history" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "left_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "leave_name" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "was_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "company_notices" ADD CONSTRAINT "company_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_visibilities" ADD CONSTRAINT "note_visibilities_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_visibilities" ADD CONSTRAINT "note_visibilities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent_invite_mails" ADD CONSTRAINT "recent_invite_mails_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "memberships" SET
	"was_removed" = "status" = 'removed',
	"left_at" = CASE WHEN "status" IN ('left', 'removed') THEN "decided_at" END,
	"leave_name" = (SELECT "display_name" FROM "profiles" WHERE "profiles"."user_id" = "memberships"."user_id")
WHERE "leave_date" IS NOT NULL;
