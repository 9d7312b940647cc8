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
ALTER TABLE "chat_requests" ADD CONSTRAINT "chat_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_requests_expires_at_index" ON "chat_requests" USING btree ("expires_at");