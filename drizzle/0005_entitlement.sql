CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`checked_at` integer,
	`first_failed_check_at` integer,
	`last_failed_check_at` integer,
	`lapsed_at` integer,
	`renewed_at` integer,
	`are_reminders_stopped` integer NOT NULL,
	CONSTRAINT "entitlement_single_row" CHECK("entitlement"."id" = 1)
);
