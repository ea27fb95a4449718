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
ALTER TABLE `sync_checkpoints` ADD `is_first_download_complete` integer DEFAULT false NOT NULL;