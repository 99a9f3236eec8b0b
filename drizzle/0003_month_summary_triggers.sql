CREATE TRIGGER `doses_insert_invalidates_month_summaries` AFTER INSERT ON `doses` BEGIN
	DELETE FROM `month_summaries` WHERE `medicine_id` IS NULL AND `month` >= date(NEW.`local_date`, 'start of month');
	DELETE FROM `month_summaries` WHERE `medicine_id` = NEW.`medicine_id` AND `month` >= date(NEW.`local_date`, 'start of month');
END;
--> statement-breakpoint
CREATE TRIGGER `doses_update_invalidates_month_summaries` AFTER UPDATE ON `doses` BEGIN
	DELETE FROM `month_summaries` WHERE `medicine_id` IS NULL AND `month` >= date(OLD.`local_date`, 'start of month');
	DELETE FROM `month_summaries` WHERE `medicine_id` = OLD.`medicine_id` AND `month` >= date(OLD.`local_date`, 'start of month');
	DELETE FROM `month_summaries` WHERE `medicine_id` IS NULL AND `month` >= date(NEW.`local_date`, 'start of month');
	DELETE FROM `month_summaries` WHERE `medicine_id` = NEW.`medicine_id` AND `month` >= date(NEW.`local_date`, 'start of month');
END;
--> statement-breakpoint
CREATE TRIGGER `doses_delete_invalidates_month_summaries` AFTER DELETE ON `doses` BEGIN
	DELETE FROM `month_summaries` WHERE `medicine_id` IS NULL AND `month` >= date(OLD.`local_date`, 'start of month');
	DELETE FROM `month_summaries` WHERE `medicine_id` = OLD.`medicine_id` AND `month` >= date(OLD.`local_date`, 'start of month');
END;
