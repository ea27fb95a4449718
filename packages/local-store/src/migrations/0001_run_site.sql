ALTER TABLE `runs` ADD `site_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `runs` ADD `lat` real;--> statement-breakpoint
ALTER TABLE `runs` ADD `lon` real;--> statement-breakpoint
ALTER TABLE `runs` ADD `authorization_reference` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `runs` ADD `previous_run_id` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `briefing` text;