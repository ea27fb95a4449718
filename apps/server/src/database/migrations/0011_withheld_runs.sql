CREATE TABLE "withheld_runs" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	CONSTRAINT "withheld_runs_user_id_company_id_run_id_pk" PRIMARY KEY("user_id","company_id","run_id")
);
--> statement-breakpoint
ALTER TABLE "withheld_runs" ADD CONSTRAINT "withheld_runs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withheld_runs" ADD CONSTRAINT "withheld_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;