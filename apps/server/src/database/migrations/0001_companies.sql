CREATE TYPE "public"."membership_status" AS ENUM('pending', 'active', 'removed', 'left');--> statement-breakpoint
CREATE TYPE "public"."plan_status" AS ENUM('active', 'pastDue', 'cancelled');--> statement-breakpoint
CREATE TABLE "checkouts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"reference" text NOT NULL,
	"company_name" text NOT NULL,
	CONSTRAINT "checkouts_reference" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"checkout_reference" text NOT NULL,
	"plan_status" "plan_status" NOT NULL,
	"plan_renews_at" timestamp (3) with time zone,
	"plan_changed_at" timestamp (3) with time zone NOT NULL,
	"invite_token" text,
	CONSTRAINT "companies_owner" UNIQUE("owner_id"),
	CONSTRAINT "companies_checkout_reference" UNIQUE("checkout_reference"),
	CONSTRAINT "companies_invite_token" UNIQUE("invite_token")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "membership_status" NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"leave_date" date,
	"leave_sync_version" bigint,
	CONSTRAINT "memberships_company_id_user_id_pk" PRIMARY KEY("company_id","user_id"),
	CONSTRAINT "memberships_leave" CHECK (("memberships"."leave_date" is null) = ("memberships"."leave_sync_version" is null))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_user" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_active" ON "memberships" USING btree ("user_id") WHERE "memberships"."status" = 'active';--> statement-breakpoint
CREATE INDEX "logs_company" ON "logs" USING btree ("company_id","is_simulator","date","created_at","user_id","id") WHERE "logs"."company_id" is not null;