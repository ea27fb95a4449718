DROP INDEX `logs_drone`;--> statement-breakpoint
CREATE INDEX `logs_drone` ON `logs` (`drone_id`,`is_simulator`,`date`,`created_at`,`total_minutes`,`flight_count`);