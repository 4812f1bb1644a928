CREATE TABLE "review_counts" (
	"shop_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"hidden" boolean NOT NULL,
	"has_reply" boolean NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "review_counts_shop_id_rating_hidden_has_reply_pk" PRIMARY KEY("shop_id","rating","hidden","has_reply")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"reply" text,
	"has_reply" boolean GENERATED ALWAYS AS (reply is not null) STORED,
	"replied_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "reviews_booking_unique" UNIQUE("booking_id"),
	CONSTRAINT "rating_range" CHECK ("reviews"."rating" between 1 and 5),
	CONSTRAINT "text_length" CHECK (char_length("reviews"."text") between 0 and 2000),
	CONSTRAINT "reply_length" CHECK (char_length("reviews"."reply") between 0 and 2000),
	CONSTRAINT "replied_at_with_reply" CHECK ((reply is null) = (replied_at is null))
);
--> statement-breakpoint
CREATE TABLE "access_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"creation_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "access_codes_creation_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"label" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"uses" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "access_codes_code_unique" UNIQUE("shop_id","code"),
	CONSTRAINT "access_codes_client_id_unique" UNIQUE("shop_id","client_id"),
	CONSTRAINT "code_length" CHECK (char_length("access_codes"."code") between 6 and 12),
	CONSTRAINT "label_length" CHECK (char_length("access_codes"."label") between 0 and 80)
);
--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "name_folded" text GENERATED ALWAYS AS (fold_text(name)) STORED;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "name_folded" text GENERATED ALWAYS AS (fold_text(name)) STORED;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "address_folded" text GENERATED ALWAYS AS (fold_text(address_text)) STORED;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_shop_key" UNIQUE("shop_id","id");--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "booking_id_within_shop" FOREIGN KEY ("shop_id","booking_id") REFERENCES "public"."bookings"("shop_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_codes" ADD CONSTRAINT "access_codes_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reviews_group_index" ON "reviews" USING btree ("shop_id","rating","hidden","has_reply","created_at","id");--> statement-breakpoint
CREATE INDEX "services_search_index" ON "services" USING gin ("name_folded" gin_trgm_ops);
