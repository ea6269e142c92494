CREATE TABLE `hosted_rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`session_key` text NOT NULL,
	`host_name` text NOT NULL,
	`port` integer NOT NULL,
	`inbox` text,
	`locked` integer NOT NULL,
	`created_at` integer NOT NULL,
	`used_at` integer NOT NULL,
	`owner` text
);
--> statement-breakpoint
CREATE TABLE `joined_rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`host` text NOT NULL,
	`port` integer NOT NULL,
	`host_fingerprint` text NOT NULL,
	`host_name` text NOT NULL,
	`key_salt` text NOT NULL,
	`name` text NOT NULL,
	`inbox` text,
	`auto_save` integer NOT NULL,
	`is_member` integer NOT NULL,
	`created_at` integer NOT NULL,
	`owner` text
);
--> statement-breakpoint
CREATE TABLE `room_drops` (
	`room_id` text NOT NULL,
	`id` text NOT NULL,
	`number` integer NOT NULL,
	`sender_id` text NOT NULL,
	`sender_name` text NOT NULL,
	`created_at` integer NOT NULL,
	`transfer_id` text,
	`inbox` text,
	`selection` text,
	`items` text NOT NULL,
	`withdrawn_items` text NOT NULL,
	`withdrawn` integer NOT NULL,
	PRIMARY KEY(`room_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `room_members` (
	`room_id` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`platform` text NOT NULL,
	`joined_at` integer NOT NULL,
	`removed` integer NOT NULL,
	PRIMARY KEY(`room_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `room_saves` (
	`transfer_id` text PRIMARY KEY NOT NULL,
	`room_id` text NOT NULL,
	`drop_id` text NOT NULL,
	`indexes` text NOT NULL,
	`saved` text NOT NULL,
	`saved_bytes` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `room_saves_by_room` ON `room_saves` (`room_id`);--> statement-breakpoint
CREATE TABLE `room_thumbnails` (
	`room_id` text NOT NULL,
	`drop_id` text NOT NULL,
	`position` integer NOT NULL,
	`jpeg` text,
	PRIMARY KEY(`room_id`, `drop_id`, `position`)
);
--> statement-breakpoint
CREATE TABLE `vault_lock` (
	`id` integer PRIMARY KEY NOT NULL,
	`salt` text NOT NULL,
	`passcode_hash` text NOT NULL,
	`biometrics_enabled` integer DEFAULT false NOT NULL,
	`wrong_entries` integer DEFAULT 0 NOT NULL,
	`retry_at` integer
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`alias` text,
	`public_key` text NOT NULL,
	`platform` text NOT NULL,
	`last_seen_at` integer NOT NULL,
	`trusted` integer DEFAULT false NOT NULL,
	`paired` integer DEFAULT false NOT NULL,
	`one_tap` integer DEFAULT false NOT NULL,
	`host` text,
	`port` integer
);
--> statement-breakpoint
CREATE TABLE `received_files` (
	`id` text PRIMARY KEY NOT NULL,
	`transfer_id` text,
	`local_uri` text NOT NULL,
	`name` text NOT NULL,
	`relative_path` text NOT NULL,
	`search_text` text NOT NULL,
	`kind` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`modified_at` integer NOT NULL,
	`received_at` integer NOT NULL,
	`sender_name` text,
	`is_message` integer DEFAULT false NOT NULL,
	`still_id` text,
	`is_private` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `received_files_by_time` ON `received_files` (`is_private`,`received_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `temporaries` (
	`uri` text NOT NULL,
	`holder` text NOT NULL,
	PRIMARY KEY(`uri`, `holder`)
);
--> statement-breakpoint
CREATE TABLE `transfer_items` (
	`transfer_id` text NOT NULL,
	`position` integer NOT NULL,
	`type` text NOT NULL,
	`relative_path` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`modified_at` integer NOT NULL,
	`is_clip` integer DEFAULT false NOT NULL,
	`source` text,
	`is_copy` integer DEFAULT false NOT NULL,
	`status` text DEFAULT 'queued' NOT NULL,
	`bytes_done` integer DEFAULT 0 NOT NULL,
	`sha256` text,
	`error_code` text,
	`saved_as` text,
	`hidden` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`transfer_id`, `position`)
);
--> statement-breakpoint
CREATE TABLE `transfer_roots` (
	`transfer_id` text NOT NULL,
	`name` text NOT NULL,
	`saved_as` text NOT NULL,
	PRIMARY KEY(`transfer_id`, `name`)
);
--> statement-breakpoint
CREATE TABLE `transfers` (
	`id` text PRIMARY KEY NOT NULL,
	`offer_id` text NOT NULL,
	`direction` text NOT NULL,
	`peer_id` text NOT NULL,
	`peer_name` text NOT NULL,
	`peer_platform` text NOT NULL,
	`mode` text NOT NULL,
	`status` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`item_count` integer DEFAULT 0 NOT NULL,
	`done_count` integer DEFAULT 0 NOT NULL,
	`failed_count` integer DEFAULT 0 NOT NULL,
	`total_bytes` integer DEFAULT 0 NOT NULL,
	`sent_bytes` integer DEFAULT 0 NOT NULL,
	`started_at` integer NOT NULL,
	`accepted_at` integer,
	`ended_at` integer,
	`error_code` text,
	`error_detail` text,
	`digest` text,
	`selection` text,
	`inbox` text,
	`attempt` integer DEFAULT 0 NOT NULL,
	`pause_turn` integer DEFAULT 0 NOT NULL,
	`owes_ending` integer DEFAULT false NOT NULL,
	`owner` text,
	`cleared` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transfers_by_start` ON `transfers` (`started_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `transfers_by_offer` ON `transfers` (`peer_id`,`offer_id`,`direction`);