CREATE INDEX "staff_services_shop_index" ON "staff_services" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "invites_sender_index" ON "invites" USING btree ("sender_membership_id");--> statement-breakpoint
CREATE INDEX "invites_used_by_index" ON "invites" USING btree ("used_by");--> statement-breakpoint
ALTER INDEX "bookings_search_index" SET (gin_pending_list_limit = 64);--> statement-breakpoint
-- With the default of 100 histogram entries, a search that matches one of them seems
-- to match 1% of the table, and the planner reads all of history in date order.
ALTER TABLE "bookings"
  ALTER COLUMN "customer_name_folded" SET STATISTICS 500,
  ALTER COLUMN "customer_phone_digits" SET STATISTICS 500;
