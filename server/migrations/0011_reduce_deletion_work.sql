ALTER TABLE "conversations" DROP CONSTRAINT "booking_id_within_shop";--> statement-breakpoint
ALTER TABLE "conversations" DROP CONSTRAINT "staff_id_matches_booking";--> statement-breakpoint
ALTER TABLE "bookings" DROP CONSTRAINT "bookings_staff_key";--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_staff_key" UNIQUE("shop_id","id","staff_id");--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "shop_and_staff_match_booking" FOREIGN KEY ("shop_id","booking_id","staff_id") REFERENCES "public"."bookings"("shop_id","id","staff_id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
DROP INDEX "booking_events_booking_index";--> statement-breakpoint
DROP INDEX "booking_events_actor_index";--> statement-breakpoint
ALTER TABLE "booking_events" DROP CONSTRAINT "booking_events_pkey";--> statement-breakpoint
ALTER TABLE "booking_events" ADD CONSTRAINT "booking_events_booking_id_id_pk" PRIMARY KEY("booking_id","id");--> statement-breakpoint
CREATE INDEX "booking_events_actor_index" ON "booking_events" USING btree ("actor_id") WHERE "booking_events"."actor_id" is not null;--> statement-breakpoint
ALTER TABLE "messages" DROP CONSTRAINT "messages_client_id_unique";--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id_unique" ON "messages" USING btree ("sender_id","conversation_id","client_id") WHERE "messages"."sender_id" is not null;
