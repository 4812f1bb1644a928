ALTER TABLE "bookings" DROP CONSTRAINT "bookings_client_id_unique";--> statement-breakpoint
DROP INDEX "bookings_customer_index";--> statement-breakpoint
CREATE INDEX "bookings_client_id_index" ON "bookings" USING btree ("shop_id","client_id") WHERE "bookings"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "bookings_customer_index" ON "bookings" USING btree ("customer_id","start_at","id") WHERE "bookings"."customer_id" is not null;