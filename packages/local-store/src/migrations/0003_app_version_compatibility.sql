PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_tombstones` (
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`record_type` text NOT NULL,
	PRIMARY KEY(`id`, `record_type`)
);
--> statement-breakpoint
INSERT INTO `__new_tombstones`("id", "updated_at", "change_id", "sync_status", "rejection_reason", "record_type") SELECT "id", "updated_at", "change_id", "sync_status", "rejection_reason", "record_type" FROM `tombstones`;--> statement-breakpoint
DROP TABLE `tombstones`;--> statement-breakpoint
ALTER TABLE `__new_tombstones` RENAME TO `tombstones`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `tombstones_unsynced` ON `tombstones` (`sync_status`) WHERE sync_status <> 'synced';--> statement-breakpoint
ALTER TABLE `custom_items` ADD `inherited_fields` text;--> statement-breakpoint
ALTER TABLE `custom_items` ADD `original_values` text;--> statement-breakpoint
ALTER TABLE `drones` ADD `inherited_fields` text;--> statement-breakpoint
ALTER TABLE `drones` ADD `original_values` text;--> statement-breakpoint
ALTER TABLE `logs` ADD `inherited_fields` text;--> statement-breakpoint
ALTER TABLE `logs` ADD `original_values` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `inherited_fields` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `original_values` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `inherited_fields` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `original_values` text;--> statement-breakpoint
ALTER TABLE `log_versions` ADD `record_type` text DEFAULT 'log' NOT NULL;--> statement-breakpoint
ALTER TABLE `log_versions` ADD `inherited_fields` text;--> statement-breakpoint
ALTER TABLE `sync_checkpoints` ADD `record_schemas` text;