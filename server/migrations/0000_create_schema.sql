CREATE SEQUENCE "public"."record_revision" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"ai_messages" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "usage_counters_user_id_month_pk" PRIMARY KEY("user_id","month")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"currency" text NOT NULL,
	"premium" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "chat_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"reply" jsonb,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_requests_user_id_message_id_unique" UNIQUE("user_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "purchase_refunds" (
	"reference_hash" text PRIMARY KEY NOT NULL,
	"refunded_at" timestamp with time zone,
	"reversed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"reference_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purchased_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accepted_edits" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "accepted_edits_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"thread_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"suggested_tasks" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_messages_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_threads_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "checklist_entries" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"item_id" uuid NOT NULL,
	"text" text NOT NULL,
	"done" boolean NOT NULL,
	"sort_index" double precision NOT NULL,
	CONSTRAINT "checklist_entries_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "homes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sort_index" double precision NOT NULL,
	CONSTRAINT "homes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"notes" text NOT NULL,
	"budget_minor" integer NOT NULL,
	"actual_minor" integer,
	"quantity" double precision,
	"unit_price_minor" integer,
	"status" text NOT NULL,
	"due_at" timestamp with time zone,
	"reminder_offset_min" integer,
	"sort_index" double precision NOT NULL,
	CONSTRAINT "items_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"home_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date,
	"sort_index" double precision NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "projects_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_states" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"record_count" integer NOT NULL,
	"latest_revisions" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_requests" ADD CONSTRAINT "chat_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accepted_edits" ADD CONSTRAINT "accepted_edits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_entries" ADD CONSTRAINT "checklist_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homes" ADD CONSTRAINT "homes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_states" ADD CONSTRAINT "sync_states_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_requests_expires_at_index" ON "chat_requests" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_messages_owner_id_revision_index" ON "chat_messages" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "chat_threads_owner_id_revision_index" ON "chat_threads" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "checklist_entries_owner_id_revision_index" ON "checklist_entries" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "homes_owner_id_revision_index" ON "homes" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "items_owner_id_revision_index" ON "items" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "projects_owner_id_revision_index" ON "projects" USING btree ("owner_id","revision");