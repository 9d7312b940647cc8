CREATE TABLE "photo_files" (
	"owner_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"content" "bytea",
	"byte_count" integer NOT NULL,
	"deletion_revision" bigint,
	"deletion_seen_at" timestamp with time zone,
	CONSTRAINT "photo_files_owner_id_photo_id_pk" PRIMARY KEY("owner_id","photo_id")
);
--> statement-breakpoint
ALTER TABLE "photo_files" ADD CONSTRAINT "photo_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;