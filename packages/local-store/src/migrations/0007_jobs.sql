CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`inherited_fields` text,
	`original_values` text,
	`name` text NOT NULL,
	`position` text NOT NULL,
	`address` text NOT NULL,
	`window` text,
	`drone_id` text,
	`client_reference` text NOT NULL,
	`authorization` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `runs` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `job` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `authorization` text;--> statement-breakpoint
CREATE INDEX `runs_job` ON `runs` (`job_id`);