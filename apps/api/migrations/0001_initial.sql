CREATE TYPE "public"."platform" AS ENUM('ios', 'android', 'web');--> statement-breakpoint
CREATE TYPE "public"."call_outcome" AS ENUM('ringing', 'answered', 'missed', 'declined', 'door_opened');--> statement-breakpoint
CREATE TYPE "public"."community_content_kind" AS ENUM('post', 'listing', 'comment', 'recommendation', 'message');--> statement-breakpoint
CREATE TYPE "public"."community_message_type" AS ENUM('text', 'unit', 'reserved', 'released', 'sold');--> statement-breakpoint
CREATE TYPE "public"."community_listing_category" AS ENUM('furniture', 'appliances', 'electronics', 'home', 'kids', 'fashion', 'sports', 'books', 'hobbies', 'plants', 'other');--> statement-breakpoint
CREATE TYPE "public"."community_listing_condition" AS ENUM('new', 'like_new', 'good', 'fair');--> statement-breakpoint
CREATE TYPE "public"."community_listing_status" AS ENUM('available', 'reserved', 'sold', 'expired');--> statement-breakpoint
CREATE TYPE "public"."community_listing_type" AS ENUM('sale', 'giveaway', 'request');--> statement-breakpoint
CREATE TYPE "public"."community_member_status" AS ENUM('active', 'left', 'moved_out');--> statement-breakpoint
CREATE TYPE "public"."community_decision" AS ENUM('keep', 'remove');--> statement-breakpoint
CREATE TYPE "public"."community_report_reason" AS ENUM('spam', 'harassment', 'doxxing', 'threat', 'scam', 'prohibited_goods', 'other');--> statement-breakpoint
CREATE TYPE "public"."community_target_type" AS ENUM('post', 'listing', 'comment', 'recommendation', 'message', 'member');--> statement-breakpoint
CREATE TYPE "public"."community_notification_type" AS ENUM('comment', 'reply', 'answer_accepted', 'saved_search_match', 'content_approved', 'content_removed', 'restriction_lifted');--> statement-breakpoint
CREATE TYPE "public"."community_post_type" AS ENUM('discussion', 'question', 'lost', 'found', 'poll');--> statement-breakpoint
CREATE TYPE "public"."community_provider_category" AS ENUM('aircon', 'plumbing', 'electrical', 'handyman', 'cleaning', 'renovation', 'moving', 'pest_control', 'tuition', 'health', 'pets', 'food', 'other');--> statement-breakpoint
CREATE TYPE "public"."access_method" AS ENUM('app', 'widget', 'call', 'pass');--> statement-breakpoint
CREATE TYPE "public"."access_reason" AS ENUM('request_expired', 'unknown_code', 'revoked', 'feature_disabled', 'resident_not_approved', 'unit_inactive', 'pass_paused', 'not_started', 'expired', 'door_not_allowed', 'used_up', 'duplicate_scan', 'marked_offline', 'agent_absent', 'command_refused', 'relay_failed', 'ack_timeout');--> statement-breakpoint
CREATE TYPE "public"."access_result" AS ENUM('ok', 'denied', 'offline');--> statement-breakpoint
CREATE TYPE "public"."door_kind" AS ENUM('gate', 'door', 'lift', 'carpark');--> statement-breakpoint
CREATE TYPE "public"."hardware_kind" AS ENUM('door_agent', 'reader', 'panel');--> statement-breakpoint
CREATE TYPE "public"."feature" AS ENUM('intercom', 'access', 'passes', 'notices', 'community');--> statement-breakpoint
CREATE TYPE "public"."unit_access_status" AS ENUM('active', 'suspended', 'pending');--> statement-breakpoint
CREATE TYPE "public"."guard_log_type" AS ENUM('visitor', 'delivery');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'zh', 'ms');--> statement-breakpoint
CREATE TYPE "public"."pass_kind" AS ENUM('guest', 'delivery', 'group', 'recurring');--> statement-breakpoint
CREATE TYPE "public"."resident_role" AS ENUM('owner', 'tenant');--> statement-breakpoint
CREATE TYPE "public"."resident_status" AS ENUM('pending', 'approved', 'rejected', 'removed');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('manager', 'guard');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"description" text NOT NULL,
	"target_id" uuid,
	"resident_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_leases" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"resident_id" uuid,
	"staff_id" uuid,
	"platform" "platform" NOT NULL,
	"name" text NOT NULL,
	"session_token_hash" text NOT NULL,
	"session_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_token_hash" text,
	"refresh_expires_at" timestamp (3) with time zone,
	"previous_refresh_token_hash" text,
	"rotation_salt" text,
	"rotated_at" timestamp (3) with time zone,
	"retry_key_hash" text,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_session_token_key" UNIQUE("session_token_hash"),
	CONSTRAINT "devices_refresh_token_key" UNIQUE("refresh_token_hash"),
	CONSTRAINT "devices_previous_refresh_token_key" UNIQUE("previous_refresh_token_hash"),
	CONSTRAINT "devices_owner_check" CHECK (num_nonnulls("devices"."resident_id", "devices"."staff_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registration_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"mobile" text NOT NULL,
	"platform" "platform" NOT NULL,
	"device_name" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"panel_id" uuid NOT NULL,
	"door_id" uuid NOT NULL,
	"video_session_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"outcome" "call_outcome" NOT NULL,
	"was_busy" boolean DEFAULT false NOT NULL,
	"resident_id" uuid,
	"device_id" uuid,
	"has_audio" boolean DEFAULT false NOT NULL,
	"declined_device_ids" uuid[] DEFAULT '{}' NOT NULL,
	"snapshot_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "calls_ringing_check" CHECK ("calls"."outcome" <> 'ringing' or num_nonnulls("calls"."device_id", "calls"."ended_at") = 0)
);
--> statement-breakpoint
CREATE TABLE "community_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"reply_to_id" uuid,
	"thread_sequence" integer NOT NULL,
	"provider_id" uuid,
	"is_accepted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_bookmarks" (
	"content_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "community_bookmarks_pk" PRIMARY KEY("content_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "community_contents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "community_contents_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"estate_id" uuid NOT NULL,
	"kind" "community_content_kind" NOT NULL,
	"container_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"audience_block" text,
	"recipient_id" uuid,
	"message_type" "community_message_type",
	"moderation" jsonb,
	"held_term" jsonb,
	"is_kept" boolean DEFAULT false NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"search_vector" "tsvector",
	CONSTRAINT "community_contents_message_check" CHECK (num_nonnulls("community_contents"."recipient_id", "community_contents"."message_type") = case "community_contents"."kind" when 'message' then 2 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "community_reactions" (
	"content_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "community_reactions_pk" PRIMARY KEY("content_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "community_participants" (
	"conversation_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"subject_id" uuid,
	"started_at" timestamp (3) with time zone,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"is_muted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "community_participants_pk" PRIMARY KEY("conversation_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "community_listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" "community_listing_type" NOT NULL,
	"category" "community_listing_category" NOT NULL,
	"condition" "community_listing_condition",
	"price_cents" integer,
	"status" "community_listing_status" DEFAULT 'available' NOT NULL,
	"buyer_conversation_id" uuid,
	CONSTRAINT "community_listings_price_check" CHECK (coalesce("community_listings"."price_cents" >= 0, "community_listings"."type" = 'request')),
	CONSTRAINT "community_listings_buyer_check" CHECK ("community_listings"."buyer_conversation_id" is null or "community_listings"."status" in ('reserved', 'sold'))
);
--> statement-breakpoint
CREATE TABLE "community_blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "community_blocks_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "community_blocks_self_check" CHECK ("community_blocks"."blocker_id" <> "community_blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "community_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"resident_id" uuid,
	"status" "community_member_status" NOT NULL,
	"display_name" text NOT NULL,
	"photo_id" uuid,
	"block" text NOT NULL,
	"is_block_visible" boolean DEFAULT true NOT NULL,
	"is_profile_removed" boolean DEFAULT false NOT NULL,
	"push_settings" jsonb DEFAULT '{"messages":true,"replies":true,"savedSearches":true}'::jsonb NOT NULL,
	"restricted_until" timestamp (3) with time zone,
	"restriction_rule" text,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "community_members_estate_id_key" UNIQUE("estate_id","id")
);
--> statement-breakpoint
CREATE TABLE "community_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"decision" "community_decision" NOT NULL,
	"rule" text,
	"restricted_until" timestamp (3) with time zone,
	"was_kept" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"lifted_at" timestamp (3) with time zone,
	"undone_at" timestamp (3) with time zone,
	CONSTRAINT "community_actions_rule_check" CHECK (("community_actions"."decision" = 'remove') = ("community_actions"."rule" is not null))
);
--> statement-breakpoint
CREATE TABLE "community_cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"estate_id" uuid NOT NULL,
	"target_type" "community_target_type" NOT NULL,
	"author_id" uuid NOT NULL,
	"opened_at" timestamp (3) with time zone,
	"is_urgent" boolean DEFAULT false NOT NULL,
	"digest_sent_at" timestamp (3) with time zone,
	"escalated_at" timestamp (3) with time zone,
	"last_action_id" uuid,
	"purge_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "community_reports_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"case_id" uuid NOT NULL,
	"reporter_id" uuid,
	"unit_id" uuid,
	"reason" "community_report_reason",
	"note" text DEFAULT '' NOT NULL,
	"is_urgent" boolean DEFAULT false NOT NULL,
	"held_term" jsonb,
	"snapshot" jsonb NOT NULL,
	"action_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "community_reports_source_check" CHECK (num_nonnulls("community_reports"."reason", "community_reports"."held_term") = 1)
);
--> statement-breakpoint
CREATE TABLE "community_notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"recipient_id" uuid NOT NULL,
	"type" "community_notification_type" NOT NULL,
	"target_type" "community_target_type" NOT NULL,
	"content_id" uuid,
	"rule" text,
	"restricted_until" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_poll_votes" (
	"post_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"option_index" smallint NOT NULL,
	"voted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "community_poll_votes_pk" PRIMARY KEY("post_id","unit_id")
);
--> statement-breakpoint
CREATE TABLE "community_posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" "community_post_type" NOT NULL,
	"is_resolved" boolean DEFAULT false NOT NULL,
	"poll_options" text[],
	"poll_closes_at" timestamp (3) with time zone,
	CONSTRAINT "community_posts_poll_check" CHECK (num_nonnulls("community_posts"."poll_options", "community_posts"."poll_closes_at") = case "community_posts"."type" when 'poll' then 2 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "community_providers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"category" "community_provider_category" NOT NULL,
	CONSTRAINT "community_providers_phone_key" UNIQUE("estate_id","phone")
);
--> statement-breakpoint
CREATE TABLE "community_recommendations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"unit_id" uuid NOT NULL,
	"comment_id" uuid
);
--> statement-breakpoint
CREATE TABLE "community_quota_usages" (
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"use_count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "community_quota_usages_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
CREATE TABLE "community_saved_searches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"query" text NOT NULL,
	"text_query" text,
	"type" "community_listing_type",
	"category" "community_listing_category",
	"min_price_cents" integer,
	"max_price_cents" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "door_alerts" (
	"door_id" uuid PRIMARY KEY NOT NULL,
	"unreachable_since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"unit_id" uuid,
	"door_id" uuid,
	"resident_id" uuid,
	"staff_id" uuid,
	"hardware_device_id" uuid,
	"pass_id" uuid,
	"visit_id" uuid,
	"call_id" uuid,
	"method" "access_method" NOT NULL,
	"result" "access_result" NOT NULL,
	"reason" "access_reason",
	"pending_until" timestamp (3) with time zone,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "access_events_reason_check" CHECK (("access_events"."result" = 'ok') = ("access_events"."reason" is null))
);
--> statement-breakpoint
CREATE TABLE "agent_connections" (
	"agent_id" uuid PRIMARY KEY NOT NULL,
	"socket_id" text NOT NULL,
	"boot_id" uuid NOT NULL,
	"uptime_ms" bigint NOT NULL,
	"reported_at" timestamp (3) with time zone,
	"last_seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "door_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"door_id" uuid NOT NULL,
	"block" text,
	"unit_id" uuid,
	CONSTRAINT "door_grants_scope_key" UNIQUE NULLS NOT DISTINCT("door_id","unit_id","block"),
	CONSTRAINT "door_grants_scope_check" CHECK (num_nonnulls("door_grants"."block", "door_grants"."unit_id") <= 1)
);
--> statement-breakpoint
CREATE TABLE "doors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" "door_kind" NOT NULL,
	"is_perimeter" boolean NOT NULL,
	"is_visitor_accessible" boolean NOT NULL,
	"is_marked_offline" boolean DEFAULT false NOT NULL,
	"controller_id" uuid,
	"removed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "doors_estate_id_key" UNIQUE("estate_id","id")
);
--> statement-breakpoint
CREATE TABLE "hardware_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"kind" "hardware_kind" NOT NULL,
	"name" text NOT NULL,
	"token_hash" text NOT NULL,
	"door_id" uuid,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hardware_devices_token_key" UNIQUE("token_hash"),
	CONSTRAINT "hardware_devices_estate_id_key" UNIQUE("estate_id","id"),
	CONSTRAINT "hardware_devices_door_check" CHECK (("hardware_devices"."kind" = 'door_agent') = ("hardware_devices"."door_id" is null))
);
--> statement-breakpoint
CREATE TABLE "estates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"region" text DEFAULT 'SG' NOT NULL,
	"enabled_features" "feature"[] NOT NULL,
	"contacts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"block" text NOT NULL,
	"number" text NOT NULL,
	"access_status" "unit_access_status" DEFAULT 'active' NOT NULL,
	"suspension_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "units_estate_id_key" UNIQUE("estate_id","id"),
	CONSTRAINT "units_address_key" UNIQUE("estate_id","block","number")
);
--> statement-breakpoint
CREATE TABLE "file_references" (
	"file_id" uuid NOT NULL,
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "file_references_pk" PRIMARY KEY("owner_id","owner_type","file_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"name" text NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"was_attached" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guard_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"type" "guard_log_type" NOT NULL,
	"note" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legacy_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"legacy_id" text NOT NULL,
	"name" text,
	"mobile" text,
	"unit_id" uuid NOT NULL,
	"role" "resident_role" NOT NULL,
	"door_ids" uuid[] NOT NULL,
	"resident_id" uuid,
	"imported_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "legacy_accounts_legacy_id_key" UNIQUE("estate_id","legacy_id"),
	CONSTRAINT "legacy_accounts_used_check" CHECK (num_nulls("legacy_accounts"."name", "legacy_accounts"."mobile") = 2 * num_nonnulls("legacy_accounts"."used_at"))
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"summary" text NOT NULL,
	"attachments" jsonb NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notice_read_marks" (
	"resident_id" uuid NOT NULL,
	"notice_id" uuid NOT NULL,
	CONSTRAINT "notice_read_marks_pk" PRIMARY KEY("resident_id","notice_id")
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"resident_id" uuid PRIMARY KEY NOT NULL,
	"calls" boolean DEFAULT true NOT NULL,
	"notices" boolean DEFAULT true NOT NULL,
	"visitors_deliveries" boolean DEFAULT true NOT NULL,
	"pass_used" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"resident_id" uuid NOT NULL,
	"language" "language" NOT NULL,
	CONSTRAINT "push_tokens_device_key" UNIQUE("device_id")
);
--> statement-breakpoint
CREATE TABLE "pass_groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"max_entries" integer NOT NULL,
	"door_ids" uuid[] NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title" text,
	CONSTRAINT "pass_groups_estate_id_key" UNIQUE("estate_id","id")
);
--> statement-breakpoint
CREATE TABLE "pass_quotas" (
	"unit_id" uuid PRIMARY KEY NOT NULL,
	"reserved_count" integer NOT NULL,
	"open_count" integer NOT NULL,
	CONSTRAINT "pass_quotas_limit_check" CHECK ("pass_quotas"."open_count" <= 200)
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"max_entries" integer NOT NULL,
	"door_ids" uuid[] NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" "pass_kind" NOT NULL,
	"visitor_name" text,
	"plate" text,
	"search_terms" "tsvector" NOT NULL,
	"group_id" uuid,
	"guest_index" integer,
	"shared_at" timestamp (3) with time zone,
	"schedule" jsonb,
	"code_hash" text NOT NULL,
	"link_token_hash" text NOT NULL,
	"short_code_hash" text,
	"encrypted_credentials" text NOT NULL,
	"used_entries" integer DEFAULT 0 NOT NULL,
	"occurrence_starts_at" timestamp (3) with time zone,
	"visits" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"visit_ends_at" timestamp (3) with time zone,
	"door_reads" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"refusal_notified_at" timestamp (3) with time zone,
	"version" integer DEFAULT 0 NOT NULL,
	"closes_at" timestamp (3) with time zone GENERATED ALWAYS AS (least(ends_at, revoked_at, case when schedule is null and used_entries >= max_entries then visit_ends_at end)) STORED NOT NULL,
	CONSTRAINT "passes_code_key" UNIQUE("code_hash"),
	CONSTRAINT "passes_link_token_key" UNIQUE("link_token_hash"),
	CONSTRAINT "passes_short_code_key" UNIQUE("short_code_hash"),
	CONSTRAINT "passes_entries_check" CHECK ("passes"."max_entries" between 1 and 20 and "passes"."used_entries" between 0 and "passes"."max_entries"),
	CONSTRAINT "passes_window_check" CHECK ("passes"."ends_at" > "passes"."starts_at" and ("passes"."schedule" is not null or "passes"."ends_at" - "passes"."starts_at" <= 168 * interval '1 hour')),
	CONSTRAINT "passes_kind_check" CHECK (("passes"."kind" = 'group') = ("passes"."group_id" is not null) and ("passes"."kind" = 'recurring') = ("passes"."schedule" is not null))
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"resident_id" uuid,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_resident_key" UNIQUE("resident_id")
);
--> statement-breakpoint
CREATE TABLE "residents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"name" text NOT NULL,
	"mobile" text NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp (3) with time zone,
	"photo_id" uuid,
	"role" "resident_role" NOT NULL,
	"status" "resident_status" NOT NULL,
	"reject_reason" text,
	"unit_joined_at" timestamp (3) with time zone,
	"legacy_account_id" text,
	"purpose_notice_version" integer,
	"ended_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "residents_estate_id_key" UNIQUE("estate_id","id"),
	CONSTRAINT "residents_joined_check" CHECK ("residents"."status" <> 'approved' or "residents"."unit_joined_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "staff_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"estate_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"last_signed_in_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_accounts_estate_id_key" UNIQUE("estate_id","id")
);
--> statement-breakpoint
CREATE TABLE "widget_credentials" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"resident_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"door_ids" uuid[] NOT NULL,
	CONSTRAINT "widget_credentials_token_key" UNIQUE("token_hash"),
	CONSTRAINT "widget_credentials_door_count_check" CHECK (cardinality("widget_credentials"."door_ids") between 1 and 4)
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_unit_fk" FOREIGN KEY ("estate_id","unit_id") REFERENCES "public"."units"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_panel_fk" FOREIGN KEY ("estate_id","panel_id") REFERENCES "public"."hardware_devices"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_door_fk" FOREIGN KEY ("estate_id","door_id") REFERENCES "public"."doors"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_comments" ADD CONSTRAINT "community_comments_id_community_contents_id_fk" FOREIGN KEY ("id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_comments" ADD CONSTRAINT "community_comments_post_id_community_contents_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_comments" ADD CONSTRAINT "community_comments_provider_id_community_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."community_providers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_bookmarks" ADD CONSTRAINT "community_bookmarks_content_id_community_contents_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_bookmarks" ADD CONSTRAINT "community_bookmarks_member_id_community_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_contents" ADD CONSTRAINT "community_contents_author_fk" FOREIGN KEY ("estate_id","author_id") REFERENCES "public"."community_members"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_contents" ADD CONSTRAINT "community_contents_recipient_fk" FOREIGN KEY ("estate_id","recipient_id") REFERENCES "public"."community_members"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_reactions" ADD CONSTRAINT "community_reactions_content_id_community_contents_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_reactions" ADD CONSTRAINT "community_reactions_member_id_community_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_participants" ADD CONSTRAINT "community_participants_member_id_community_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_participants" ADD CONSTRAINT "community_participants_peer_id_community_members_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_participants" ADD CONSTRAINT "community_participants_subject_id_community_contents_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."community_contents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_listings" ADD CONSTRAINT "community_listings_id_community_contents_id_fk" FOREIGN KEY ("id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_blocks" ADD CONSTRAINT "community_blocks_blocker_id_community_members_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_blocks" ADD CONSTRAINT "community_blocks_blocked_id_community_members_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_members" ADD CONSTRAINT "community_members_resident_fk" FOREIGN KEY ("estate_id","resident_id") REFERENCES "public"."residents"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_actions" ADD CONSTRAINT "community_actions_case_id_community_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."community_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_actions" ADD CONSTRAINT "community_actions_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_cases" ADD CONSTRAINT "community_cases_author_fk" FOREIGN KEY ("estate_id","author_id") REFERENCES "public"."community_members"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_reports" ADD CONSTRAINT "community_reports_case_id_community_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."community_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_reports" ADD CONSTRAINT "community_reports_reporter_id_community_members_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."community_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_reports" ADD CONSTRAINT "community_reports_action_id_community_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."community_actions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_notifications" ADD CONSTRAINT "community_notifications_recipient_id_community_members_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_notifications" ADD CONSTRAINT "community_notifications_content_id_community_contents_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_poll_votes" ADD CONSTRAINT "community_poll_votes_post_id_community_contents_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_poll_votes" ADD CONSTRAINT "community_poll_votes_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_posts" ADD CONSTRAINT "community_posts_id_community_contents_id_fk" FOREIGN KEY ("id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_providers" ADD CONSTRAINT "community_providers_estate_id_estates_id_fk" FOREIGN KEY ("estate_id") REFERENCES "public"."estates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_recommendations" ADD CONSTRAINT "community_recommendations_id_community_contents_id_fk" FOREIGN KEY ("id") REFERENCES "public"."community_contents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_quota_usages" ADD CONSTRAINT "community_quota_usages_member_id_community_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_saved_searches" ADD CONSTRAINT "community_saved_searches_member_id_community_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."community_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "door_alerts" ADD CONSTRAINT "door_alerts_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_unit_fk" FOREIGN KEY ("estate_id","unit_id") REFERENCES "public"."units"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_door_fk" FOREIGN KEY ("estate_id","door_id") REFERENCES "public"."doors"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_connections" ADD CONSTRAINT "agent_connections_agent_id_hardware_devices_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."hardware_devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "door_grants" ADD CONSTRAINT "door_grants_door_fk" FOREIGN KEY ("estate_id","door_id") REFERENCES "public"."doors"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "door_grants" ADD CONSTRAINT "door_grants_unit_fk" FOREIGN KEY ("estate_id","unit_id") REFERENCES "public"."units"("estate_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doors" ADD CONSTRAINT "doors_estate_id_estates_id_fk" FOREIGN KEY ("estate_id") REFERENCES "public"."estates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doors" ADD CONSTRAINT "doors_controller_fk" FOREIGN KEY ("estate_id","controller_id") REFERENCES "public"."hardware_devices"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hardware_devices" ADD CONSTRAINT "hardware_devices_estate_id_estates_id_fk" FOREIGN KEY ("estate_id") REFERENCES "public"."estates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hardware_devices" ADD CONSTRAINT "hardware_devices_door_fk" FOREIGN KEY ("estate_id","door_id") REFERENCES "public"."doors"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_estate_id_estates_id_fk" FOREIGN KEY ("estate_id") REFERENCES "public"."estates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_references" ADD CONSTRAINT "file_references_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_estate_id_estates_id_fk" FOREIGN KEY ("estate_id") REFERENCES "public"."estates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guard_logs" ADD CONSTRAINT "guard_logs_unit_fk" FOREIGN KEY ("estate_id","unit_id") REFERENCES "public"."units"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guard_logs" ADD CONSTRAINT "guard_logs_staff_fk" FOREIGN KEY ("estate_id","staff_id") REFERENCES "public"."staff_accounts"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legacy_accounts" ADD CONSTRAINT "legacy_accounts_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legacy_accounts" ADD CONSTRAINT "legacy_accounts_unit_fk" FOREIGN KEY ("estate_id","unit_id") REFERENCES "public"."units"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_author_fk" FOREIGN KEY ("estate_id","author_id") REFERENCES "public"."staff_accounts"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_read_marks" ADD CONSTRAINT "notice_read_marks_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_read_marks" ADD CONSTRAINT "notice_read_marks_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_groups" ADD CONSTRAINT "pass_groups_unit_fk" FOREIGN KEY ("estate_id","unit_id") REFERENCES "public"."units"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_groups" ADD CONSTRAINT "pass_groups_creator_fk" FOREIGN KEY ("estate_id","created_by") REFERENCES "public"."residents"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_quotas" ADD CONSTRAINT "pass_quotas_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_unit_fk" FOREIGN KEY ("estate_id","unit_id") REFERENCES "public"."units"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_creator_fk" FOREIGN KEY ("estate_id","created_by") REFERENCES "public"."residents"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_group_fk" FOREIGN KEY ("estate_id","group_id") REFERENCES "public"."pass_groups"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_estate_id_estates_id_fk" FOREIGN KEY ("estate_id") REFERENCES "public"."estates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "residents" ADD CONSTRAINT "residents_unit_fk" FOREIGN KEY ("estate_id","unit_id") REFERENCES "public"."units"("estate_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_accounts" ADD CONSTRAINT "staff_accounts_estate_id_estates_id_fk" FOREIGN KEY ("estate_id") REFERENCES "public"."estates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "widget_credentials" ADD CONSTRAINT "widget_credentials_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "widget_credentials" ADD CONSTRAINT "widget_credentials_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_estate_index" ON "audit_entries" USING btree ("estate_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_resident_index" ON "audit_entries" USING btree ("resident_id");--> statement-breakpoint
CREATE INDEX "devices_resident_index" ON "devices" USING btree ("resident_id");--> statement-breakpoint
CREATE INDEX "devices_staff_index" ON "devices" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "one_time_codes_subject_index" ON "one_time_codes" USING btree ("subject_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "calls_active_unit_key" ON "calls" USING btree ("unit_id") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "calls_active_panel_key" ON "calls" USING btree ("panel_id") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "calls_active_session_key" ON "calls" USING btree ("video_session_id") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "calls_unit_index" ON "calls" USING btree ("unit_id","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_estate_index" ON "calls" USING btree ("estate_id","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_resident_index" ON "calls" USING btree ("resident_id") WHERE "calls"."resident_id" is not null;--> statement-breakpoint
CREATE INDEX "calls_snapshot_index" ON "calls" USING btree ("started_at") WHERE "calls"."snapshot_id" is not null;--> statement-breakpoint
CREATE INDEX "community_comments_post_index" ON "community_comments" USING btree ("post_id","thread_sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "community_comments_accepted_key" ON "community_comments" USING btree ("post_id") WHERE is_accepted;--> statement-breakpoint
CREATE INDEX "community_bookmarks_member_index" ON "community_bookmarks" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "community_contents_feed_index" ON "community_contents" USING btree ("estate_id","created_at","id") WHERE kind = 'post';--> statement-breakpoint
CREATE INDEX "community_contents_market_index" ON "community_contents" USING btree ("estate_id","created_at","id") WHERE kind = 'listing';--> statement-breakpoint
CREATE INDEX "community_contents_container_index" ON "community_contents" USING btree ("container_id","kind","sequence");--> statement-breakpoint
CREATE INDEX "community_contents_author_index" ON "community_contents" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "community_contents_search_index" ON "community_contents" USING gin ("estate_id","search_vector") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "community_reactions_member_index" ON "community_reactions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "community_participants_inbox_index" ON "community_participants" USING btree ("member_id","last_activity_at","conversation_id");--> statement-breakpoint
CREATE INDEX "community_participants_subject_index" ON "community_participants" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "community_blocks_blocked_index" ON "community_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "community_members_resident_key" ON "community_members" USING btree ("resident_id") WHERE status <> 'moved_out';--> statement-breakpoint
CREATE INDEX "community_actions_case_index" ON "community_actions" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "community_cases_queue_index" ON "community_cases" USING btree ("estate_id","opened_at");--> statement-breakpoint
CREATE INDEX "community_cases_author_index" ON "community_cases" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "community_reports_case_index" ON "community_reports" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "community_reports_reporter_index" ON "community_reports" USING btree ("reporter_id","case_id");--> statement-breakpoint
CREATE INDEX "community_notifications_recipient_index" ON "community_notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "community_notifications_content_index" ON "community_notifications" USING btree ("content_id");--> statement-breakpoint
CREATE INDEX "community_saved_searches_member_index" ON "community_saved_searches" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "access_events_unit_index" ON "access_events" USING btree ("unit_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_unit_opening_index" ON "access_events" USING btree ("unit_id","at","id") WHERE "access_events"."method" <> 'pass';--> statement-breakpoint
CREATE INDEX "access_events_unit_pass_index" ON "access_events" USING btree ("unit_id","at","id") WHERE "access_events"."method" = 'pass';--> statement-breakpoint
CREATE INDEX "access_events_estate_index" ON "access_events" USING btree ("estate_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_pass_index" ON "access_events" USING btree ("pass_id","at","id") WHERE "access_events"."pass_id" is not null;--> statement-breakpoint
CREATE INDEX "access_events_resident_index" ON "access_events" USING btree ("resident_id") WHERE "access_events"."resident_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "doors_name_key" ON "doors" USING btree ("estate_id",lower("name")) WHERE "doors"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "doors_controller_index" ON "doors" USING btree ("controller_id");--> statement-breakpoint
CREATE INDEX "file_references_file_index" ON "file_references" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "files_uploader_index" ON "files" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "guard_logs_unit_index" ON "guard_logs" USING btree ("unit_id","at","id");--> statement-breakpoint
CREATE INDEX "guard_logs_estate_index" ON "guard_logs" USING btree ("estate_id","at","id");--> statement-breakpoint
CREATE INDEX "legacy_accounts_mobile_index" ON "legacy_accounts" USING btree ("mobile");--> statement-breakpoint
CREATE INDEX "legacy_accounts_resident_index" ON "legacy_accounts" USING btree ("resident_id");--> statement-breakpoint
CREATE INDEX "notices_estate_index" ON "notices" USING btree ("estate_id","posted_at","id");--> statement-breakpoint
CREATE INDEX "notice_read_marks_notice_index" ON "notice_read_marks" USING btree ("notice_id");--> statement-breakpoint
CREATE INDEX "push_tokens_resident_index" ON "push_tokens" USING btree ("resident_id");--> statement-breakpoint
CREATE INDEX "pass_groups_unit_index" ON "pass_groups" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "passes_unit_created_index" ON "passes" USING btree ("unit_id","created_at","id");--> statement-breakpoint
CREATE INDEX "passes_unit_closes_index" ON "passes" USING btree ("unit_id","closes_at","id");--> statement-breakpoint
CREATE INDEX "passes_estate_created_index" ON "passes" USING btree ("estate_id","created_at","id");--> statement-breakpoint
CREATE INDEX "passes_estate_closes_index" ON "passes" USING btree ("estate_id","closes_at");--> statement-breakpoint
CREATE INDEX "passes_group_index" ON "passes" USING btree ("group_id") WHERE "passes"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "passes_search_index" ON "passes" USING gin ("search_terms") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "deletion_requests_estate_index" ON "deletion_requests" USING btree ("estate_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "residents_unit_index" ON "residents" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "residents_account_index" ON "residents" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "residents_mobile_index" ON "residents" USING btree ("mobile");--> statement-breakpoint
CREATE UNIQUE INDEX "residents_mobile_key" ON "residents" USING btree ("mobile") WHERE "residents"."closed_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "residents_email_key" ON "residents" USING btree ("email") WHERE "residents"."closed_at" is null and "residents"."email_confirmed_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "staff_accounts_email_key" ON "staff_accounts" USING btree ("email") WHERE "staff_accounts"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "widget_credentials_resident_index" ON "widget_credentials" USING btree ("resident_id");