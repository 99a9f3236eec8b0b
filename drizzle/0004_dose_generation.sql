CREATE TABLE `as_needed_doses` (
	`id` text PRIMARY KEY NOT NULL,
	`medicine_id` text NOT NULL,
	`taken_at` integer NOT NULL,
	`time_zone` text NOT NULL,
	`strength` text,
	`amount` text,
	FOREIGN KEY (`medicine_id`) REFERENCES `medicines`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `as_needed_doses_medicine_taken_at` ON `as_needed_doses` (`medicine_id`,`taken_at`);--> statement-breakpoint
CREATE TABLE `dose_exclusions` (
	`medicine_id` text NOT NULL,
	`local_date` text NOT NULL,
	`local_time` text NOT NULL,
	`elapsed_at` integer,
	PRIMARY KEY(`medicine_id`, `local_date`, `local_time`),
	FOREIGN KEY (`medicine_id`) REFERENCES `medicines`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `schedules` ADD `generated_through_date` text NOT NULL;--> statement-breakpoint
ALTER TABLE `schedules` ADD `effective_date` text NOT NULL;--> statement-breakpoint
ALTER TABLE `schedules` ADD `replanned_at` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `declined_time_zone` text;--> statement-breakpoint
CREATE INDEX `doses_expiry` ON `doses` (`deadline_at`) WHERE "doses"."predates_medicine";