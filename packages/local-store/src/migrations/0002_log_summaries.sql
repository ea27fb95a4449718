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
DROP INDEX `logs_totals`;--> statement-breakpoint
DROP INDEX `logs_page`;--> statement-breakpoint
CREATE INDEX `logs_drone` ON `logs` (`drone_id`,`is_simulator`,`date`);--> statement-breakpoint
CREATE INDEX `logs_page` ON `logs` (`is_simulator`,`date`,`created_at`,`id`,`drone_model`,`drone_type`,`operation_type`);