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
