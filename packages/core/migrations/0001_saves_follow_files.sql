ALTER TABLE `room_saves` ADD `folders` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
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
);--> statement-breakpoint
/* After Clear History only Files tells: with no saved byte missing, what it lacks is folders. */
UPDATE `room_saves` SET `folders` = (
	WITH RECURSIVE items (item_index, position, remaining) AS (
		SELECT value ->> 0, sum(value ->> 1) OVER (ORDER BY key) - (value ->> 1), value ->> 1
		FROM json_each(room_saves.indexes)
		UNION ALL
		SELECT item_index + 1, position + 1, remaining - 1 FROM items WHERE remaining > 1
	)
	SELECT json_group_array(json_array(item_index, 1)) FROM (
		SELECT item_index FROM items
		WHERE printf('%.28s%08x', room_saves.transfer_id, position) NOT IN (SELECT id FROM received_files)
			AND EXISTS (
				SELECT 1 FROM json_each(room_saves.saved)
				WHERE item_index - (value ->> 0) BETWEEN 0 AND (value ->> 1) - 1
			)
		ORDER BY item_index
	)
)
WHERE transfer_id NOT IN (SELECT transfer_id FROM transfer_items) AND saved_bytes <= (
	SELECT total(size_bytes) FROM received_files
	WHERE id BETWEEN printf('%.28s00000000', room_saves.transfer_id)
		AND printf('%.28sffffffff', room_saves.transfer_id)
);--> statement-breakpoint
ALTER TABLE `room_saves` DROP COLUMN `saved_bytes`;
