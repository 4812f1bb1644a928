CREATE TABLE "message_email_cursors" (
	"conversation_id" uuid NOT NULL,
	"side" "chat_side" NOT NULL,
	"last_message_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "message_email_cursors_conversation_id_side_pk" PRIMARY KEY("conversation_id","side")
);
--> statement-breakpoint
ALTER TABLE "message_email_cursors" ADD CONSTRAINT "message_email_cursors_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;