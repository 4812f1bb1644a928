DROP INDEX "bookings_profile_index";--> statement-breakpoint
CREATE INDEX "bookings_profile_index" ON "bookings" USING btree ("customer_profile_id","shop_id","start_at","id");--> statement-breakpoint
ALTER INDEX "bookings_search_index" RESET (gin_pending_list_limit);--> statement-breakpoint
DROP FUNCTION flush_customer_search_index CASCADE;--> statement-breakpoint
-- Every search reads all of a GIN index's pending list, but a low limit on it makes
-- an import three times slower. This empties the list of the index TG_ARGV[0] after
-- each statement of 20 rows or more, and otherwise once in 20 rows on average.
CREATE FUNCTION flush_search_index() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT count(*) FROM new_rows) > 20 * random() THEN
    PERFORM gin_clean_pending_list(TG_ARGV[0]::regclass);
  END IF;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER flush_inserted_bookings AFTER INSERT ON bookings
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION flush_search_index('bookings_search_index');--> statement-breakpoint
CREATE TRIGGER flush_updated_bookings AFTER UPDATE ON bookings
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION flush_search_index('bookings_search_index');--> statement-breakpoint
CREATE TRIGGER flush_inserted_profiles AFTER INSERT ON customer_profiles
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION flush_search_index('customer_profiles_search_index');--> statement-breakpoint
CREATE TRIGGER flush_updated_profiles AFTER UPDATE ON customer_profiles
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION flush_search_index('customer_profiles_search_index');
