CREATE TABLE "consent_withdrawals" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"withdrawn_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "consent_withdrawals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deleted_documents" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_documents_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "deleted_documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "pdf_pages" integer;--> statement-breakpoint
ALTER TABLE "consent_withdrawals" ADD CONSTRAINT "consent_withdrawals_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_documents" ADD CONSTRAINT "deleted_documents_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "system" ON "consent_withdrawals" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "consent_withdrawals" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("consent_withdrawals"."owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "deleted_documents" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "deleted_documents" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("deleted_documents"."owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "consent_withdrawals" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "deleted_documents" FORCE ROW LEVEL SECURITY;
