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