CREATE TABLE "retired_slugs" (
	"slug" text PRIMARY KEY NOT NULL,
	"owner_id" uuid
);
--> statement-breakpoint
ALTER TABLE "retired_slugs" ADD CONSTRAINT "retired_slugs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "retired_slugs_owner_index" ON "retired_slugs" USING btree ("owner_id");