CREATE TABLE `welder_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`stamp` text NOT NULL,
	`name` text,
	`company` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `welder_profiles_by_project` ON `welder_profiles` (`projectId`);--> statement-breakpoint
CREATE TABLE `welder_qualifications` (
	`id` text PRIMARY KEY NOT NULL,
	`welderId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`process` text,
	`description` text,
	`expiresOn` text,
	FOREIGN KEY (`welderId`) REFERENCES `welder_profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `welder_qualifications_by_welder` ON `welder_qualifications` (`welderId`);--> statement-breakpoint
CREATE TABLE `welder_spellings` (
	`id` text PRIMARY KEY NOT NULL,
	`welderId` text NOT NULL,
	`stamp` text NOT NULL,
	FOREIGN KEY (`welderId`) REFERENCES `welder_profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `welder_spellings_by_welder` ON `welder_spellings` (`welderId`);--> statement-breakpoint
CREATE TABLE `nde_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`method` text NOT NULL,
	`addressee` text,
	`neededBy` text,
	`instructions` text,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `nde_requests_by_project` ON `nde_requests` (`projectId`);--> statement-breakpoint
CREATE TABLE `requested_welds` (
	`id` text PRIMARY KEY NOT NULL,
	`requestId` text NOT NULL,
	`weldId` text NOT NULL,
	`earlierEntryIds` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`requestId`) REFERENCES `nde_requests`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`weldId`) REFERENCES `welds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `requested_welds_by_request` ON `requested_welds` (`requestId`);--> statement-breakpoint
CREATE INDEX `requested_welds_by_weld` ON `requested_welds` (`weldId`);--> statement-breakpoint
CREATE TABLE `attachment_links` (
	`id` text PRIMARY KEY NOT NULL,
	`attachmentId` text NOT NULL,
	`entryId` text,
	`welderId` text,
	FOREIGN KEY (`attachmentId`) REFERENCES `attachments`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`entryId`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`welderId`) REFERENCES `welder_profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachment_links_by_attachment` ON `attachment_links` (`attachmentId`);--> statement-breakpoint
CREATE INDEX `attachment_links_by_entry` ON `attachment_links` (`entryId`);--> statement-breakpoint
CREATE INDEX `attachment_links_by_welder` ON `attachment_links` (`welderId`);--> statement-breakpoint
CREATE TABLE `attachment_pages` (
	`id` text PRIMARY KEY NOT NULL,
	`attachmentId` text NOT NULL,
	`pageNumber` integer NOT NULL,
	`path` text NOT NULL,
	`width` real NOT NULL,
	`height` real NOT NULL,
	FOREIGN KEY (`attachmentId`) REFERENCES `attachments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachment_pages_by_attachment` ON `attachment_pages` (`attachmentId`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`path` text NOT NULL,
	`byteCount` integer NOT NULL,
	`addedAt` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_by_project` ON `attachments` (`projectId`);--> statement-breakpoint
CREATE TABLE `notice_welds` (
	`id` text PRIMARY KEY NOT NULL,
	`noticeId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`weldId` text NOT NULL,
	`weldName` text NOT NULL,
	`findingId` text,
	FOREIGN KEY (`noticeId`) REFERENCES `notices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notice_welds_by_notice` ON `notice_welds` (`noticeId`);--> statement-breakpoint
CREATE INDEX `notice_welds_by_weld` ON `notice_welds` (`weldId`);--> statement-breakpoint
CREATE TABLE `notices` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`createdAt` text NOT NULL,
	`addressee` text,
	`responsibleParty` text,
	`description` text NOT NULL,
	`requirement` text,
	`toldWhom` text,
	`toldHow` text,
	`toldAt` text,
	`responseDue` text,
	`response` text,
	`respondedBy` text,
	`respondedOn` text,
	`correctiveAction` text,
	`disposition` text,
	`closing` text,
	`closingSignaturePath` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notices_by_project` ON `notices` (`projectId`);--> statement-breakpoint
CREATE TABLE `assigned_rejects` (
	`id` text PRIMARY KEY NOT NULL,
	`welder` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `picks` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`weldId` text NOT NULL,
	`weldName` text NOT NULL,
	`method` text NOT NULL,
	`kind` text NOT NULL,
	`lot` text NOT NULL,
	`welder` text,
	`drawnFrom` integer,
	`tracedWeldId` text,
	`tracedWeldName` text,
	`pickedAt` text NOT NULL,
	`pickedBy` text NOT NULL,
	`withdrawnAt` text,
	`withdrawalReason` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `picks_by_project` ON `picks` (`projectId`,`weldId`);--> statement-breakpoint
CREATE TABLE `day_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`dayId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`question` text NOT NULL,
	`answer` text,
	`remark` text,
	FOREIGN KEY (`dayId`) REFERENCES `days`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `day_checks_by_day` ON `day_checks` (`dayId`);--> statement-breakpoint
CREATE TABLE `day_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`dayId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`path` text NOT NULL,
	`smallPath` text NOT NULL,
	`widthPx` integer NOT NULL,
	`heightPx` integer NOT NULL,
	`takenAt` text,
	`caption` text,
	`markup` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`dayId`) REFERENCES `days`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `day_photos_by_day` ON `day_photos` (`dayId`);--> statement-breakpoint
CREATE TABLE `days` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`day` text NOT NULL,
	`inspectorId` text,
	`arrival` text,
	`departure` text,
	`weather` text,
	`people` text,
	`workObserved` text,
	`statement` text,
	`distribution` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`inspectorId`) REFERENCES `inspectors`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `days_by_project` ON `days` (`projectId`,`day`);--> statement-breakpoint
CREATE TABLE `saved_checklists` (
	`name` text PRIMARY KEY NOT NULL,
	`questions` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_statements` (
	`words` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `final_letters` (
	`id` text PRIMARY KEY NOT NULL,
	`addressee` text,
	`subject` text,
	`statement` text,
	`copiesTo` text,
	FOREIGN KEY (`id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deleted_records` (
	`key` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`row` text NOT NULL,
	`deletion` text NOT NULL,
	`firstPath` text,
	`secondPath` text,
	`thirdPath` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `deleted_records_by_project` ON `deleted_records` (`projectId`);--> statement-breakpoint
CREATE TABLE `lost_values` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`recordKey` text NOT NULL,
	`field` text NOT NULL,
	`lost` text NOT NULL,
	`path` text,
	`placedOn` text,
	`subject` text NOT NULL,
	`label` text NOT NULL,
	`words` text NOT NULL,
	`heldBy` text NOT NULL,
	`lostAt` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lost_values_by_project` ON `lost_values` (`projectId`);--> statement-breakpoint
CREATE TABLE `record_stamps` (
	`key` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`stamps` text NOT NULL,
	`wentWith` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `record_stamps_by_project` ON `record_stamps` (`projectId`);--> statement-breakpoint
CREATE INDEX `record_stamps_by_went_with` ON `record_stamps` (`wentWith`);--> statement-breakpoint
CREATE TABLE `seen_changes` (
	`projectId` text NOT NULL,
	`deviceId` text NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`projectId`, `deviceId`),
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `exchanged_files` (
	`projectId` text NOT NULL,
	`path` text NOT NULL,
	`isMissing` integer NOT NULL,
	PRIMARY KEY(`projectId`, `path`),
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `own_devices` (
	`projectId` text PRIMARY KEY NOT NULL,
	`deviceId` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stages_in_hand` (
	`projectId` text PRIMARY KEY NOT NULL,
	`stage` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `incoming_sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`fileName` text NOT NULL,
	`sourcePath` text,
	`fingerprint` text,
	`pageNumber` integer DEFAULT 1 NOT NULL,
	`pageCount` integer DEFAULT 1 NOT NULL,
	`state` text DEFAULT 'unread' NOT NULL,
	`printed` text,
	`typed` text,
	`turns` integer DEFAULT 0 NOT NULL,
	`isTicked` integer,
	`plan` text,
	`failure` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
DROP INDEX `welds_by_code`;--> statement-breakpoint
DROP INDEX `welds_by_age`;--> statement-breakpoint
ALTER TABLE `welds` ADD `line` text;--> statement-breakpoint
ALTER TABLE `welds` ADD `testPackage` text;--> statement-breakpoint
ALTER TABLE `welds` ADD `ownValues` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `welds` ADD `requiredStages` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `welds` ADD `isMadeHere` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `welds` ADD `stages` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `welds` ADD `awaited` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `welds_by_awaited` ON `welds` (`projectId`,`awaited`);--> statement-breakpoint
CREATE UNIQUE INDEX `welds_by_code` ON `welds` (`projectId`,`codeKey`,`drawingId`,`code`);--> statement-breakpoint
CREATE INDEX `welds_by_age` ON `welds` (`projectId`,`isMadeHere`);--> statement-breakpoint
ALTER TABLE `inspectors` ADD `sealPath` text;--> statement-breakpoint
ALTER TABLE `inspectors` ADD `isFromFile` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `inspectors` ADD `heldSignaturePath` text;--> statement-breakpoint
ALTER TABLE `inspectors` ADD `heldSealPath` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `permitNumber` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `asksInspector` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `numberPrefix` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `otherPrefixes` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `requiredStages` text DEFAULT '["VT"]' NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `stageRules` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `continuityMonths` integer;--> statement-breakpoint
ALTER TABLE `projects` ADD `ownFields` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `asksRequiredStages` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `sampling` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `isArchived` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `drawings` ADD `revisionId` text;--> statement-breakpoint
ALTER TABLE `drawings` ADD `quarterTurns` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `revisions` ADD `quarterTurns` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `revisions` ADD `fromCurrent` text;--> statement-breakpoint
ALTER TABLE `status_labels` ADD `isOpenItem` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `closes` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `earlierValues` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `technicianName` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `technicianCert` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `revisionId` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `unseenIds` text;--> statement-breakpoint
ALTER TABLE `hand_statuses` ADD `endedOn` text;--> statement-breakpoint
ALTER TABLE `hand_statuses` ADD `unseenIds` text;--> statement-breakpoint
ALTER TABLE `amendments` ADD `subject` text;--> statement-breakpoint
ALTER TABLE `amendments` ADD `recordId` text;--> statement-breakpoint
ALTER TABLE `amendments` ADD `sequence` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `amendments` ADD `reason` text;--> statement-breakpoint
ALTER TABLE `amendments` ADD `printedReasons` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `amendments` ADD `isRestoration` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `amendments` ADD `filterValues` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `printed_records` ADD `subject` text;--> statement-breakpoint
ALTER TABLE `printed_records` ADD `filterValues` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `choices` text;--> statement-breakpoint
ALTER TABLE `reports` ADD `printedSubjects` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `reasonIds` text;--> statement-breakpoint
ALTER TABLE `reports` ADD `kind` text;--> statement-breakpoint
ALTER TABLE `reports` ADD `series` text DEFAULT 'report' NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `recordId` text;--> statement-breakpoint
ALTER TABLE `reports` ADD `issue` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `inspectorName` text;--> statement-breakpoint
ALTER TABLE `reports` ADD `prefix` text;--> statement-breakpoint
ALTER TABLE `issued_numbers` ADD `prefix` text;--> statement-breakpoint
ALTER TABLE `issued_numbers` ADD `isMerged` integer DEFAULT false NOT NULL;