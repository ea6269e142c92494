ALTER TABLE `room_saves` ADD `folders` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `room_saves` DROP COLUMN `saved_bytes`;--> statement-breakpoint
UPDATE `room_saves` SET `folders` = (
	SELECT json_group_array(json_array(item_index, 1)) FROM (
		SELECT first_index + position - first_position AS item_index
		FROM (
			SELECT value ->> 0 AS first_index, value ->> 1 AS length,
				sum(value ->> 1) OVER (ORDER BY key) - (value ->> 1) AS first_position
			FROM json_each(room_saves.indexes)
		)
		JOIN transfer_items ON position BETWEEN first_position AND first_position + length - 1
		WHERE transfer_items.transfer_id = room_saves.transfer_id AND type = 'folder'
		ORDER BY item_index
	)
);
