CREATE TABLE `doses` (
	`id` text PRIMARY KEY NOT NULL,
	`medicine_id` text NOT NULL,
	`local_date` text NOT NULL,
	`local_time` text NOT NULL,
	`time_zone` text NOT NULL,
	`scheduled_at` integer NOT NULL,
	`deadline_at` integer NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`acted_at` integer,
	`taken_at` integer,
	`snooze_until` integer,
	`source` text,
	`predates_medicine` integer DEFAULT false NOT NULL,
	`is_logged_later` integer DEFAULT false NOT NULL,
	`is_unconfirmed_after_restore` integer DEFAULT false NOT NULL,
	`strength` text,
	`amount` text,
	`instruction` text,
	FOREIGN KEY (`medicine_id`) REFERENCES `medicines`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "doses_state" CHECK("doses"."state" in ('pending', 'snoozed', 'taken', 'skipped')),
	CONSTRAINT "doses_source" CHECK("doses"."source" in ('app', 'widget', 'alarm')),
	CONSTRAINT "doses_taken_at" CHECK(("doses"."state" = 'taken') = ("doses"."taken_at" is not null)),
	CONSTRAINT "doses_snooze_until" CHECK(("doses"."state" = 'snoozed') = ("doses"."snooze_until" is not null)),
	CONSTRAINT "doses_deadline_order" CHECK("doses"."deadline_at" > "doses"."scheduled_at")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `doses_identity` ON `doses` (`medicine_id`,`local_date`,`local_time`);--> statement-breakpoint
CREATE INDEX `doses_local_date` ON `doses` (`local_date`);--> statement-breakpoint
CREATE INDEX `doses_deadline_at` ON `doses` (`deadline_at`);--> statement-breakpoint
CREATE TABLE `medicines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`strength` text,
	`form` text NOT NULL,
	`photo_file_name` text,
	`rxcui` text,
	`notes` text,
	`status` text NOT NULL,
	`alarm_enabled` integer NOT NULL,
	`alarm_tone` integer NOT NULL,
	`snooze_minutes` integer NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "medicines_name_length" CHECK(length("medicines"."name") between 1 and 80),
	CONSTRAINT "medicines_notes_length" CHECK(length("medicines"."notes") between 1 and 2000),
	CONSTRAINT "medicines_form" CHECK("medicines"."form" in ('tablet', 'capsule', 'liquid', 'injection', 'inhaler', 'drops', 'other')),
	CONSTRAINT "medicines_status" CHECK("medicines"."status" in ('active', 'paused', 'archived')),
	CONSTRAINT "medicines_alarm_tone" CHECK("medicines"."alarm_tone" in (1, 2, 3, 4)),
	CONSTRAINT "medicines_snooze_minutes" CHECK("medicines"."snooze_minutes" in (5, 10, 15, 30))
);
--> statement-breakpoint
CREATE TABLE `schedules` (
	`medicine_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`times` text NOT NULL,
	`weekdays` text,
	`interval_days` integer,
	`as_needed_amount` text,
	`start_date` text NOT NULL,
	`end_date` text,
	FOREIGN KEY (`medicine_id`) REFERENCES `medicines`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "schedules_kind" CHECK("schedules"."kind" in ('daily', 'weekdays', 'interval', 'asNeeded')),
	CONSTRAINT "schedules_weekdays" CHECK(("schedules"."kind" = 'weekdays') = ("schedules"."weekdays" is not null)),
	CONSTRAINT "schedules_interval" CHECK(("schedules"."kind" = 'interval') = ("schedules"."interval_days" is not null)),
	CONSTRAINT "schedules_interval_days" CHECK("schedules"."interval_days" between 1 and 365),
	CONSTRAINT "schedules_date_order" CHECK("schedules"."end_date" >= "schedules"."start_date")
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`schedule_time_zone` text NOT NULL,
	`default_snooze_minutes` integer DEFAULT 10 NOT NULL,
	`repeats_enabled` integer DEFAULT true NOT NULL,
	`hide_medicine_names` integer DEFAULT false NOT NULL,
	`lock_enabled` integer DEFAULT false NOT NULL,
	`concentration_unit` text DEFAULT 'mg/dL' NOT NULL,
	`weight_unit` text DEFAULT 'kg' NOT NULL,
	`temperature_unit` text DEFAULT '°C' NOT NULL,
	`disclaimer_accepted_at` integer,
	`onboarding_completed_at` integer,
	`last_backup_at` integer,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_default_snooze_minutes" CHECK("settings"."default_snooze_minutes" in (5, 10, 15, 30)),
	CONSTRAINT "settings_concentration_unit" CHECK("settings"."concentration_unit" in ('mg/dL', 'mmol/L')),
	CONSTRAINT "settings_weight_unit" CHECK("settings"."weight_unit" in ('kg', 'lb')),
	CONSTRAINT "settings_temperature_unit" CHECK("settings"."temperature_unit" in ('°C', '°F'))
);
