CREATE TABLE "bulk_changes" (
	"pilot_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"before" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bulk_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "flight_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pilot_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"added" integer NOT NULL,
	"minutes" integer NOT NULL,
	"created_ids" uuid[] NOT NULL,
	"deducted_flights" integer DEFAULT 0 NOT NULL,
	"deducted_minutes" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "flight_imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "flights_of_pilot";--> statement-breakpoint
DROP INDEX "flights_for_operator_to_bill";--> statement-breakpoint
ALTER TABLE "flights" ALTER COLUMN "duration_min" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ALTER COLUMN "passenger_source" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ALTER COLUMN "price" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ALTER COLUMN "payment_method" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ALTER COLUMN "conditions" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "kind" text DEFAULT 'tandem' NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "time_known" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "billed_elsewhere" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "typed_weather" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "import_key" text;--> statement-breakpoint
ALTER TABLE "bulk_changes" ADD CONSTRAINT "bulk_changes_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_imports" ADD CONSTRAINT "flight_imports_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "flight_imports_pilot_id_index" ON "flight_imports" USING btree ("pilot_id");--> statement-breakpoint
CREATE INDEX "flights_for_pilot_to_bill" ON "flights" USING btree ("pilot_id","operator_id","local_date","price","pilot_fee") WHERE invoice_line_id is null and not billed_elsewhere and kind = 'tandem' and (operator_id is not null or payment_method = 'invoice');--> statement-breakpoint
CREATE INDEX "flights_of_pilot" ON "flights" USING btree ("pilot_id","local_date","start_at","id","operator_id","passenger_source","price","pilot_fee","kind");--> statement-breakpoint
CREATE INDEX "flights_for_operator_to_bill" ON "flights" USING btree ("operator_id","local_date","price","invoice_line_id") WHERE operator_id is not null and payment_method = 'invoice' and operator_invoice_line_id is null and import_id is null;--> statement-breakpoint
CREATE POLICY "system" ON "bulk_changes" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "bulk_changes" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("bulk_changes"."pilot_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "flight_imports" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "flight_imports" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("flight_imports"."pilot_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "bulk_changes" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "flight_imports" FORCE ROW LEVEL SECURITY;
