ALTER TABLE `runs` ADD `area_position` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `resumed_at` text;--> statement-breakpoint
CREATE INDEX `runs_previous` ON `runs` (`previous_run_id`);--> statement-breakpoint
CREATE INDEX `logs_run` ON `logs` (`checklist_run_id`) WHERE checklist_run_id is not null;