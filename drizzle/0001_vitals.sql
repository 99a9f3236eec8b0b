CREATE TABLE `vital_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`type_id` text NOT NULL,
	`value1` real NOT NULL,
	`value2` real,
	`taken_at` integer NOT NULL,
	`time_zone` text NOT NULL,
	`note` text,
	FOREIGN KEY (`type_id`) REFERENCES `vital_types`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "vital_readings_value2" CHECK(("vital_readings"."type_id" = 'bloodPressure') = ("vital_readings"."value2" is not null)),
	CONSTRAINT "vital_readings_note_length" CHECK(length("vital_readings"."note") between 1 and 500)
);
--> statement-breakpoint
CREATE INDEX `vital_readings_type_taken_at` ON `vital_readings` (`type_id`,`taken_at`);--> statement-breakpoint
CREATE TABLE `vital_types` (
	`id` text PRIMARY KEY NOT NULL,
	`built_in_key` text,
	`is_enabled` integer DEFAULT true NOT NULL,
	`target_min` real,
	`target_max` real,
	`target2_min` real,
	`target2_max` real,
	`name` text,
	`unit` text,
	`decimal_count` integer DEFAULT 0 NOT NULL,
	`allowed_min` real,
	`allowed_max` real,
	CONSTRAINT "vital_types_built_in_key" CHECK("vital_types"."built_in_key" in ('bloodPressure', 'bloodSugar', 'hba1c', 'cholesterol', 'weight', 'heartRate', 'oxygenSaturation', 'temperature')),
	CONSTRAINT "vital_types_built_in_id" CHECK("vital_types"."built_in_key" = "vital_types"."id"),
	CONSTRAINT "vital_types_name" CHECK(("vital_types"."built_in_key" is null) = ("vital_types"."name" is not null)),
	CONSTRAINT "vital_types_name_length" CHECK(length("vital_types"."name") between 1 and 80),
	CONSTRAINT "vital_types_unit_length" CHECK(length("vital_types"."unit") between 1 and 20),
	CONSTRAINT "vital_types_decimal_count" CHECK("vital_types"."decimal_count" in (0, 1, 2, 3)),
	CONSTRAINT "vital_types_target_order" CHECK("vital_types"."target_min" <= "vital_types"."target_max"),
	CONSTRAINT "vital_types_target2_order" CHECK("vital_types"."target2_min" <= "vital_types"."target2_max"),
	CONSTRAINT "vital_types_allowed_order" CHECK("vital_types"."allowed_min" <= "vital_types"."allowed_max")
);
