CREATE TABLE `data_sets` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`layer` text NOT NULL,
	`version` text NOT NULL,
	`is_current` integer DEFAULT false NOT NULL,
	`stored_chunk_count` integer DEFAULT 0 NOT NULL,
	`data_date` text NOT NULL,
	`checked_at` text NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_tiles` (
	`tile_row` integer NOT NULL,
	`tile_column` integer NOT NULL,
	`record_id` integer NOT NULL,
	PRIMARY KEY(`tile_row`, `tile_column`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` integer PRIMARY KEY NOT NULL,
	`data_set_id` integer NOT NULL,
	`kind` text NOT NULL,
	`west` real,
	`south` real,
	`east` real,
	`north` real,
	`starts_at` text,
	`ends_at` text,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_kind` ON `records` (`kind`);