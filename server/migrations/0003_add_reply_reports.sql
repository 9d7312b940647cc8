CREATE TABLE "reply_reports" (
	"user_id" uuid NOT NULL,
	"reply_id" uuid NOT NULL,
	"text" text NOT NULL,
	"suggested_tasks" jsonb,
	"reported_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reply_reports_user_id_reply_id_pk" PRIMARY KEY("user_id","reply_id")
);
--> statement-breakpoint
ALTER TABLE "reply_reports" ADD CONSTRAINT "reply_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;