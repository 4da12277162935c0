DROP INDEX "flights_of_pilot";--> statement-breakpoint
ALTER TABLE "flight_imports" ADD COLUMN "state" text DEFAULT 'done' NOT NULL;--> statement-breakpoint
ALTER TABLE "flight_imports" ADD COLUMN "total" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "one_import_at_a_time" ON "flight_imports" USING btree ("pilot_id") WHERE state = 'adding';--> statement-breakpoint
CREATE INDEX "flights_of_pilot" ON "flights" USING btree ("pilot_id","local_date","start_at","id");