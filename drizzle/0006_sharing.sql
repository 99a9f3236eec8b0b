CREATE TABLE `followed_people` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`label_number` integer NOT NULL,
	`package_created_at` integer NOT NULL,
	`imported_at` integer NOT NULL,
	`package_json` text NOT NULL,
	CONSTRAINT "followed_people_label_length" CHECK(length("followed_people"."label") between 1 and 80)
);
--> statement-breakpoint
CREATE TABLE `share_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`follower_label` text NOT NULL,
	`patient_name` text NOT NULL,
	`medicine_ids` text NOT NULL,
	`vital_type_ids` text NOT NULL,
	`period_days` integer NOT NULL,
	`passcode` text NOT NULL,
	`is_passcode_confirmed` integer DEFAULT false NOT NULL,
	`last_sent_at` integer,
	CONSTRAINT "share_profiles_follower_label_length" CHECK(length("share_profiles"."follower_label") between 1 and 80),
	CONSTRAINT "share_profiles_patient_name_length" CHECK(length("share_profiles"."patient_name") between 1 and 80),
	CONSTRAINT "share_profiles_period_days" CHECK("share_profiles"."period_days" in (7, 30, 90))
);
