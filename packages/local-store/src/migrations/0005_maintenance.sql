CREATE TABLE `defects` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`inherited_fields` text,
	`original_values` text,
	`drone_id` text NOT NULL,
	`drone_nickname` text NOT NULL,
	`drone_model` text NOT NULL,
	`registration` text NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	`description` text NOT NULL,
	`is_grounding` integer NOT NULL,
	`checklist_run_id` text,
	`checklist_item_key` text
);
--> statement-breakpoint
CREATE TABLE `maintenance_tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`inherited_fields` text,
	`original_values` text,
	`drone_id` text NOT NULL,
	`name` text NOT NULL,
	`interval_hours` integer,
	`interval_flights` integer,
	`interval_months` integer,
	`start_date` text NOT NULL,
	`counts_from_new` integer NOT NULL,
	`checklist_item_key` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `service_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`inherited_fields` text,
	`original_values` text,
	`drone_id` text NOT NULL,
	`drone_nickname` text NOT NULL,
	`drone_model` text NOT NULL,
	`registration` text NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	`work` text NOT NULL,
	`parts` text NOT NULL,
	`performed_by` text NOT NULL,
	`task_ids` text NOT NULL,
	`defect_ids` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `drones` ADD `max_wind_mph` integer;--> statement-breakpoint
ALTER TABLE `drones` ADD `prior_minutes` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `drones` ADD `prior_flight_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `wind_unit` text;