CREATE TABLE "customer_aliases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"phone_digits" text GENERATED ALWAYS AS (regexp_replace(phone, '[^0-9]', '', 'g')) STORED,
	"email" text,
	"search_text" text GENERATED ALWAYS AS (replace(replace(' ' || fold_text(name), ' ', 'éé') || regexp_replace(' ' || replace(fold_text(name), '-', ' '), '([^[:ascii:]])', '\1 \1', 'g') || coalesce(' ' || email, '') || coalesce(' +' || regexp_replace(phone, '[^0-9]', '', 'g'), ''), '''', '')) STORED
);
--> statement-breakpoint
CREATE TABLE "customer_profiles" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"creation_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "customer_profiles_creation_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"name_folded" text collate "C" GENERATED ALWAYS AS (fold_text(name)) STORED,
	"phone" text,
	"phone_digits" text GENERATED ALWAYS AS (regexp_replace(phone, '[^0-9]', '', 'g')) STORED,
	"email" text,
	"search_text" text GENERATED ALWAYS AS (replace(replace(' ' || fold_text(name), ' ', 'éé') || regexp_replace(' ' || replace(fold_text(name), '-', ' '), '([^[:ascii:]])', '\1 \1', 'g') || coalesce(' ' || email, '') || coalesce(' +' || regexp_replace(phone, '[^0-9]', '', 'g'), ''), '''', '')) STORED,
	"notes" text DEFAULT '' NOT NULL,
	"blocked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "customer_profiles_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "name_length" CHECK (char_length("customer_profiles"."name") between 1 and 80),
	CONSTRAINT "phone_length" CHECK (char_length("customer_profiles"."phone") between 0 and 32)
);
--> statement-breakpoint
CREATE TABLE "customer_stats" (
	"shop_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"visit_count" integer NOT NULL,
	"no_show_count" integer NOT NULL,
	"spent_minor" bigint NOT NULL,
	"first_visit_at" timestamp(3) with time zone,
	"last_visit_at" timestamp(3) with time zone,
	"usual_interval_days" integer,
	"due_at" timestamp(3) with time zone,
	CONSTRAINT "customer_stats_shop_id_profile_id_pk" PRIMARY KEY("shop_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "bookings" DROP CONSTRAINT "customer_name_length";--> statement-breakpoint
DROP INDEX "bookings_search_index";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "customer_profile_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "supplied_profile_fields" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "customer_aliases" ADD CONSTRAINT "profile_id_within_shop" FOREIGN KEY ("shop_id","profile_id") REFERENCES "public"."customer_profiles"("shop_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_profiles" ADD CONSTRAINT "customer_profiles_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "customer_aliases_profile_index" ON "customer_aliases" USING btree ("shop_id","profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "customer_aliases_email_unique" ON "customer_aliases" USING btree ("shop_id","email");--> statement-breakpoint
CREATE INDEX "customer_aliases_phone_index" ON "customer_aliases" USING btree ("shop_id","phone_digits");--> statement-breakpoint
CREATE UNIQUE INDEX "customer_profiles_client_id_unique" ON "customer_profiles" USING btree ("shop_id","client_id") WHERE "customer_profiles"."client_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "customer_profiles_email_unique" ON "customer_profiles" USING btree ("shop_id","email") WHERE "customer_profiles"."email" is not null;--> statement-breakpoint
CREATE INDEX "customer_profiles_phone_index" ON "customer_profiles" USING btree ("shop_id","phone_digits") WHERE "customer_profiles"."phone_digits" is not null;--> statement-breakpoint
CREATE INDEX "customer_profiles_name_index" ON "customer_profiles" USING btree ("shop_id","name_folded","id","search_text");--> statement-breakpoint
CREATE INDEX "customer_profiles_search_index" ON "customer_profiles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "customer_stats_due_index" ON "customer_stats" USING btree ("shop_id","due_at","profile_id") WHERE "customer_stats"."due_at" is not null;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "customer_profile_id_within_shop" FOREIGN KEY ("shop_id","customer_profile_id") REFERENCES "public"."customer_profiles"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_profile_index" ON "bookings" USING btree ("customer_profile_id","shop_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_search_index" ON "bookings" USING gin ("customer_name_folded" gin_trgm_ops,"customer_name_bigrams" gin_trgm_ops,"customer_phone_digits" gin_trgm_ops);--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "customer_name_length" CHECK (char_length("bookings"."customer_name") between 0 and 80);