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
ALTER TABLE "customer_profiles" DROP CONSTRAINT "notes_length";--> statement-breakpoint
DROP INDEX "customer_aliases_phone_index";--> statement-breakpoint
DROP INDEX "customer_profiles_phone_index";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "supplied_profile_fields" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "customer_aliases" ADD COLUMN "phone_digits" text GENERATED ALWAYS AS (regexp_replace(phone, '[^0-9]', '', 'g')) STORED;--> statement-breakpoint
ALTER TABLE "customer_aliases" ADD COLUMN "search_text" text GENERATED ALWAYS AS (coalesce(' ' || email, '') || coalesce(' +' || regexp_replace(phone, '[^0-9]', '', 'g'), '')) STORED;--> statement-breakpoint
ALTER TABLE "customer_profiles" ADD COLUMN "name_folded" text collate "C" GENERATED ALWAYS AS (fold_text(name)) STORED;--> statement-breakpoint
ALTER TABLE "customer_profiles" ADD COLUMN "phone_digits" text GENERATED ALWAYS AS (regexp_replace(phone, '[^0-9]', '', 'g')) STORED;--> statement-breakpoint
ALTER TABLE "customer_profiles" ADD COLUMN "search_text" text GENERATED ALWAYS AS (translate(' ' || fold_text(name), ' ', E'\t') || ' ' || regexp_replace(fold_text(name), '(.)', '\1 \1', 'g') || coalesce(' ' || email, '') || coalesce(' +' || regexp_replace(phone, '[^0-9]', '', 'g'), '')) STORED;--> statement-breakpoint
CREATE INDEX "customer_stats_due_index" ON "customer_stats" USING btree ("shop_id","due_at","profile_id") WHERE "customer_stats"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "customer_profiles_name_index" ON "customer_profiles" USING btree ("shop_id","name_folded","id");--> statement-breakpoint
CREATE INDEX "customer_profiles_search_index" ON "customer_profiles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "customer_aliases_phone_index" ON "customer_aliases" USING btree ("shop_id","phone_digits");--> statement-breakpoint
CREATE INDEX "customer_profiles_phone_index" ON "customer_profiles" USING btree ("shop_id","phone_digits") WHERE "customer_profiles"."phone_digits" is not null;