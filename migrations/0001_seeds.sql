INSERT INTO `status_labels` (`id`, `name`, `colorHex`, `mark`, `sortOrder`) VALUES
	('pending', 'Pending', '#E5E7EB', 'dots', 1),
	('accepted', 'Accepted', '#007A5E', 'tick', 2),
	('rejected', 'Rejected', '#8B0000', 'cross', 3),
	('repair-required', 'Repair required', '#E68A00', 'exclamation', 4),
	('hold', 'Hold', '#F0E442', 'pause', 5);
--> statement-breakpoint
INSERT INTO `dispositions` (`id`, `name`, `statusId`, `sortOrder`) VALUES
	('accept', 'Accept', 'accepted', 1),
	('reject', 'Reject', 'rejected', 2),
	('repair', 'Repair', 'repair-required', 3),
	('hold', 'Hold', 'hold', 4);
--> statement-breakpoint
INSERT INTO `branding` (`id`) VALUES (1);
--> statement-breakpoint
INSERT INTO `entitlement` (`id`, `isPro`) VALUES (1, 0);
