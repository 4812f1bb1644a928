ALTER TABLE "bookings" ADD CONSTRAINT "bookings_staff_key" UNIQUE("id","staff_id");--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "staff_id" uuid;--> statement-breakpoint
UPDATE "conversations" SET "staff_id" = "bookings"."staff_id"
FROM "bookings" WHERE "bookings"."id" = "conversations"."booking_id";--> statement-breakpoint
ALTER TABLE "conversations" ALTER COLUMN "staff_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "staff_id_matches_booking" FOREIGN KEY ("booking_id","staff_id") REFERENCES "public"."bookings"("id","staff_id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "conversations_staff_index" ON "conversations" USING btree ("shop_id","staff_id","last_message_at","id") WHERE "conversations"."last_message_at" is not null;
