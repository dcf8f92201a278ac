CREATE TABLE `stages_in_hand` (
	`projectId` text PRIMARY KEY NOT NULL,
	`stage` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
DROP INDEX `welds_by_code`;--> statement-breakpoint
ALTER TABLE `welds` ADD `requiredStages` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `welds` ADD `stages` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `welds` ADD `awaited` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `welds_by_awaited` ON `welds` (`projectId`,`awaited`);--> statement-breakpoint
CREATE UNIQUE INDEX `welds_by_code` ON `welds` (`projectId`,`codeKey`,`drawingId`,`code`);--> statement-breakpoint
ALTER TABLE `projects` ADD `requiredStages` text DEFAULT '["VT"]' NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `stageRules` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `asksRequiredStages` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `drawings` ADD `revisionId` text;--> statement-breakpoint
ALTER TABLE `revisions` ADD `fromCurrent` text;--> statement-breakpoint
ALTER TABLE `status_labels` ADD `isOpenItem` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `closes` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `earlierValues` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `revisionId` text;--> statement-breakpoint
ALTER TABLE `hand_statuses` ADD `endedOn` text;--> statement-breakpoint
ALTER TABLE `amendments` ADD `recordId` text;--> statement-breakpoint
ALTER TABLE `amendments` ADD `isRestoration` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `amendments` ADD `filterValues` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `printed_records` ADD `filterValues` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `choices` text;