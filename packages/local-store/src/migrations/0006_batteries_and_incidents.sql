CREATE TABLE `batteries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`inherited_fields` text,
	`original_values` text,
	`name` text NOT NULL,
	`drone_ids` text NOT NULL,
	`serial` text,
	`starting_cycle_count` integer NOT NULL,
	`usage_limit` integer,
	`retired` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `incidents` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`inherited_fields` text,
	`original_values` text,
	`date` text NOT NULL,
	`time` text,
	`location_name` text NOT NULL,
	`lat` real,
	`lon` real,
	`log_id` text,
	`drone_id` text,
	`drone_model` text NOT NULL,
	`registration` text NOT NULL,
	`description` text NOT NULL,
	`has_serious_injury` integer NOT NULL,
	`has_loss_of_consciousness` integer NOT NULL,
	`injury_details` text NOT NULL,
	`property_damage_usd` real,
	`damage_details` text NOT NULL,
	`is_outside_part107` integer NOT NULL,
	`report_filed_date` text,
	`report_reference` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `logs` ADD `battery_uses` text DEFAULT '[]' NOT NULL;