CREATE TABLE "worker_heartbeats" (
	"worker_pool_id" text PRIMARY KEY NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
