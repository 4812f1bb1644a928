CREATE TYPE "public"."invite_role" AS ENUM('manager', 'staff');--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"client_id" text,
	"creation_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invites_creation_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"role" "invite_role" NOT NULL,
	"staff_id" uuid,
	"sender_membership_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_code_unique" UNIQUE("code"),
	CONSTRAINT "invites_client_id_unique" UNIQUE("shop_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_sender_membership_id_memberships_id_fk" FOREIGN KEY ("sender_membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "staff_id_within_shop" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff_members"("shop_id","id") ON DELETE no action ON UPDATE no action;