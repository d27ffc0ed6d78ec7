CREATE TABLE "sign_up_invites" (
	"code" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_log" (
	"stamp" bigint NOT NULL,
	"audience_id" uuid NOT NULL,
	"topic" text,
	"kind" text,
	"item_id" uuid,
	"parent_id" uuid
);
--> statement-breakpoint
CREATE TABLE "latest_choices" (
	"session_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"sequence" bigint NOT NULL,
	"made_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "latest_choices_session_id_subject_pk" PRIMARY KEY("session_id","subject")
);
--> statement-breakpoint
CREATE TABLE "client_ids" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"client_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "client_ids_user_id_kind_client_id_pk" PRIMARY KEY("user_id","kind","client_id")
);
--> statement-breakpoint
CREATE TABLE "epoch_stamps" (
	"conversation_id" uuid NOT NULL,
	"epoch" integer NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "epoch_stamps_conversation_id_epoch_pk" PRIMARY KEY("conversation_id","epoch")
);
--> statement-breakpoint
CREATE TABLE "epochs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	CONSTRAINT "epochs_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"key" text,
	"payload" jsonb,
	"run_at" timestamp (3) with time zone NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "jobs_key" UNIQUE("name","key")
);
--> statement-breakpoint
CREATE TABLE "notification_cursors" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"stamp" bigint NOT NULL,
	"start_seq" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unread_mail_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"reached_through" timestamp (3) with time zone,
	"mailed_at" timestamp (3) with time zone,
	"unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "unread_mail_token" UNIQUE("unsubscribe_token")
);
--> statement-breakpoint
CREATE TABLE "file_passages" (
	"file_id" uuid NOT NULL,
	"passage" smallint NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "file_passages_file_id_passage_pk" PRIMARY KEY("file_id","passage")
);
--> statement-breakpoint
CREATE TABLE "search_cursors" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"stamp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"conversation_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"position" smallint DEFAULT -1 NOT NULL,
	"passage" smallint DEFAULT 0 NOT NULL,
	"sender_id" uuid NOT NULL,
	"keys" "tsvector" NOT NULL,
	CONSTRAINT "search_entries_place" PRIMARY KEY("conversation_id","created_at","seq","position","passage")
);
--> statement-breakpoint
CREATE TABLE "search_segments" (
	"conversation_id" uuid NOT NULL,
	"segment" integer NOT NULL,
	"oldest_at" timestamp (3) with time zone NOT NULL,
	"newest_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "search_segments_conversation_id_segment_pk" PRIMARY KEY("conversation_id","segment")
);
--> statement-breakpoint
ALTER TABLE "message_links" ALTER COLUMN "pending" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "disabled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "last_active_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "link_previews" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "sends_receipts" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD COLUMN "unread_mail" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_sign_ups" ADD COLUMN "invite_code" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "activity" ADD COLUMN "seen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "activity" ADD COLUMN "dispatched" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "album_photos" ADD COLUMN "sender_id" uuid;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "time_zone" text;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "post_replies" ADD COLUMN "client_id" uuid;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "client_id" uuid;--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "excerpt" text;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "sign_ups" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "was_denied" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "invite_id" uuid;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "hidden_from" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "forwarded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "client_ids" ADD CONSTRAINT "client_ids_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "epoch_stamps" ADD CONSTRAINT "epoch_stamps_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_cursors" ADD CONSTRAINT "notification_cursors_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_mail_states" ADD CONSTRAINT "unread_mail_states_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_passages" ADD CONSTRAINT "file_passages_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_cursors" ADD CONSTRAINT "search_cursors_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_segments" ADD CONSTRAINT "search_segments_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "change_log_stamp_index" ON "change_log" USING btree ("stamp");--> statement-breakpoint
CREATE INDEX "change_log_audience_id_stamp_index" ON "change_log" USING btree ("audience_id","stamp");--> statement-breakpoint
CREATE INDEX "jobs_name_run_at_index" ON "jobs" USING btree ("name","run_at");--> statement-breakpoint
CREATE INDEX "search_entries_keys" ON "search_entries" USING gin ("keys") WITH (fastupdate=false);--> statement-breakpoint
ALTER TABLE "album_photos" ADD CONSTRAINT "album_photos_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_unseen" ON "activity" USING btree ("user_id") WHERE not seen;--> statement-breakpoint
CREATE INDEX "activity_undispatched" ON "activity" USING btree ("created_at") WHERE not seen and not dispatched;--> statement-breakpoint
CREATE INDEX "memberships_invite_id_index" ON "memberships" USING btree ("invite_id");--> statement-breakpoint
UPDATE "activity" SET "seen" = true;
--> statement-breakpoint
UPDATE "album_photos" SET "sender_id" = "files"."uploader_id" FROM "files" WHERE "files"."id" = "album_photos"."file_id" AND "files"."uploader_id" <> "album_photos"."uploader_id";--> statement-breakpoint
UPDATE "accounts" SET "last_active_at" = greatest((SELECT max("created_at") FROM "sessions" WHERE "user_id" = "accounts"."user_id"), (SELECT max("created_at") FROM "messages" WHERE "sender_id" = "accounts"."user_id"));--> statement-breakpoint
INSERT INTO "jobs" ("name", "key", "payload", "run_at", "created_at")
SELECT 'link-cards', "message_id", jsonb_build_object('messageId', "message_id"), now(), now()
FROM "message_links" WHERE "pending";--> statement-breakpoint
INSERT INTO "jobs" ("name", "key", "payload", "run_at", "created_at")
SELECT 'add-preview', "id", jsonb_build_object('fileId', "id"), "created_at", now()
FROM "files" WHERE "kind" = 'document' AND "mime" <> 'application/pdf';--> statement-breakpoint
INSERT INTO "notification_cursors" ("conversation_id", "stamp", "start_seq") SELECT "id", "stamp", "stamp" FROM "conversations";--> statement-breakpoint
ALTER TABLE "job_turns" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "job_turns" CASCADE;--> statement-breakpoint
DROP INDEX "message_links_pending";
