CREATE TABLE `month_summaries` (
	`medicine_id` text,
	`month` text NOT NULL,
	`taken_count` integer NOT NULL,
	`skipped_count` integer NOT NULL,
	`missed_count` integer NOT NULL,
	`current_streak_days` integer NOT NULL,
	`best_streak_days` integer NOT NULL,
	FOREIGN KEY (`medicine_id`) REFERENCES `medicines`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `month_summaries_identity` ON `month_summaries` (`medicine_id`,`month`);