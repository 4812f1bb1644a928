ALTER TABLE "customer_profiles" drop column "search_text";--> statement-breakpoint
ALTER TABLE "customer_profiles" ADD COLUMN "search_text" text GENERATED ALWAYS AS (replace(' ' || fold_text(name), ' ', 'éé') || ' ' || regexp_replace(fold_text(name), '([^[:ascii:]])', '\1 \1', 'g') || coalesce(' ' || email, '') || coalesce(' +' || regexp_replace(phone, '[^0-9]', '', 'g'), '')) STORED;--> statement-breakpoint
-- Dropping the column also dropped its index and its statistics target.
CREATE INDEX "customer_profiles_search_index" ON "customer_profiles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
ALTER TABLE "customer_profiles" ALTER COLUMN "search_text" SET STATISTICS 500;
