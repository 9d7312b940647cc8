CREATE TABLE "payments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"item_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payments_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"item_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "photos_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "price_changes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"item_id" uuid NOT NULL,
	"previous_minor" integer NOT NULL,
	"amount_minor" integer NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "price_changes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint DEFAULT nextval('record_revision') NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"item_id" uuid NOT NULL,
	"supplier" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"phone" text NOT NULL,
	"note" text NOT NULL,
	"accepted_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "quotes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "spending_limit_minor" integer;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "contingency_percent" integer;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "supplier" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "unit" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_owner_id_revision_index" ON "payments" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "photos_owner_id_revision_index" ON "photos" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "price_changes_owner_id_revision_index" ON "price_changes" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "quotes_owner_id_revision_index" ON "quotes" USING btree ("owner_id","revision");