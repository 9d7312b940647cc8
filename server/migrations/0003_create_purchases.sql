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
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");