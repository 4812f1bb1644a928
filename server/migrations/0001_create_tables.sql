CREATE TYPE "public"."booking_source" AS ENUM('customer', 'shop');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('pending', 'confirmed', 'declined', 'cancelled_by_shop', 'cancelled_by_customer', 'completed', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."photo_kind" AS ENUM('shop', 'service', 'staff', 'work');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('owner', 'manager', 'staff');--> statement-breakpoint
CREATE TYPE "public"."confirm_mode" AS ENUM('auto', 'manual');--> statement-breakpoint
CREATE TYPE "public"."shop_category" AS ENUM('beauty', 'wellness', 'lifestyle', 'other');--> statement-breakpoint
CREATE TYPE "public"."shop_status" AS ENUM('draft', 'published', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."shop_visibility" AS ENUM('public', 'private');--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "booking_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"creation_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "booking_events_creation_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"from_status" "booking_status",
	"to_status" "booking_status" NOT NULL,
	"from_start_at" timestamp(3) with time zone,
	"to_start_at" timestamp(3) with time zone,
	"actor_id" uuid,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"service_id" uuid NOT NULL,
	"service_name" text NOT NULL,
	"staff_id" uuid NOT NULL,
	"customer_id" uuid,
	"customer_name" text NOT NULL,
	"customer_name_folded" text GENERATED ALWAYS AS (fold_text(customer_name)) STORED,
	"customer_name_bigrams" text GENERATED ALWAYS AS (regexp_replace(fold_text(customer_name), '(.)', '\1 \1', 'g')) STORED,
	"customer_phone" text,
	"customer_phone_digits" text GENERATED ALWAYS AS (regexp_replace(customer_phone, '[^0-9]', '', 'g')) STORED,
	"customer_email" text,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"buffer_min" integer NOT NULL,
	"party_size" integer NOT NULL,
	"price_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" "booking_status" NOT NULL,
	"status_reason" text,
	"source" "booking_source" NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "bookings_client_id_unique" UNIQUE("shop_id","client_id"),
	CONSTRAINT "customer_name_length" CHECK (char_length("bookings"."customer_name") between 1 and 80),
	CONSTRAINT "customer_phone_length" CHECK (char_length("bookings"."customer_phone") between 0 and 32),
	CONSTRAINT "note_length" CHECK (char_length("bookings"."note") between 0 and 2000),
	CONSTRAINT "status_reason_length" CHECK (char_length("bookings"."status_reason") between 0 and 2000),
	CONSTRAINT "duration_min_range" CHECK ("bookings"."duration_min" between 5 and 480),
	CONSTRAINT "buffer_min_range" CHECK ("bookings"."buffer_min" between 0 and 120),
	CONSTRAINT "party_size_range" CHECK ("bookings"."party_size" between 1 and 50),
	CONSTRAINT "price_minor_range" CHECK (price_minor >= 0),
	CONSTRAINT "end_at_matches_duration" CHECK (end_at - start_at = duration_min * interval '1 minute')
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"kind" "photo_kind" NOT NULL,
	"target_id" uuid,
	"service_id" uuid GENERATED ALWAYS AS (case when kind = 'service' then target_id end) STORED,
	"staff_id" uuid GENERATED ALWAYS AS (case when kind in ('staff', 'work') then target_id end) STORED,
	"object_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"caption" text DEFAULT '' NOT NULL,
	"sort_order" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "photos_shop_key" UNIQUE("shop_id","id"),
	CONSTRAINT "photos_client_id_unique" UNIQUE("shop_id","client_id"),
	CONSTRAINT "caption_length" CHECK (char_length("photos"."caption") between 0 and 200),
	CONSTRAINT "target_id_by_kind" CHECK (kind = 'work' or (kind = 'shop') = (target_id is null))
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"price_minor" integer NOT NULL,
	"duration_min" integer NOT NULL,
	"capacity" integer NOT NULL,
	"buffer_min" integer NOT NULL,
	"sort_order" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "services_shop_key" UNIQUE("shop_id","id"),
	CONSTRAINT "services_client_id_unique" UNIQUE("shop_id","client_id"),
	CONSTRAINT "name_length" CHECK (char_length("services"."name") between 1 and 80),
	CONSTRAINT "description_length" CHECK (char_length("services"."description") between 0 and 2000),
	CONSTRAINT "price_minor_range" CHECK ("services"."price_minor" between 0 and 2147483647),
	CONSTRAINT "duration_min_range" CHECK ("services"."duration_min" between 5 and 480),
	CONSTRAINT "capacity_range" CHECK ("services"."capacity" between 1 and 50),
	CONSTRAINT "buffer_min_range" CHECK ("services"."buffer_min" between 0 and 120),
	CONSTRAINT "duration_min_step" CHECK ("services"."duration_min" % 5 = 0)
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"creation_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "staff_members_creation_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"display_name" text NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "staff_members_shop_key" UNIQUE("shop_id","id"),
	CONSTRAINT "staff_members_client_id_unique" UNIQUE("shop_id","client_id"),
	CONSTRAINT "display_name_length" CHECK (char_length("staff_members"."display_name") between 1 and 80),
	CONSTRAINT "title_length" CHECK (char_length("staff_members"."title") between 0 and 80),
	CONSTRAINT "bio_length" CHECK (char_length("staff_members"."bio") between 0 and 2000)
);
--> statement-breakpoint
CREATE TABLE "staff_services" (
	"shop_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	CONSTRAINT "staff_services_service_id_staff_id_pk" PRIMARY KEY("service_id","staff_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"creation_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "memberships_creation_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"role" "membership_role" NOT NULL,
	"staff_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "memberships_user_unique" UNIQUE("user_id","shop_id"),
	CONSTRAINT "memberships_staff_unique" UNIQUE("shop_id","staff_id")
);
--> statement-breakpoint
CREATE TABLE "days_off" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"staff_id" uuid,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"label" text NOT NULL,
	CONSTRAINT "days_off_client_id_unique" UNIQUE("shop_id","client_id"),
	CONSTRAINT "label_length" CHECK (char_length("days_off"."label") between 0 and 80),
	CONSTRAINT "date_order" CHECK ("days_off"."start_date" <= "days_off"."end_date")
);
--> statement-breakpoint
CREATE TABLE "hours_ranges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"staff_id" uuid,
	"weekday" integer NOT NULL,
	"open_min" integer NOT NULL,
	"close_min" integer NOT NULL,
	CONSTRAINT "weekday_range" CHECK ("hours_ranges"."weekday" between 0 and 6),
	CONSTRAINT "open_min_range" CHECK ("hours_ranges"."open_min" between 0 and 1439),
	CONSTRAINT "close_min_range" CHECK ("hours_ranges"."close_min" between 1 and 1440),
	CONSTRAINT "close_after_open" CHECK ("hours_ranges"."open_min" < "hours_ranges"."close_min")
);
--> statement-breakpoint
CREATE TABLE "booking_settings" (
	"shop_id" uuid PRIMARY KEY NOT NULL,
	"lead_time_min" integer NOT NULL,
	"advance_days" integer NOT NULL,
	"slot_step_min" integer NOT NULL,
	"confirm_mode" "confirm_mode" NOT NULL,
	"cancel_cutoff_hours" integer NOT NULL,
	"note_prompt" text,
	CONSTRAINT "lead_time_min_range" CHECK ("booking_settings"."lead_time_min" between 0 and 10080),
	CONSTRAINT "advance_days_range" CHECK ("booking_settings"."advance_days" between 1 and 365),
	CONSTRAINT "cancel_cutoff_hours_range" CHECK ("booking_settings"."cancel_cutoff_hours" between 0 and 168),
	CONSTRAINT "note_prompt_length" CHECK (char_length("booking_settings"."note_prompt") between 0 and 200),
	CONSTRAINT "slot_step_min_values" CHECK ("booking_settings"."slot_step_min" in (5, 10, 15, 30, 60))
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" text,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"category" "shop_category" NOT NULL,
	"description" text NOT NULL,
	"address_text" text NOT NULL,
	"timezone" text NOT NULL,
	"currency" text NOT NULL,
	"country_code" text,
	"phone" text,
	"status" "shop_status" DEFAULT 'draft' NOT NULL,
	"visibility" "shop_visibility" DEFAULT 'public' NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "shops_slug_unique" UNIQUE("slug"),
	CONSTRAINT "shops_client_id_unique" UNIQUE("owner_id","client_id"),
	CONSTRAINT "name_length" CHECK (char_length("shops"."name") between 2 and 80),
	CONSTRAINT "description_length" CHECK (char_length("shops"."description") between 0 and 2000),
	CONSTRAINT "address_text_length" CHECK (char_length("shops"."address_text") between 0 and 200),
	CONSTRAINT "phone_length" CHECK (char_length("shops"."phone") between 0 and 32)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_events" ADD CONSTRAINT "booking_events_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_events" ADD CONSTRAINT "booking_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "service_id_within_shop" FOREIGN KEY ("shop_id","service_id") REFERENCES "public"."services"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "service_id_within_shop" FOREIGN KEY ("shop_id","service_id") REFERENCES "public"."services"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "photo_id_within_shop" FOREIGN KEY ("shop_id","photo_id") REFERENCES "public"."photos"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_services" ADD CONSTRAINT "staff_services_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_services" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_services" ADD CONSTRAINT "service_id_within_shop" FOREIGN KEY ("shop_id","service_id") REFERENCES "public"."services"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "days_off" ADD CONSTRAINT "days_off_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "days_off" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hours_ranges" ADD CONSTRAINT "hours_ranges_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hours_ranges" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_settings" ADD CONSTRAINT "booking_settings_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "booking_events_booking_index" ON "booking_events" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_events_actor_index" ON "booking_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "bookings_start_index" ON "bookings" USING btree ("shop_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_staff_index" ON "bookings" USING btree ("staff_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_service_index" ON "bookings" USING btree ("service_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_status_index" ON "bookings" USING btree ("shop_id","status","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_active_index" ON "bookings" USING btree ("shop_id","start_at","id") WHERE "bookings"."status" in ('pending', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_customer_index" ON "bookings" USING btree ("customer_id") WHERE "bookings"."customer_id" is not null;--> statement-breakpoint
CREATE INDEX "bookings_search_index" ON "bookings" USING gin ("customer_name_folded" gin_trgm_ops,"customer_name_bigrams" gin_trgm_ops,"customer_phone_digits" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "staff_services_staff_index" ON "staff_services" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "days_off_end_index" ON "days_off" USING btree ("shop_id","end_date");--> statement-breakpoint
CREATE INDEX "hours_ranges_shop_index" ON "hours_ranges" USING btree ("shop_id");