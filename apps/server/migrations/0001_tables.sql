CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"series_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"number" text NOT NULL,
	"expires_on" date,
	"image_ref" uuid,
	"back_image_ref" uuid,
	"consent_id" uuid GENERATED ALWAYS AS (case when "type" = 'medical' then "owner_id" end) STORED,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "medical_consents" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"given_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "medical_consents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "scans" (
	"document_id" uuid NOT NULL,
	"side" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"encrypted" "bytea" NOT NULL,
	CONSTRAINT "scans_document_id_side_pk" PRIMARY KEY("document_id","side")
);
--> statement-breakpoint
ALTER TABLE "scans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "equipment" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"operator_id" uuid,
	"type" text NOT NULL,
	"make" text NOT NULL,
	"model" text DEFAULT '' NOT NULL,
	"serial" text DEFAULT '' NOT NULL,
	"last_inspection" date,
	"next_inspection" date,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "equipment" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "fleet_history" (
	"operator_id" uuid NOT NULL,
	"equipment_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "fleet_history_operator_id_equipment_id_pk" PRIMARY KEY("operator_id","equipment_id")
);
--> statement-breakpoint
ALTER TABLE "fleet_history" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deleted_flights" (
	"pilot_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_flights_pilot_id_id_pk" PRIMARY KEY("pilot_id","id")
);
--> statement-breakpoint
ALTER TABLE "deleted_flights" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "flights" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pilot_id" uuid,
	"site_id" uuid NOT NULL,
	"operator_id" uuid,
	"start_at" timestamp(3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"local_date" date NOT NULL,
	"duration_min" integer NOT NULL,
	"passenger_name" text NOT NULL,
	"passenger_search" text NOT NULL,
	"passenger_phone" text,
	"passenger_source" text NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	"pilot_fee" numeric(12, 2),
	"payment_method" text NOT NULL,
	"conditions" text NOT NULL,
	"wind_kmh" double precision,
	"wind_dir_deg" integer,
	"temp_c" double precision,
	"weather_estimated" boolean NOT NULL,
	"wing_id" uuid,
	"harness_id" uuid,
	"notes" text NOT NULL,
	"invoice_line_id" uuid,
	"operator_invoice_line_id" uuid,
	"review_asked_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "flights" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoice_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "invoice_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"invoice_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"paid_on" date
);
--> statement-breakpoint
ALTER TABLE "invoice_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoice_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"invoice_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"description" text NOT NULL,
	"qty" numeric NOT NULL,
	"unit_price" numeric(12, 2) NOT NULL,
	"site_name" text,
	"flights" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invoice_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pilot_id" uuid,
	"operator_id" uuid,
	"status" text DEFAULT 'draft' NOT NULL,
	"listed_at" timestamp(3) with time zone NOT NULL,
	"recipient_name" text NOT NULL,
	"recipient_address" jsonb,
	"recipient_vat_id" text,
	"recipient_operator_id" uuid,
	"vat_rate" numeric NOT NULL,
	"prices_include_vat" boolean NOT NULL,
	"service_from" date,
	"service_to" date,
	"due_date" date,
	"note" text NOT NULL,
	"replaces_id" uuid,
	"replaces_number" text,
	"year" integer,
	"sequence" integer,
	"issue_date" date,
	"issuer" jsonb,
	"net_total" numeric(12, 2),
	"vat_total" numeric(12, 2),
	"gross_total" numeric(12, 2),
	"paid_on" date,
	"voided_on" date,
	"void_reason" text,
	CONSTRAINT "one_issuer" CHECK (pilot_id is null or operator_id is null),
	CONSTRAINT "complete_once_issued" CHECK (status = 'draft' or num_nulls(year, sequence, issue_date, due_date, service_from, service_to, issuer, net_total, vat_total, gross_total) = 0)
);
--> statement-breakpoint
ALTER TABLE "invoices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invitation_mails" (
	"sender_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"email" text NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invitation_mails" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"ended_at" timestamp(3) with time zone,
	CONSTRAINT "memberships_operator_id_email_pk" PRIMARY KEY("operator_id","email"),
	CONSTRAINT "memberships_id_unique" UNIQUE("id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"address" jsonb,
	"iban" text,
	"vat_id" text,
	"tax_number" text,
	"charges_vat" boolean DEFAULT true NOT NULL,
	"invoice_footer" text DEFAULT '' NOT NULL,
	"contact_owner_id" uuid,
	"usual_fee" numeric(12, 2),
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "operators" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"pilot_id" uuid,
	"period" text NOT NULL,
	"redeemed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "purchases" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"timezone" text DEFAULT 'Europe/Ljubljana' NOT NULL,
	"default_price" numeric(12, 2),
	"review_url" text,
	"review_text" text,
	"opening_flights" integer DEFAULT 0 NOT NULL,
	"opening_minutes" integer DEFAULT 0 NOT NULL,
	"address" jsonb,
	"iban" text,
	"vat_id" text,
	"tax_number" text,
	"charges_vat" boolean DEFAULT true NOT NULL,
	"invoice_footer" text DEFAULT '' NOT NULL,
	"trial_ends_at" timestamp(3) with time zone NOT NULL,
	"paid_until" timestamp(3) with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"group_size" integer NOT NULL,
	"source" text NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"shift_id" uuid
);
--> statement-breakpoint
ALTER TABLE "reservations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "push_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pilot_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "push_messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shift_claims" (
	"shift_id" uuid NOT NULL,
	"pilot_id" uuid NOT NULL,
	"claimed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "shift_claims_shift_id_pilot_id_pk" PRIMARY KEY("shift_id","pilot_id")
);
--> statement-breakpoint
ALTER TABLE "shift_claims" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"date" date NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"places" integer NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "shifts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"email" text NOT NULL,
	"ip_hash" text NOT NULL,
	"wrong_codes" integer DEFAULT 0 NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "site_loans" (
	"operator_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "site_loans_operator_id_site_id_pk" PRIMARY KEY("operator_id","site_id")
);
--> statement-breakpoint
ALTER TABLE "site_loans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"operator_id" uuid,
	"name" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"altitude_m" integer,
	"timezone" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_consent_id_medical_consents_owner_id_fk" FOREIGN KEY ("consent_id") REFERENCES "public"."medical_consents"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_consents" ADD CONSTRAINT "medical_consents_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fleet_history" ADD CONSTRAINT "fleet_history_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fleet_history" ADD CONSTRAINT "fleet_history_equipment_id_equipment_id_fk" FOREIGN KEY ("equipment_id") REFERENCES "public"."equipment"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_flights" ADD CONSTRAINT "deleted_flights_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_wing_id_equipment_id_fk" FOREIGN KEY ("wing_id") REFERENCES "public"."equipment"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_harness_id_equipment_id_fk" FOREIGN KEY ("harness_id") REFERENCES "public"."equipment"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_events" ADD CONSTRAINT "invoice_events_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_events" ADD CONSTRAINT "invoice_events_actor_id_profiles_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_recipient_operator_id_operators_id_fk" FOREIGN KEY ("recipient_operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_mails" ADD CONSTRAINT "invitation_mails_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_mails" ADD CONSTRAINT "invitation_mails_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operators" ADD CONSTRAINT "operators_contact_owner_id_profiles_id_fk" FOREIGN KEY ("contact_owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_claims" ADD CONSTRAINT "shift_claims_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_claims" ADD CONSTRAINT "shift_claims_pilot_id_profiles_id_fk" FOREIGN KEY ("pilot_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_loans" ADD CONSTRAINT "site_loans_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_loans" ADD CONSTRAINT "site_loans_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_owner_id_index" ON "documents" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "documents_consent_id_index" ON "documents" USING btree ("consent_id");--> statement-breakpoint
CREATE INDEX "equipment_owner_id_index" ON "equipment" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "equipment_operator_id_index" ON "equipment" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "fleet_history_equipment_id_index" ON "fleet_history" USING btree ("equipment_id");--> statement-breakpoint
CREATE INDEX "flights_of_pilot" ON "flights" USING btree ("pilot_id","local_date","start_at","id","operator_id","passenger_source","price","pilot_fee");--> statement-breakpoint
CREATE INDEX "flights_site_id_local_date_start_at_id_index" ON "flights" USING btree ("site_id","local_date","start_at","id");--> statement-breakpoint
CREATE INDEX "flights_operator_id_local_date_start_at_id_index" ON "flights" USING btree ("operator_id","local_date","start_at","id");--> statement-breakpoint
CREATE INDEX "flights_for_operator_to_bill" ON "flights" USING btree ("operator_id","local_date","price","invoice_line_id") WHERE operator_id is not null and payment_method = 'invoice' and operator_invoice_line_id is null;--> statement-breakpoint
CREATE INDEX "flights_wing_id_index" ON "flights" USING btree ("wing_id");--> statement-breakpoint
CREATE INDEX "flights_harness_id_index" ON "flights" USING btree ("harness_id");--> statement-breakpoint
CREATE INDEX "invoice_events_invoice_id_index" ON "invoice_events" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "invoice_events_actor_id_index" ON "invoice_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "invoice_lines_invoice_id_position_index" ON "invoice_lines" USING btree ("invoice_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_pilot_id_year_sequence_index" ON "invoices" USING btree ("pilot_id","year","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_operator_id_year_sequence_index" ON "invoices" USING btree ("operator_id","year","sequence");--> statement-breakpoint
CREATE INDEX "invoices_pilot_id_listed_at_id_index" ON "invoices" USING btree ("pilot_id","listed_at","id");--> statement-breakpoint
CREATE INDEX "invoices_operator_id_listed_at_id_index" ON "invoices" USING btree ("operator_id","listed_at","id");--> statement-breakpoint
CREATE INDEX "invoices_recipient_operator_id_index" ON "invoices" USING btree ("recipient_operator_id");--> statement-breakpoint
CREATE INDEX "invitation_mails_sender_id_index" ON "invitation_mails" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "invitation_mails_email_index" ON "invitation_mails" USING btree ("email");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_email_index" ON "memberships" USING btree ("email");--> statement-breakpoint
CREATE INDEX "operators_contact_owner_id_index" ON "operators" USING btree ("contact_owner_id");--> statement-breakpoint
CREATE INDEX "purchases_pilot_id_index" ON "purchases" USING btree ("pilot_id");--> statement-breakpoint
CREATE INDEX "reservations_operator_id_date_slot_id_index" ON "reservations" USING btree ("operator_id","date","slot","id");--> statement-breakpoint
CREATE INDEX "reservations_shift_id_index" ON "reservations" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "push_messages_pilot_id_index" ON "push_messages" USING btree ("pilot_id");--> statement-breakpoint
CREATE INDEX "shift_claims_pilot_id_index" ON "shift_claims" USING btree ("pilot_id");--> statement-breakpoint
CREATE INDEX "shifts_operator_id_date_index" ON "shifts" USING btree ("operator_id","date");--> statement-breakpoint
CREATE INDEX "shifts_operator_id_ends_at_index" ON "shifts" USING btree ("operator_id","ends_at");--> statement-breakpoint
CREATE INDEX "shifts_site_id_index" ON "shifts" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "sign_in_links_email_index" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_links_ip_hash_index" ON "sign_in_links" USING btree ("ip_hash");--> statement-breakpoint
CREATE INDEX "sign_ins_profile_id_index" ON "sign_ins" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "site_loans_site_id_index" ON "site_loans" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "sites_owner_id_index" ON "sites" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sites_operator_id_index" ON "sites" USING btree ("operator_id");--> statement-breakpoint
CREATE POLICY "system" ON "documents" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "documents" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("documents"."owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "medical_consents" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "medical_consents" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("medical_consents"."owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "scans" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "scans" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("scans"."owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "equipment" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "equipment" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("equipment"."owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or "equipment"."operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "reader" ON "equipment" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("equipment"."id" in (select equipment_id from fleet_history));--> statement-breakpoint
CREATE POLICY "system" ON "fleet_history" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "fleet_history" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("fleet_history"."operator_id" = any((select nullif(current_setting('tandem.member_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "reader" ON "fleet_history" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("fleet_history"."operator_id" = any((select nullif(current_setting('tandem.member_of', true), '')::uuid[])::uuid[]) or exists (select from memberships m where m.operator_id = "fleet_history"."operator_id" and m.user_id = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) and m.ended_at >= "fleet_history"."created_at"));--> statement-breakpoint
CREATE POLICY "system" ON "deleted_flights" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "deleted_flights" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("deleted_flights"."pilot_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "flights" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "flights" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("flights"."pilot_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "reader" ON "flights" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("flights"."operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "system" ON "invoice_events" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "invoice_events" AS PERMISSIVE FOR ALL TO "tandem_caller" USING (exists (select from invoices i where i.id = "invoice_events"."invoice_id"));--> statement-breakpoint
CREATE POLICY "system" ON "invoice_lines" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "invoice_lines" AS PERMISSIVE FOR ALL TO "tandem_caller" USING (exists (select from invoices i where i.id = "invoice_lines"."invoice_id"));--> statement-breakpoint
CREATE POLICY "system" ON "invoices" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "invoices" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("invoices"."pilot_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or "invoices"."operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "system" ON "invitation_mails" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "system" ON "memberships" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "reader" ON "memberships" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("memberships"."user_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or "memberships"."email" = (select nullif(current_setting('tandem.caller_email', true), '')::text) or "memberships"."operator_id" = any((select nullif(current_setting('tandem.member_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "system" ON "operators" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "operators" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("operators"."contact_owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or "operators"."id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "reader" ON "operators" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING (exists (select from memberships m where m.operator_id = "operators"."id" and m.email = (select nullif(current_setting('tandem.caller_email', true), '')::text)));--> statement-breakpoint
CREATE POLICY "system" ON "purchases" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "system" ON "profiles" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "profiles" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("profiles"."id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "reservations" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "reservations" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("reservations"."operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "system" ON "push_messages" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "push_messages" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("push_messages"."pilot_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "shift_claims" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "reader" ON "shift_claims" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("shift_claims"."pilot_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "shifts" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "shifts" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("shifts"."operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "reader" ON "shifts" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("shifts"."operator_id" = any((select nullif(current_setting('tandem.member_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "system" ON "sign_in_links" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "system" ON "sign_ins" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "sign_ins" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("sign_ins"."profile_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "system" ON "site_loans" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "site_loans" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("site_loans"."operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "reader" ON "site_loans" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("site_loans"."operator_id" = any((select nullif(current_setting('tandem.member_of', true), '')::uuid[])::uuid[]) or exists (select from memberships m where m.operator_id = "site_loans"."operator_id" and m.user_id = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) and m.ended_at >= "site_loans"."created_at"));--> statement-breakpoint
CREATE POLICY "system" ON "sites" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "sites" AS PERMISSIVE FOR ALL TO "tandem_caller" USING (("sites"."operator_id" is null and "sites"."owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid)) or "sites"."operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "reader" ON "sites" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("sites"."owner_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or "sites"."operator_id" = any((select nullif(current_setting('tandem.member_of', true), '')::uuid[])::uuid[]) or exists (select from memberships m where m.operator_id = "sites"."operator_id" and m.user_id = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) and m.ended_at >= "sites"."created_at") or "sites"."id" in (select site_id from site_loans));