CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."chat_side" AS ENUM('customer', 'shop');--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_token_hash" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"customer_id" uuid,
	"last_message_at" timestamp(3) with time zone,
	"customer_read_at" timestamp(3) with time zone,
	"shop_read_at" timestamp(3) with time zone,
	"customer_unread_count" integer DEFAULT 0 NOT NULL,
	"shop_unread_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "message_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"client_id" text,
	"object_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "message_photos_conversation_key" UNIQUE("conversation_id","id"),
	CONSTRAINT "message_photos_client_id_unique" UNIQUE("conversation_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"sender_id" uuid,
	"sender_side" "chat_side" NOT NULL,
	"sender_name" text,
	"text" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "messages_created_at_unique" UNIQUE("conversation_id","created_at"),
	CONSTRAINT "messages_client_id_unique" UNIQUE("sender_id","conversation_id","client_id"),
	CONSTRAINT "text_length" CHECK (char_length("messages"."text") between 0 and 2000),
	CONSTRAINT "text_or_photo_id" CHECK (text <> '' or photo_id is not null)
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_notifications" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "reminder_emails" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "booking_id_within_shop" FOREIGN KEY ("shop_id","booking_id") REFERENCES "public"."bookings"("shop_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_photos" ADD CONSTRAINT "message_photos_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "photo_id_within_conversation" FOREIGN KEY ("conversation_id","photo_id") REFERENCES "public"."message_photos"("conversation_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_open_unique" ON "conversations" USING btree ("booking_id") WHERE "conversations"."customer_id" is not null;--> statement-breakpoint
CREATE INDEX "conversations_booking_index" ON "conversations" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "conversations_customer_index" ON "conversations" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "conversations_recent_index" ON "conversations" USING btree ("shop_id","last_message_at","id") WHERE "conversations"."last_message_at" is not null;--> statement-breakpoint
CREATE INDEX "conversations_unread_index" ON "conversations" USING btree ("shop_id") WHERE shop_unread_count > 0;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_unsubscribe_token_unique" UNIQUE("unsubscribe_token");--> statement-breakpoint
INSERT INTO "conversations" ("shop_id", "booking_id", "customer_id")
SELECT "shop_id", "id", "customer_id" FROM "bookings" WHERE "customer_id" IS NOT NULL;
