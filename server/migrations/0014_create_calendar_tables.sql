CREATE TABLE "calendar_feeds" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "date_hours" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"staff_id" uuid,
	"date" date NOT NULL,
	"ranges" jsonb NOT NULL,
	"working_staff_ids" uuid[],
	CONSTRAINT "date_hours_date_unique" UNIQUE NULLS NOT DISTINCT("shop_id","date","staff_id"),
	CONSTRAINT "has_ranges" CHECK (jsonb_array_length(ranges) > 0)
);
--> statement-breakpoint
CREATE TABLE "time_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"staff_id" uuid NOT NULL,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"label" text NOT NULL,
	CONSTRAINT "time_blocks_client_id_unique" UNIQUE("shop_id","staff_id","client_id"),
	CONSTRAINT "label_length" CHECK (char_length("time_blocks"."label") between 0 and 80),
	CONSTRAINT "end_after_start" CHECK ("time_blocks"."start_at" < "time_blocks"."end_at"),
	CONSTRAINT "block_length" CHECK (end_at - start_at <= 25 * interval '1 hour')
);
--> statement-breakpoint
ALTER TABLE "booking_events" ADD COLUMN "from_staff_id" uuid;--> statement-breakpoint
ALTER TABLE "booking_events" ADD COLUMN "to_staff_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_walk_in" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "overridden_conflicts" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "start_times" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "date_hours" ADD CONSTRAINT "date_hours_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "date_hours" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_blocks" ADD CONSTRAINT "time_blocks_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_blocks" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "time_blocks_start_index" ON "time_blocks" USING btree ("shop_id","start_at","id");