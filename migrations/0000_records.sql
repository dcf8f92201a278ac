CREATE TABLE `inspectors` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`certNumber` text,
	`certExpiry` text,
	`company` text,
	`signaturePath` text,
	`isSample` integer DEFAULT false NOT NULL,
	`isArchived` integer DEFAULT false NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`client` text,
	`site` text,
	`jobNumber` text,
	`inspectorId` text NOT NULL,
	`startDate` text,
	`scopeNotes` text,
	`examination` text DEFAULT '{}' NOT NULL,
	`weldIdScope` text DEFAULT 'project' NOT NULL,
	`isSample` integer DEFAULT false NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeCount` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`inspectorId`) REFERENCES `inspectors`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `drawings` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`title` text NOT NULL,
	`number` text,
	`revision` text,
	`imagePath` text NOT NULL,
	`thumbnailPath` text NOT NULL,
	`pdfPath` text,
	`widthPx` integer NOT NULL,
	`heightPx` integer NOT NULL,
	`sourceType` text NOT NULL,
	`sourcePage` integer,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `drawings_by_project` ON `drawings` (`projectId`,`sortOrder`);--> statement-breakpoint
CREATE TABLE `revisions` (
	`id` text PRIMARY KEY NOT NULL,
	`drawingId` text NOT NULL,
	`sequence` integer NOT NULL,
	`revision` text,
	`imagePath` text NOT NULL,
	`thumbnailPath` text NOT NULL,
	`pdfPath` text,
	`widthPx` integer NOT NULL,
	`heightPx` integer NOT NULL,
	`sourceType` text NOT NULL,
	`sourcePage` integer,
	`endedAt` text NOT NULL,
	`toNext` text,
	FOREIGN KEY (`drawingId`) REFERENCES `drawings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `revisions_by_drawing` ON `revisions` (`drawingId`,`sequence`);--> statement-breakpoint
CREATE TABLE `branding` (
	`id` integer PRIMARY KEY NOT NULL,
	`logoPath` text,
	`companyName` text,
	`footerText` text
);
--> statement-breakpoint
CREATE TABLE `dispositions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`statusId` text,
	`sortOrder` integer NOT NULL,
	`isHidden` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`statusId`) REFERENCES `status_labels`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `log_mappings` (
	`headingsKey` text PRIMARY KEY NOT NULL,
	`mapping` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pick_lists` (
	`name` text PRIMARY KEY NOT NULL,
	`words` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `status_labels` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`colorHex` text NOT NULL,
	`mark` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`isHidden` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `logged_welds` (
	`id` text PRIMARY KEY NOT NULL,
	`last` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `welds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `revision_pins` (
	`revisionId` text NOT NULL,
	`weldId` text NOT NULL,
	`pinX` real,
	`pinY` real,
	`balloonX` real,
	`balloonY` real,
	PRIMARY KEY(`revisionId`, `weldId`),
	FOREIGN KEY (`revisionId`) REFERENCES `revisions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`weldId`) REFERENCES `welds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `revision_pins_by_weld` ON `revision_pins` (`weldId`);--> statement-breakpoint
CREATE TABLE `welds` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`drawingId` text,
	`code` text NOT NULL,
	`pinX` real,
	`pinY` real,
	`balloonX` real,
	`balloonY` real,
	`jointType` text,
	`process` text,
	`welders` text NOT NULL,
	`size` text,
	`specRef` text,
	`weldType` text,
	`wps` text,
	`heatNumbers` text NOT NULL,
	`weldDate` text,
	`spool` text,
	`location` text,
	`shopOrField` text,
	`material` text,
	`thickness` text,
	`remarks` text,
	`loggedDrawing` text,
	`cutOutOn` text,
	`replacesId` text,
	`createdAt` text NOT NULL,
	`codeKey` text NOT NULL,
	`sortKey` text NOT NULL,
	`searchKey` text NOT NULL,
	`welderKeys` text NOT NULL,
	`statusMethod` text,
	`otherResults` text NOT NULL,
	`followUpDue` text,
	`listedUnder` text NOT NULL,
	`statusId` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`drawingId`) REFERENCES `drawings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`replacesId`) REFERENCES `welds`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`statusId`) REFERENCES `status_labels`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `welds_by_code` ON `welds` (`projectId`,`codeKey`,`drawingId`);--> statement-breakpoint
CREATE INDEX `welds_by_age` ON `welds` (`projectId`);--> statement-breakpoint
CREATE INDEX `welds_by_standing` ON `welds` (`projectId`,`listedUnder`,`drawingId`);--> statement-breakpoint
CREATE INDEX `welds_by_follow_up` ON `welds` (`projectId`,`followUpDue`);--> statement-breakpoint
CREATE INDEX `welds_by_replaced` ON `welds` (`replacesId`);--> statement-breakpoint
CREATE INDEX `welds_in_order` ON `welds` (`projectId`,`sortKey`);--> statement-breakpoint
CREATE INDEX `welds_by_drawing` ON `welds` (`drawingId`,`sortKey`);--> statement-breakpoint
CREATE TABLE `dimensions` (
	`entryId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`label` text NOT NULL,
	`value` text NOT NULL,
	`required` text NOT NULL,
	`unit` text NOT NULL,
	PRIMARY KEY(`entryId`, `sortOrder`),
	FOREIGN KEY (`entryId`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`weldId` text NOT NULL,
	`sequence` integer NOT NULL,
	`kind` text NOT NULL,
	`method` text NOT NULL,
	`reportNumber` text,
	`discontinuities` text NOT NULL,
	`repair` text,
	`performedAt` text NOT NULL,
	`observation` text,
	`dispositionId` text,
	`specRef` text,
	`followUpDate` text,
	`notes` text,
	`inspectorId` text,
	`importedFrom` text,
	`createdAt` text NOT NULL,
	`editedAt` text,
	`dispositionName` text,
	`statusId` text,
	`statusName` text,
	`inspectorName` text NOT NULL,
	`inspectorCert` text,
	`welders` text NOT NULL,
	`drawingRevision` text,
	FOREIGN KEY (`weldId`) REFERENCES `welds`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`dispositionId`) REFERENCES `dispositions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`inspectorId`) REFERENCES `inspectors`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`statusId`) REFERENCES `status_labels`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `entries_by_weld` ON `entries` (`weldId`);--> statement-breakpoint
CREATE TABLE `hand_statuses` (
	`id` text PRIMARY KEY NOT NULL,
	`weldId` text NOT NULL,
	`sequence` integer NOT NULL,
	`statusId` text NOT NULL,
	`statusName` text NOT NULL,
	`setAt` text NOT NULL,
	`hasEnded` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`weldId`) REFERENCES `welds`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`statusId`) REFERENCES `status_labels`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `hand_statuses_by_weld` ON `hand_statuses` (`weldId`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`entryId` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`path` text NOT NULL,
	`smallPath` text NOT NULL,
	`widthPx` integer NOT NULL,
	`heightPx` integer NOT NULL,
	`takenAt` text,
	`caption` text,
	`markup` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`entryId`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_entry` ON `photos` (`entryId`,`sortOrder`);--> statement-breakpoint
CREATE TABLE `amendments` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`weldId` text NOT NULL,
	`weldCode` text NOT NULL,
	`drawingId` text,
	`drawingName` text,
	`entryName` text,
	`madeAt` text NOT NULL,
	`isDeletion` integer NOT NULL,
	`changes` text NOT NULL,
	`reportNumbers` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `amendments_by_project` ON `amendments` (`projectId`);--> statement-breakpoint
CREATE INDEX `amendments_by_weld` ON `amendments` (`weldId`);--> statement-breakpoint
CREATE TABLE `printed_records` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`weldId` text NOT NULL,
	`reportNumbers` text NOT NULL,
	`record` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `printed_records_by_project` ON `printed_records` (`projectId`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`number` text NOT NULL,
	`title` text NOT NULL,
	`generatedAt` text NOT NULL,
	`issuedAt` text,
	`pdfPath` text,
	`pageCount` integer NOT NULL,
	`byteCount` integer NOT NULL,
	`format` text NOT NULL,
	`basis` text,
	`includedDrawingIds` text NOT NULL,
	`signaturePath` text,
	`printedIds` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reports_by_project` ON `reports` (`projectId`);--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`isPro` integer NOT NULL,
	`plan` text,
	`checkedAt` text,
	`missingSince` text,
	`simulation` text
);
--> statement-breakpoint
CREATE TABLE `form_draft_files` (
	`draftKey` text NOT NULL,
	`path` text NOT NULL,
	FOREIGN KEY (`draftKey`) REFERENCES `form_drafts`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `form_drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`draft` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `issued_numbers` (
	`seriesId` text NOT NULL,
	`number` text NOT NULL,
	PRIMARY KEY(`seriesId`, `number`)
);
--> statement-breakpoint
CREATE TABLE `last_backups` (
	`projectId` text PRIMARY KEY NOT NULL,
	`backedUpAt` text NOT NULL,
	`changeCount` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `loose_files` (
	`path` text PRIMARY KEY NOT NULL,
	`isReleased` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `project_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`seriesId` text NOT NULL
);
