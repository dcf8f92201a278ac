PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_welds` (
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
	`followUpDue` text,
	`statusId` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`drawingId`) REFERENCES `drawings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`replacesId`) REFERENCES `welds`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
INSERT INTO `__new_welds`("id", "projectId", "drawingId", "code", "pinX", "pinY", "balloonX", "balloonY", "jointType", "process", "welders", "size", "specRef", "weldType", "wps", "heatNumbers", "weldDate", "spool", "location", "shopOrField", "material", "thickness", "remarks", "loggedDrawing", "cutOutOn", "replacesId", "createdAt", "codeKey", "sortKey", "searchKey", "welderKeys", "followUpDue", "statusId") SELECT "id", "projectId", "drawingId", "code", "pinX", "pinY", "balloonX", "balloonY", "jointType", "process", "welders", "size", "specRef", "weldType", "wps", "heatNumbers", "weldDate", "spool", "location", "shopOrField", "material", "thickness", "remarks", "loggedDrawing", "cutOutOn", "replacesId", "createdAt", "codeKey", "sortKey", "searchKey", "welderKeys", "followUpDue", "statusId" FROM `welds`;--> statement-breakpoint
DROP TABLE `welds`;--> statement-breakpoint
ALTER TABLE `__new_welds` RENAME TO `welds`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE UNIQUE INDEX `welds_by_code` ON `welds` (`projectId`,`codeKey`,`drawingId`);--> statement-breakpoint
CREATE INDEX `welds_by_age` ON `welds` (`projectId`);--> statement-breakpoint
CREATE INDEX `welds_by_status` ON `welds` (`projectId`,`statusId`,`drawingId`);--> statement-breakpoint
CREATE INDEX `welds_by_follow_up` ON `welds` (`projectId`,`followUpDue`);--> statement-breakpoint
CREATE INDEX `welds_by_replaced` ON `welds` (`replacesId`);--> statement-breakpoint
CREATE INDEX `welds_in_order` ON `welds` (`projectId`,`sortKey`);--> statement-breakpoint
CREATE INDEX `welds_by_drawing` ON `welds` (`drawingId`,`sortKey`);