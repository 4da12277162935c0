CREATE TABLE "invoice_recipients" (
	"issuer_id" uuid NOT NULL,
	"key" text NOT NULL,
	"recipient_name" text NOT NULL,
	"recipient_address" jsonb,
	"recipient_vat_id" text,
	"recipient_tax_number" text,
	"recipient_email" text,
	"vat_treatment" text,
	"exemption_ground" text,
	"vat_rate" numeric NOT NULL,
	"prices_include_vat" boolean NOT NULL,
	"payment_days" integer,
	"recipient_operator_id" uuid,
	"issuer_was_vat_payer" boolean NOT NULL,
	"usual_lines" jsonb NOT NULL,
	"is_regular" boolean NOT NULL,
	"last_billed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invoice_recipients_issuer_id_key_pk" PRIMARY KEY("issuer_id","key")
);--> statement-breakpoint
ALTER TABLE "invoice_recipients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "invoices" DROP CONSTRAINT "complete_once_issued";--> statement-breakpoint
DROP INDEX "invoices_recipient_operator_id_index";--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "discount" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD COLUMN "amounts" jsonb;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "recipient_tax_number" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "recipient_email" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "vat_treatment" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "exemption_ground" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "payment_days" integer;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "wording" jsonb;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "reference" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "payment_purpose" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "upn_payload" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "sepa_payload" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "cancellation_sequence" integer;--> statement-breakpoint
CREATE INDEX "invoices_recipient_operator_id_listed_at_id_index" ON "invoices" USING btree ("recipient_operator_id","listed_at","id");--> statement-breakpoint
CREATE INDEX "invoices_replaces_id_index" ON "invoices" USING btree ("replaces_id") WHERE replaces_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "cancellation_numbers" ON "invoices" USING btree (coalesce(pilot_id, operator_id),extract(year from voided_on),"cancellation_sequence") WHERE cancellation_sequence is not null;--> statement-breakpoint
CREATE POLICY "reader" ON "invoice_lines" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING (exists (select from invoices i where i.id = "invoice_lines"."invoice_id" and (true)));--> statement-breakpoint
CREATE POLICY "reader" ON "invoices" AS PERMISSIVE FOR SELECT TO "tandem_caller" USING ("invoices"."status" <> 'draft' and "invoices"."recipient_operator_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "system" ON "invoice_recipients" AS PERMISSIVE FOR ALL TO "tandem_system" USING (true);--> statement-breakpoint
CREATE POLICY "owner" ON "invoice_recipients" AS PERMISSIVE FOR ALL TO "tandem_caller" USING ("invoice_recipients"."issuer_id" = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or "invoice_recipients"."issuer_id" = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]));--> statement-breakpoint
ALTER POLICY "owner" ON "invoice_events" TO tandem_caller USING (exists (select from invoices i where i.id = "invoice_events"."invoice_id" and (i.pilot_id = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or i.operator_id = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]))));--> statement-breakpoint
ALTER POLICY "owner" ON "invoice_lines" TO tandem_caller USING (exists (select from invoices i where i.id = "invoice_lines"."invoice_id" and (i.pilot_id = (select nullif(current_setting('tandem.caller_id', true), '')::uuid) or i.operator_id = any((select nullif(current_setting('tandem.admin_of', true), '')::uuid[])::uuid[]))));--> statement-breakpoint
-- The exception to the freeze was erasure's alone. Now a migration's backfill may take it too.
ALTER FUNCTION is_erasing() RENAME TO is_amending;--> statement-breakpoint
CREATE OR REPLACE FUNCTION is_amending() RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT current_setting('role') = 'tandem_system'
    AND coalesce(current_setting('tandem.amending', true), '') = 'on'
$$;--> statement-breakpoint
CREATE OR REPLACE FUNCTION keep_issued_invoice() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  state_columns constant text[] :=
    ARRAY['status', 'paid_on', 'voided_on', 'void_reason', 'cancellation_sequence'];
BEGIN
  IF TG_OP = 'DELETE' OR OLD.status = 'void' OR NEW.status = 'draft'
    OR to_jsonb(NEW) - state_columns <> to_jsonb(OLD) - state_columns
  THEN
    RAISE EXCEPTION 'an issued invoice cannot be changed' USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN NEW;
END $$;--> statement-breakpoint
ALTER TABLE "invoice_recipients" FORCE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE FUNCTION version_1_address(address jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(jsonb_agg(line ORDER BY place), '[]')
  FROM unnest(ARRAY[
    address ->> 'street', (address ->> 'postcode') || ' ' || (address ->> 'city'), address ->> 'country'
  ]) WITH ORDINALITY AS lines(line, place)
  WHERE line <> ''
$$;--> statement-breakpoint
SET LOCAL ROLE tandem_system;--> statement-breakpoint
SET LOCAL tandem.amending = 'on';--> statement-breakpoint
-- What version 1 worked out on each read, as it worked it out.
UPDATE invoices SET
  vat_treatment = CASE WHEN old.is_vat_payer THEN 'standard' ELSE 'notVatPayer' END,
  reference = 'SI00 ' || year || old.digits,
  payment_purpose = 'Plačilo računa ' || year || '-' || old.digits,
  wording = jsonb_build_object(
    'issuerAddress', version_1_address(issuer -> 'address'),
    'recipientAddress', version_1_address(recipient_address),
    'flight', jsonb_build_object('sl', 'Tandemski polet', 'en', 'Tandem flight'),
    'vatClause', CASE WHEN NOT old.is_vat_payer THEN jsonb_build_object(
      'sl', 'DDV ni obračunan na podlagi 1. odstavka 94. člena ZDDV-1.',
      'en', 'The issuer is not a VAT payer, so no VAT is charged.'
    ) END
  )
FROM (
  SELECT id,
    issuer ->> 'vatId' IS NOT NULL AND (issuer ->> 'chargesVat')::boolean AS is_vat_payer,
    to_char(sequence, 'FM99990000') AS digits
  FROM invoices WHERE status <> 'draft'
) AS old
WHERE invoices.id = old.id;--> statement-breakpoint
UPDATE invoice_lines SET amounts = jsonb_build_object(
  'netPrice', regexp_replace(round(old.net / qty, 4)::text, '00$', ''),
  'net', old.net::text,
  'vat', old.vat::text,
  'gross', (old.net + old.vat)::text
)
FROM (
  SELECT l.id, vat, CASE WHEN i.prices_include_vat THEN priced - vat ELSE priced END AS net
  FROM invoice_lines l
  JOIN invoices i ON i.id = l.invoice_id AND i.status <> 'draft',
  LATERAL round(l.qty * l.unit_price, 2) AS priced,
  LATERAL round(
    priced * i.vat_rate / CASE WHEN i.prices_include_vat THEN 100 + i.vat_rate ELSE 100 END, 2
  ) AS vat
) AS old
WHERE invoice_lines.id = old.id;--> statement-breakpoint
-- A draft's flights get these as they are now, or they would count as changed at issue.
UPDATE invoice_lines l SET flights = (
  SELECT jsonb_agg(listed.flight || jsonb_build_object(
    'flownForOther', i.pilot_id IS NOT NULL AND f.operator_id IS NOT NULL
      AND f.operator_id IS DISTINCT FROM i.recipient_operator_id,
    'cashCollected', CASE WHEN f.operator_id = i.recipient_operator_id AND f.payment_method = 'cash'
      THEN f.price::text END
  ) ORDER BY listed.place)
  FROM jsonb_array_elements(l.flights) WITH ORDINALITY AS listed(flight, place)
  LEFT JOIN flights f ON f.id = (listed.flight ->> 'id')::uuid AND i.status = 'draft'
)
FROM invoices i
WHERE i.id = l.invoice_id AND l.flights <> '[]';--> statement-breakpoint
-- No treatment is remembered, since none was chosen, so the app asks about a business abroad.
INSERT INTO invoice_recipients (
  issuer_id, key, recipient_name, recipient_address, recipient_vat_id, recipient_operator_id,
  vat_rate, prices_include_vat, issuer_was_vat_payer, usual_lines, is_regular, last_billed_at
)
SELECT DISTINCT ON (issuer_id, key)
  issuer_id, key, recipient_name, recipient_address, recipient_vat_id, recipient_operator_id,
  coalesce(nullif(vat_rate, 0), 22), prices_include_vat, vat_treatment = 'standard',
  (
    SELECT coalesce(jsonb_agg(jsonb_build_object('description', description, 'unitPrice', unit_price::text)), '[]')
    FROM (
      SELECT DISTINCT ON (description) description, unit_price FROM invoice_lines
      WHERE invoice_id = issued.id AND site_name IS NULL LIMIT 6
    ) AS extras
  ),
  count(*) OVER (PARTITION BY issuer_id, key) > 1, listed_at
FROM (
  SELECT *, coalesce(pilot_id, operator_id) AS issuer_id,
    coalesce(recipient_operator_id::text, lower(recipient_name)) AS key
  FROM invoices WHERE status <> 'draft'
) AS issued
WHERE issuer_id IS NOT NULL
ORDER BY issuer_id, key, listed_at DESC;--> statement-breakpoint
SET LOCAL tandem.amending = 'off';--> statement-breakpoint
RESET ROLE;--> statement-breakpoint
DROP FUNCTION version_1_address;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "complete_once_issued" CHECK (status = 'draft' or num_nulls(year, sequence, issue_date, due_date, service_from, service_to, issuer, net_total, vat_total, gross_total, vat_treatment, wording, reference, payment_purpose) = 0);
