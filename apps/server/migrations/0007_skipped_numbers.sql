CREATE TABLE "skipped_numbers" (
	"pilot_id" uuid,
	"operator_id" uuid,
	"year" integer NOT NULL,
	"last_invoice" integer NOT NULL,
	"last_cancellation" integer NOT NULL,
	CONSTRAINT "skipped_numbers_pilotId_operatorId_year_unique" UNIQUE NULLS NOT DISTINCT("pilot_id","operator_id","year"),
	CONSTRAINT "one_issuer" CHECK (num_nulls(pilot_id, operator_id) = 1)
);
--> statement-breakpoint
ALTER TABLE "skipped_numbers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "skipped_numbers" ADD CONSTRAINT "skipped_numbers_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_numbers" ADD CONSTRAINT "skipped_numbers_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "system" ON "skipped_numbers" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "reader" ON "skipped_numbers" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("skipped_numbers"."pilot_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or "skipped_numbers"."operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
ALTER TABLE "skipped_numbers" FORCE ROW LEVEL SECURITY;
