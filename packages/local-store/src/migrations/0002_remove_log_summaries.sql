DROP TRIGGER `logs_add_to_summaries`;--> statement-breakpoint
DROP TRIGGER `logs_subtract_from_summaries`;--> statement-breakpoint
DROP TRIGGER `logs_reject_summarized_update`;--> statement-breakpoint
DROP TABLE `log_summaries`;--> statement-breakpoint
DROP INDEX `logs_page`;--> statement-breakpoint
CREATE INDEX `logs_page` ON `logs` (`is_simulator`,`date`,`start_time`,`created_at`,`id`);