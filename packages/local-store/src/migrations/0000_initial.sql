CREATE TABLE `custom_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`aircraft_type` text NOT NULL,
	`section_key` text NOT NULL,
	`text` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`nickname` text NOT NULL,
	`model` text NOT NULL,
	`type` text NOT NULL,
	`registration` text NOT NULL,
	`serial` text,
	`weight_grams` integer NOT NULL,
	`retired` integer NOT NULL,
	`max_wind_kt` integer,
	`registration_expiry_date` text
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `imported_logs` (
	`log_id` text PRIMARY KEY NOT NULL,
	`import_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `imported_logs_import` ON `imported_logs` (`import_id`,`log_id`);--> statement-breakpoint
CREATE TABLE `log_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`imported_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `log_summaries` (
	`period` text NOT NULL,
	`is_simulator` integer NOT NULL,
	`drone_model` text NOT NULL,
	`drone_type` text NOT NULL,
	`operation_type` text NOT NULL,
	`drone_id` text NOT NULL,
	`flight_count` integer NOT NULL,
	`total_minutes` integer NOT NULL,
	`pic_minutes` integer NOT NULL,
	`remote_pic_minutes` integer NOT NULL,
	PRIMARY KEY(`period`, `is_simulator`, `drone_model`, `drone_type`, `operation_type`, `drone_id`)
);
--> statement-breakpoint
CREATE TABLE `logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`date` text NOT NULL,
	`location_name` text NOT NULL,
	`lat` real,
	`lon` real,
	`drone_id` text,
	`drone_model` text NOT NULL,
	`drone_type` text NOT NULL,
	`total_minutes` integer NOT NULL,
	`pic_minutes` integer NOT NULL,
	`remote_pic_minutes` integer NOT NULL,
	`flight_count` integer NOT NULL,
	`operation_type` text NOT NULL,
	`registration` text NOT NULL,
	`certificate_number` text NOT NULL,
	`crew_size` integer NOT NULL,
	`is_simulator` integer NOT NULL,
	`company_id` text,
	`checklist_run_id` text,
	`created_at` text NOT NULL,
	`start_time` text,
	`is_night` integer NOT NULL,
	`job_reference` text NOT NULL,
	`authorization_reference` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `logs_unsynced` ON `logs` (`sync_status`) WHERE sync_status <> 'synced';--> statement-breakpoint
CREATE INDEX `logs_page` ON `logs` (`is_simulator`,`date`,`created_at`,`id`,`drone_model`,`drone_type`,`operation_type`,`total_minutes`,`pic_minutes`,`remote_pic_minutes`,(location_name || ' ' || drone_model || ' ' || registration || ' ' || job_reference || ' ' || authorization_reference || ' ' || notes));--> statement-breakpoint
CREATE INDEX `logs_drone` ON `logs` (`drone_id`,`is_simulator`,`date`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`display_name` text NOT NULL,
	`certificate_number` text,
	`pilot_category` text NOT NULL,
	`training_date` text
);
--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`template_id` text NOT NULL,
	`pilot_name` text NOT NULL,
	`certificate_number` text NOT NULL,
	`drone_id` text,
	`drone_nickname` text NOT NULL,
	`drone_model` text NOT NULL,
	`drone_type` text NOT NULL,
	`registration` text NOT NULL,
	`started_at` text NOT NULL,
	`completed_at` text,
	`risk_severity` integer,
	`risk_likelihood` integer,
	`risk_score` integer,
	`metar_snapshot` text,
	`outcome` text NOT NULL,
	`site_name` text DEFAULT '' NOT NULL,
	`lat` real,
	`lon` real,
	`authorization_reference` text DEFAULT '' NOT NULL,
	`previous_run_id` text,
	`briefing` text,
	`sections` text NOT NULL,
	`answers` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `runs_unsynced` ON `runs` (`sync_status`) WHERE sync_status <> 'synced';--> statement-breakpoint
CREATE INDEX `runs_page` ON `runs` (`completed_at`,`id`);--> statement-breakpoint
CREATE TABLE `log_versions` (
	`change_id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`superseded_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `log_versions_entry` ON `log_versions` (`entry_id`,`superseded_at`);--> statement-breakpoint
CREATE INDEX `log_versions_pending` ON `log_versions` (`is_pending`,`entry_id`);--> statement-breakpoint
CREATE TABLE `sync_checkpoints` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text NOT NULL,
	`cursor` integer NOT NULL,
	`is_first_download_complete` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`record_type` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tombstones_unsynced` ON `tombstones` (`sync_status`) WHERE sync_status <> 'synced';