SET client_encoding = 'UTF8';
SET standard_conforming_strings = on;
SELECT pg_catalog.set_config('search_path', '', false);
SET check_function_bodies = false;
SET xmloption = content;
SET client_min_messages = warning;
SET row_security = off;
CREATE SCHEMA drizzle;
CREATE FUNCTION public.is_erasing() RETURNS boolean
    LANGUAGE sql STABLE
    AS $$
  SELECT current_setting('role') = 'tandem_system'
    AND coalesce(current_setting('tandem.erasing', true), '') = 'on'
$$;
CREATE FUNCTION public.keep_invoice_history() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  RAISE EXCEPTION 'invoice history is append-only' USING ERRCODE = 'restrict_violation';
END $$;
CREATE FUNCTION public.keep_issued_invoice() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
DECLARE
  state_columns constant text[] := ARRAY['status', 'paid_on', 'voided_on', 'void_reason'];
BEGIN
  IF TG_OP = 'DELETE' OR OLD.status = 'void' OR NEW.status = 'draft'
    OR to_jsonb(NEW) - state_columns <> to_jsonb(OLD) - state_columns
  THEN
    RAISE EXCEPTION 'an issued invoice cannot be changed' USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN NEW;
END $$;
CREATE FUNCTION public.keep_issued_line() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  IF EXISTS (
    SELECT FROM invoices WHERE id IN (OLD.invoice_id, NEW.invoice_id) AND status <> 'draft'
  ) THEN
    RAISE EXCEPTION 'an issued invoice cannot be changed' USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;
SET default_tablespace = '';
SET default_table_access_method = heap;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.deleted_flights (
    pilot_id uuid NOT NULL,
    id uuid NOT NULL
);
ALTER TABLE ONLY public.deleted_flights FORCE ROW LEVEL SECURITY;
CREATE TABLE public.documents (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    series_id uuid NOT NULL,
    type text NOT NULL,
    title text DEFAULT ''::text NOT NULL,
    number text NOT NULL,
    expires_on date,
    image_ref uuid,
    back_image_ref uuid,
    consent_id uuid GENERATED ALWAYS AS (
CASE
    WHEN (type = 'medical'::text) THEN owner_id
    ELSE NULL::uuid
END) STORED,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.documents FORCE ROW LEVEL SECURITY;
CREATE TABLE public.equipment (
    id uuid NOT NULL,
    owner_id uuid,
    operator_id uuid,
    type text NOT NULL,
    make text NOT NULL,
    model text DEFAULT ''::text NOT NULL,
    serial text DEFAULT ''::text NOT NULL,
    last_inspection date,
    next_inspection date,
    retired boolean DEFAULT false NOT NULL
);
ALTER TABLE ONLY public.equipment FORCE ROW LEVEL SECURITY;
CREATE TABLE public.fleet_history (
    operator_id uuid NOT NULL,
    equipment_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.fleet_history FORCE ROW LEVEL SECURITY;
CREATE TABLE public.flights (
    id uuid NOT NULL,
    pilot_id uuid,
    site_id uuid NOT NULL,
    operator_id uuid,
    start_at timestamp(3) with time zone NOT NULL,
    timezone text NOT NULL,
    local_date date NOT NULL,
    duration_min integer NOT NULL,
    passenger_name text NOT NULL,
    passenger_search text NOT NULL,
    passenger_phone text,
    passenger_source text NOT NULL,
    price numeric(12,2) NOT NULL,
    pilot_fee numeric(12,2),
    payment_method text NOT NULL,
    conditions text NOT NULL,
    wind_kmh double precision,
    wind_dir_deg integer,
    temp_c double precision,
    weather_estimated boolean NOT NULL,
    wing_id uuid,
    harness_id uuid,
    notes text NOT NULL,
    invoice_line_id uuid,
    operator_invoice_line_id uuid,
    review_asked_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.flights FORCE ROW LEVEL SECURITY;
CREATE TABLE public.invitation_mails (
    sender_id uuid NOT NULL,
    operator_id uuid NOT NULL,
    email text NOT NULL,
    sent_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.invitation_mails FORCE ROW LEVEL SECURITY;
CREATE TABLE public.invoice_events (
    id bigint NOT NULL,
    invoice_id uuid NOT NULL,
    kind text NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    actor_id uuid,
    actor_name text,
    paid_on date
);
ALTER TABLE ONLY public.invoice_events FORCE ROW LEVEL SECURITY;
ALTER TABLE public.invoice_events ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.invoice_events_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.invoice_lines (
    id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    "position" integer NOT NULL,
    description text NOT NULL,
    qty numeric NOT NULL,
    unit_price numeric(12,2) NOT NULL,
    site_name text,
    flights jsonb NOT NULL
);
ALTER TABLE ONLY public.invoice_lines FORCE ROW LEVEL SECURITY;
CREATE TABLE public.invoices (
    id uuid NOT NULL,
    pilot_id uuid,
    operator_id uuid,
    status text DEFAULT 'draft'::text NOT NULL,
    listed_at timestamp(3) with time zone NOT NULL,
    recipient_name text NOT NULL,
    recipient_address jsonb,
    recipient_vat_id text,
    recipient_operator_id uuid,
    vat_rate numeric NOT NULL,
    prices_include_vat boolean NOT NULL,
    service_from date,
    service_to date,
    due_date date,
    note text NOT NULL,
    replaces_id uuid,
    replaces_number text,
    year integer,
    sequence integer,
    issue_date date,
    issuer jsonb,
    net_total numeric(12,2),
    vat_total numeric(12,2),
    gross_total numeric(12,2),
    paid_on date,
    voided_on date,
    void_reason text,
    CONSTRAINT complete_once_issued CHECK (((status = 'draft'::text) OR (num_nulls(year, sequence, issue_date, due_date, service_from, service_to, issuer, net_total, vat_total, gross_total) = 0))),
    CONSTRAINT one_issuer CHECK (((pilot_id IS NULL) OR (operator_id IS NULL)))
);
ALTER TABLE ONLY public.invoices FORCE ROW LEVEL SECURITY;
CREATE TABLE public.medical_consents (
    owner_id uuid NOT NULL,
    given_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.medical_consents FORCE ROW LEVEL SECURITY;
CREATE TABLE public.memberships (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    operator_id uuid NOT NULL,
    email text NOT NULL,
    user_id uuid,
    role text NOT NULL,
    status text NOT NULL,
    ended_at timestamp(3) with time zone
);
ALTER TABLE ONLY public.memberships FORCE ROW LEVEL SECURITY;
CREATE TABLE public.operators (
    id uuid NOT NULL,
    name text NOT NULL,
    timezone text NOT NULL,
    address jsonb,
    iban text,
    vat_id text,
    tax_number text,
    charges_vat boolean DEFAULT true NOT NULL,
    invoice_footer text DEFAULT ''::text NOT NULL,
    contact_owner_id uuid,
    usual_fee numeric(12,2),
    archived boolean DEFAULT false NOT NULL
);
ALTER TABLE ONLY public.operators FORCE ROW LEVEL SECURITY;
CREATE TABLE public.profiles (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    name text DEFAULT ''::text NOT NULL,
    timezone text DEFAULT 'Europe/Ljubljana'::text NOT NULL,
    default_price numeric(12,2),
    review_url text,
    review_text text,
    opening_flights integer DEFAULT 0 NOT NULL,
    opening_minutes integer DEFAULT 0 NOT NULL,
    address jsonb,
    iban text,
    vat_id text,
    tax_number text,
    charges_vat boolean DEFAULT true NOT NULL,
    invoice_footer text DEFAULT ''::text NOT NULL,
    trial_ends_at timestamp(3) with time zone NOT NULL,
    paid_until timestamp(3) with time zone
);
ALTER TABLE ONLY public.profiles FORCE ROW LEVEL SECURITY;
CREATE TABLE public.purchases (
    id text NOT NULL,
    pilot_id uuid,
    period text NOT NULL,
    redeemed_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.purchases FORCE ROW LEVEL SECURITY;
CREATE TABLE public.push_messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    pilot_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    sent_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.push_messages FORCE ROW LEVEL SECURITY;
CREATE TABLE public.reservations (
    id uuid NOT NULL,
    operator_id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    date date NOT NULL,
    slot text NOT NULL,
    group_size integer NOT NULL,
    source text NOT NULL,
    status text DEFAULT 'new'::text NOT NULL,
    shift_id uuid
);
ALTER TABLE ONLY public.reservations FORCE ROW LEVEL SECURITY;
CREATE TABLE public.scans (
    document_id uuid NOT NULL,
    side text NOT NULL,
    owner_id uuid NOT NULL,
    encrypted bytea NOT NULL
);
ALTER TABLE ONLY public.scans FORCE ROW LEVEL SECURITY;
CREATE TABLE public.shift_claims (
    shift_id uuid NOT NULL,
    pilot_id uuid NOT NULL,
    claimed_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.shift_claims FORCE ROW LEVEL SECURITY;
CREATE TABLE public.shifts (
    id uuid NOT NULL,
    operator_id uuid NOT NULL,
    site_id uuid NOT NULL,
    date date NOT NULL,
    start_time text NOT NULL,
    end_time text NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    places integer NOT NULL,
    note text DEFAULT ''::text NOT NULL,
    cancelled boolean DEFAULT false NOT NULL
);
ALTER TABLE ONLY public.shifts FORCE ROW LEVEL SECURITY;
CREATE TABLE public.sign_in_links (
    token_hash text NOT NULL,
    code_hash text NOT NULL,
    email text NOT NULL,
    ip_hash text NOT NULL,
    wrong_codes integer DEFAULT 0 NOT NULL,
    used boolean DEFAULT false NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.sign_in_links FORCE ROW LEVEL SECURITY;
CREATE TABLE public.sign_ins (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    profile_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.sign_ins FORCE ROW LEVEL SECURITY;
CREATE TABLE public.site_loans (
    operator_id uuid NOT NULL,
    site_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.site_loans FORCE ROW LEVEL SECURITY;
CREATE TABLE public.sites (
    id uuid NOT NULL,
    owner_id uuid,
    operator_id uuid,
    name text NOT NULL,
    lat double precision,
    lon double precision,
    altitude_m integer,
    timezone text NOT NULL,
    archived boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.sites FORCE ROW LEVEL SECURITY;
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'cad587da2c926010da201a4eabb9629719d66ccb66b65f38e4d9764a4333274e', 1799219000000);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '1cbbe6d66a928e71217f3c964d02b76334a1e12f48e5b07a578719480f55fcf7', 1799219001000);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, '0c8e0c053fb71e22cd1e086ab420ef28ebb2214edb548866a6347d5d7b8ca608', 1799219002000);
INSERT INTO drizzle.__drizzle_migrations VALUES (4, 'cb6c2454201155afd7aa9a1564fef4fb84810623f33d46ee743398fc40ab6101', 1799219003000);
INSERT INTO public.deleted_flights VALUES ('ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '8df91384-df2b-4fd4-ad3e-a15638985d69');
INSERT INTO public.documents VALUES ('ed900699-855f-4ea6-a0fc-39cc855310e5', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'ed900699-855f-4ea6-a0fc-39cc855310e5', 'medical', 'Class 2', 'SVN.MED.40817', '2028-05-14', 'cd3a5404-2261-42ab-8398-6209f1ef4b78', 'da0eda23-2250-4560-a05f-41cffc390949', DEFAULT, '2027-07-20 12:00:01.151+00');
INSERT INTO public.documents VALUES ('e15cc370-1a7e-4939-bdf7-6ed9b5b86f56', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'e15cc370-1a7e-4939-bdf7-6ed9b5b86f56', 'licence', '', 'SI-JP-2741', NULL, 'e6a99fd2-18fd-42ee-aa33-307c54b26b75', '7c045934-6792-4086-a087-0c40cda44604', DEFAULT, '2027-07-20 12:00:01.335+00');
INSERT INTO public.documents VALUES ('62686e70-052d-4fbe-9652-86295f693c81', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '62686e70-052d-4fbe-9652-86295f693c81', 'insurance', '', 'TP-77', '2027-08-01', NULL, NULL, DEFAULT, '2027-07-20 12:00:01.444+00');
INSERT INTO public.equipment VALUES ('b1fb47af-3815-4a74-845f-63efc48e6f9d', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'wing', 'Ozone', 'Magnum 4', 'M4-4196', NULL, '2027-10-01', false);
INSERT INTO public.equipment VALUES ('3a9fb7db-ce2a-484e-9b6b-64fa1b1ca340', NULL, '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'reserve', 'Ozone', 'Magnum 4', 'M4-4196', NULL, NULL, false);
INSERT INTO public.fleet_history VALUES ('7ecc8872-494b-4c76-9181-793f44ce3ca7', 'b1fb47af-3815-4a74-845f-63efc48e6f9d', '2027-07-20 12:00:01.458+00');
INSERT INTO public.fleet_history VALUES ('7ecc8872-494b-4c76-9181-793f44ce3ca7', '3a9fb7db-ce2a-484e-9b6b-64fa1b1ca340', '2027-07-20 12:00:01.491+00');
INSERT INTO public.flights VALUES ('fa41ca10-27ae-4914-a01e-890c1fc88cce', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', NULL, '2027-07-01 10:00:00+00', 'Europe/Ljubljana', '2027-07-01', 20, 'Zoë Šavli', 'zoe savli', '041123456', 'online', 85.50, NULL, 'cash', 'smooth', 14.5, 225, -2, true, 'b1fb47af-3815-4a74-845f-63efc48e6f9d', NULL, 'Two lines,
"quoted"', NULL, NULL, NULL, '2027-07-20 12:00:01.556+00', '2027-07-20 12:00:01.556+00');
INSERT INTO public.flights VALUES ('645acf1e-862f-4c24-87f4-2ebf21e60880', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'ff481e3d-66bb-43b3-8434-ecf0e8eaad74', NULL, '2027-01-05 17:45:00+00', 'Asia/Kathmandu', '2027-01-05', 20, '', '', NULL, 'walkIn', 170.00, NULL, 'card', 'smooth', NULL, NULL, NULL, false, NULL, NULL, '', NULL, NULL, NULL, '2027-07-20 12:00:01.6+00', '2027-07-20 12:00:01.6+00');
INSERT INTO public.flights VALUES ('582bb1aa-7ee9-4186-992b-acc57a9b4357', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', NULL, '2072-07-01 10:00:00+00', 'Europe/Ljubljana', '2072-07-01', 20, '', '', NULL, 'walkIn', 170.00, NULL, 'invoice', 'smooth', NULL, NULL, NULL, false, NULL, NULL, '', NULL, NULL, NULL, '2027-07-20 12:00:01.619+00', '2027-07-20 12:00:01.619+00');
INSERT INTO public.flights VALUES ('017b1f37-da4a-430a-89e0-064286eedd05', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', '7ecc8872-494b-4c76-9181-793f44ce3ca7', '2027-07-06 10:00:00+00', 'Europe/Ljubljana', '2027-07-06', 20, '', '', NULL, 'walkIn', 170.00, 60.00, 'cash', 'smooth', NULL, NULL, NULL, false, NULL, NULL, '', 'fedf31b2-c137-42d9-a659-cc8c28c69b25', NULL, NULL, '2027-07-20 12:00:01.712+00', '2027-07-20 12:00:01.794+00');
INSERT INTO public.flights VALUES ('ba7d4e24-3374-4c8c-81c5-e05bb326737e', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', '7ecc8872-494b-4c76-9181-793f44ce3ca7', '2027-07-07 10:00:00+00', 'Europe/Ljubljana', '2027-07-07', 20, '', '', NULL, 'walkIn', 170.00, NULL, 'invoice', 'smooth', NULL, NULL, NULL, false, NULL, NULL, '', '44f54cc1-6f28-4837-a09d-2bd722049db0', NULL, NULL, '2027-07-20 12:00:01.731+00', '2027-07-20 12:00:01.794+00');
INSERT INTO public.flights VALUES ('1c6aba86-9dd8-4882-b732-11711f32c652', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', NULL, '2027-07-08 10:00:00+00', 'Europe/Ljubljana', '2027-07-08', 20, '', '', NULL, 'walkIn', 170.00, NULL, 'invoice', 'smooth', NULL, NULL, NULL, false, NULL, NULL, '', 'e7813bc8-addd-4cab-b5c5-fb7c0781956d', NULL, NULL, '2027-07-20 12:00:01.84+00', '2027-07-20 12:00:01.9+00');
INSERT INTO public.flights VALUES ('1d48056d-7033-4ef3-bf4c-f0358fb5e9f6', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', NULL, '2027-07-09 10:00:00+00', 'Europe/Ljubljana', '2027-07-09', 20, '', '', NULL, 'walkIn', 170.00, NULL, 'invoice', 'smooth', NULL, NULL, NULL, false, NULL, NULL, '', NULL, NULL, NULL, '2027-07-20 12:00:02.294+00', '2027-07-20 12:00:02.294+00');
INSERT INTO public.flights VALUES ('fbe24cc6-f4ad-4e22-b01f-e1e7a301a4ed', '68acc012-2573-467a-9c20-423df95392ab', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', 'a3652fc7-454a-4662-8a82-27364f9514a9', '2027-07-01 10:00:00+00', 'Europe/Ljubljana', '2027-07-01', 20, '', '', NULL, 'walkIn', 170.00, 70.00, 'invoice', 'smooth', NULL, NULL, NULL, false, NULL, NULL, '', '435aacff-4920-417e-9f30-fb74c7ef7f35', NULL, NULL, '2027-07-20 12:00:02.339+00', '2027-07-20 12:00:02.39+00');
INSERT INTO public.flights VALUES ('e92d2aba-0033-46d0-acbf-3c93dad14fc1', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', '7ecc8872-494b-4c76-9181-793f44ce3ca7', '2027-07-05 10:00:00+00', 'Europe/Ljubljana', '2027-07-05', 20, '', '', NULL, 'walkIn', 170.00, 60.00, 'invoice', 'smooth', NULL, NULL, NULL, false, 'b1fb47af-3815-4a74-845f-63efc48e6f9d', NULL, '', 'fedf31b2-c137-42d9-a659-cc8c28c69b25', 'd85f95e4-b639-4bf6-a41b-2eeb02a1280a', NULL, '2027-07-20 12:00:01.675+00', '2027-07-20 12:00:02.507+00');
INSERT INTO public.invitation_mails VALUES ('05f51c96-26b5-4030-b82b-2554634c6c8c', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'ana@example.com', '2027-07-20 12:00:00.266+00');
INSERT INTO public.invitation_mails VALUES ('05f51c96-26b5-4030-b82b-2554634c6c8c', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'bor@example.com', '2027-07-20 12:00:00.374+00');
INSERT INTO public.invitation_mails VALUES ('05f51c96-26b5-4030-b82b-2554634c6c8c', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'invited@example.com', '2027-07-20 12:00:00.474+00');
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (1, '7b53d0ef-b2c4-478f-97c4-bed7bf1067c2', 'issued', '2027-07-20 12:00:01.794+00', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'Ana Kovač', NULL);
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (2, '296cb790-1d2b-4916-b4bf-ff07555d5489', 'issued', '2027-07-20 12:00:01.9+00', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'Ana Kovač', NULL);
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (3, '296cb790-1d2b-4916-b4bf-ff07555d5489', 'paid', '2027-07-20 12:00:01.946+00', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'Ana Kovač', '2027-07-20');
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (4, '03a64827-3088-4084-b155-5eee29ddc57f', 'issued', '2027-07-20 12:00:02.015+00', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'Ana Kovač', NULL);
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (5, '03a64827-3088-4084-b155-5eee29ddc57f', 'voided', '2027-07-20 12:00:02.049+00', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'Ana Kovač', NULL);
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (6, '2ff7a95a-81bd-461b-a1b6-4c9a04e8098f', 'issued', '2027-07-20 12:00:02.089+00', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'Ana Kovač', NULL);
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (7, 'feb8630f-bc9f-4963-903c-651eeae37a12', 'issued', '2027-07-20 12:00:02.158+00', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'Ana Kovač', NULL);
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (8, '4b70ce0e-c0c9-40e3-8303-3f11e27a3058', 'issued', '2027-07-20 12:00:02.253+00', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'Ana Kovač', NULL);
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (9, 'c555b91d-acd6-4dac-b611-d155eabdcae4', 'issued', '2027-07-20 12:00:02.39+00', '68acc012-2573-467a-9c20-423df95392ab', 'Bor Černe', NULL);
INSERT INTO public.invoice_events OVERRIDING SYSTEM VALUE VALUES (10, '7b4abe2d-02f2-437e-9a3e-21a26d7b7253', 'issued', '2027-07-20 12:00:02.507+00', '05f51c96-26b5-4030-b82b-2554634c6c8c', 'Maja Zupan', NULL);
INSERT INTO public.invoice_lines VALUES ('fedf31b2-c137-42d9-a659-cc8c28c69b25', '7b53d0ef-b2c4-478f-97c4-bed7bf1067c2', 0, 'Tandem flight, Kobala', 2, 60.00, 'Kobala', '[{"id": "e92d2aba-0033-46d0-acbf-3c93dad14fc1", "localDate": "2027-07-05", "startTime": "12:00", "whyFullPrice": null}, {"id": "017b1f37-da4a-430a-89e0-064286eedd05", "localDate": "2027-07-06", "startTime": "12:00", "whyFullPrice": null}]');
INSERT INTO public.invoice_lines VALUES ('44f54cc1-6f28-4837-a09d-2bd722049db0', '7b53d0ef-b2c4-478f-97c4-bed7bf1067c2', 1, 'Tandem flight, Kobala', 1, 170.00, 'Kobala', '[{"id": "ba7d4e24-3374-4c8c-81c5-e05bb326737e", "localDate": "2027-07-07", "startTime": "12:00", "whyFullPrice": "noFee"}]');
INSERT INTO public.invoice_lines VALUES ('e7813bc8-addd-4cab-b5c5-fb7c0781956d', '296cb790-1d2b-4916-b4bf-ff07555d5489', 0, 'Tandem flight, Kobala', 1, 170.00, 'Kobala', '[{"id": "1c6aba86-9dd8-4882-b732-11711f32c652", "localDate": "2027-07-08", "startTime": "12:00", "whyFullPrice": null}]');
INSERT INTO public.invoice_lines VALUES ('a2194378-fd9e-46c8-b0bd-7a4ddb39b108', '296cb790-1d2b-4916-b4bf-ff07555d5489', 1, 'Video', 1.5, 33.33, NULL, '[]');
INSERT INTO public.invoice_lines VALUES ('ddf53a8b-74d0-436c-a42f-594ed88e7abc', '03a64827-3088-4084-b155-5eee29ddc57f', 0, 'Voucher', 5, 160.00, NULL, '[]');
INSERT INTO public.invoice_lines VALUES ('4c028d9e-afce-44e1-96de-906046e1b633', '2ff7a95a-81bd-461b-a1b6-4c9a04e8098f', 0, 'Voucher', 4, 160.00, NULL, '[]');
INSERT INTO public.invoice_lines VALUES ('ff2f6b63-c2de-43cb-89b4-4b8e40865a93', 'feb8630f-bc9f-4963-903c-651eeae37a12', 0, 'Let', 1, 0.00, NULL, '[]');
INSERT INTO public.invoice_lines VALUES ('a0375f71-e890-4278-b1ba-775efb9e4471', '4b70ce0e-c0c9-40e3-8303-3f11e27a3058', 0, 'Guiding', 2, 450.00, NULL, '[]');
INSERT INTO public.invoice_lines VALUES ('dc09bb0c-6df3-45cb-b33b-dc814dcc83df', '94ff05bd-bfb9-4a40-a574-d4c5ead882db', 0, 'Tandem flight, Kobala', 1, 170.00, 'Kobala', '[{"id": "1d48056d-7033-4ef3-bf4c-f0358fb5e9f6", "localDate": "2027-07-09", "startTime": "12:00", "whyFullPrice": null}]');
INSERT INTO public.invoice_lines VALUES ('435aacff-4920-417e-9f30-fb74c7ef7f35', 'c555b91d-acd6-4dac-b611-d155eabdcae4', 0, 'Tandem flight, Kobala', 1, 70.00, 'Kobala', '[{"id": "fbe24cc6-f4ad-4e22-b01f-e1e7a301a4ed", "localDate": "2027-07-01", "startTime": "12:00", "whyFullPrice": null}]');
INSERT INTO public.invoice_lines VALUES ('d85f95e4-b639-4bf6-a41b-2eeb02a1280a', '7b4abe2d-02f2-437e-9a3e-21a26d7b7253', 0, 'Tandem flight, Kobala', 1, 170.00, 'Kobala', '[{"id": "e92d2aba-0033-46d0-acbf-3c93dad14fc1", "localDate": "2027-07-05", "startTime": "12:00", "whyFullPrice": null}]');
INSERT INTO public.invoices VALUES ('7b53d0ef-b2c4-478f-97c4-bed7bf1067c2', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', NULL, 'issued', '2027-07-20 12:00:01.794+00', 'Soča Tandem d.o.o.', '{"city": "Tolmin", "street": "Vzorčna ulica 12", "country": "", "postcode": "5220"}', 'SI12345679', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 22, false, '2027-07-05', '2027-07-07', '2027-07-28', '', NULL, NULL, 2027, 41, '2027-07-20', '{"iban": "SI56191000000123438", "name": "Ana Kovač", "vatId": "SI50223054", "address": {"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}, "taxNumber": "50223054", "chargesVat": true, "invoiceFooter": "Hvala za zaupanje & <lep let>"}', 290.00, 63.80, 353.80, NULL, NULL, NULL);
INSERT INTO public.invoices VALUES ('296cb790-1d2b-4916-b4bf-ff07555d5489', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', NULL, 'paid', '2027-07-20 12:00:01.9+00', 'Hotel Krn d.o.o.', '{"city": "Kobarid", "street": "Trg svobode 12", "country": "", "postcode": "5222"}', NULL, NULL, 22, true, '2027-07-08', '2027-07-08', '2027-07-28', '', NULL, NULL, 2027, 42, '2027-07-20', '{"iban": "SI56191000000123438", "name": "Ana Kovač", "vatId": "SI50223054", "address": {"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}, "taxNumber": "50223054", "chargesVat": true, "invoiceFooter": "Hvala za zaupanje & <lep let>"}', 180.32, 39.68, 220.00, '2027-07-20', NULL, NULL);
INSERT INTO public.invoices VALUES ('03a64827-3088-4084-b155-5eee29ddc57f', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', NULL, 'void', '2027-07-20 12:00:02.015+00', 'Hotel Krn d.o.o.', '{"city": "Kobarid", "street": "Trg svobode 12", "country": "", "postcode": "5222"}', NULL, NULL, 22, false, '2027-07-20', '2027-07-20', '2027-07-28', '', NULL, NULL, 2027, 43, '2027-07-20', '{"iban": "SI56191000000123438", "name": "Ana Kovač", "vatId": "SI50223054", "address": {"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}, "taxNumber": "50223054", "chargesVat": true, "invoiceFooter": "Hvala za zaupanje & <lep let>"}', 800.00, 176.00, 976.00, NULL, '2027-07-20', 'Four, not five');
INSERT INTO public.invoices VALUES ('2ff7a95a-81bd-461b-a1b6-4c9a04e8098f', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', NULL, 'issued', '2027-07-20 12:00:02.089+00', 'Hotel Krn d.o.o.', '{"city": "Kobarid", "street": "Trg svobode 12", "country": "", "postcode": "5222"}', NULL, NULL, 22, false, '2027-07-20', '2027-07-20', '2027-07-28', '', '03a64827-3088-4084-b155-5eee29ddc57f', '2027-0043', 2027, 44, '2027-07-20', '{"iban": "SI56191000000123438", "name": "Ana Kovač", "vatId": "SI50223054", "address": {"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}, "taxNumber": "50223054", "chargesVat": true, "invoiceFooter": "Hvala za zaupanje & <lep let>"}', 640.00, 140.80, 780.80, NULL, NULL, NULL);
INSERT INTO public.invoices VALUES ('feb8630f-bc9f-4963-903c-651eeae37a12', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', NULL, 'issued', '2027-07-20 12:00:02.158+00', 'Zoë Šavli', NULL, NULL, NULL, 9.5, false, '2027-07-20', '2027-07-20', '2027-07-28', '', NULL, NULL, 2027, 45, '2027-07-20', '{"iban": "SI56191000000123438", "name": "Ana Kovač", "vatId": "SI50223054", "address": {"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}, "taxNumber": "50223054", "chargesVat": true, "invoiceFooter": "Hvala za zaupanje & <lep let>"}', 0.00, 0.00, 0.00, NULL, NULL, NULL);
INSERT INTO public.invoices VALUES ('4b70ce0e-c0c9-40e3-8303-3f11e27a3058', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', NULL, 'issued', '2027-07-20 12:00:02.253+00', 'Ridge Tours Ltd', '{"city": "Ambleside", "street": "1 High Street", "country": "United Kingdom", "postcode": "LA22 9BT"}', NULL, NULL, 0, false, '2027-07-20', '2027-07-20', '2027-07-28', 'Reverse charge', NULL, NULL, 2027, 46, '2027-07-20', '{"iban": "SI56191000000123438", "name": "Ana Kovač", "vatId": "SI50223054", "address": {"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}, "taxNumber": "50223054", "chargesVat": true, "invoiceFooter": "Hvala za zaupanje & <lep let>"}', 900.00, 0.00, 900.00, NULL, NULL, NULL);
INSERT INTO public.invoices VALUES ('94ff05bd-bfb9-4a40-a574-d4c5ead882db', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', NULL, 'draft', '2027-07-20 12:00:02.314+00', 'Hotel Krn d.o.o.', '{"city": "Kobarid", "street": "Trg svobode 12", "country": "", "postcode": "5222"}', NULL, NULL, 22, false, NULL, NULL, NULL, '', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.invoices VALUES ('c555b91d-acd6-4dac-b611-d155eabdcae4', '68acc012-2573-467a-9c20-423df95392ab', NULL, 'issued', '2027-07-20 12:00:02.39+00', 'Flugschule Drautal', '{"city": "Greifenburg", "street": "Hauptplatz 1", "country": "Österreich", "postcode": "9761"}', 'ATU13585627', 'a3652fc7-454a-4662-8a82-27364f9514a9', 0, false, '2027-07-01', '2027-07-01', '2027-07-28', '', NULL, NULL, 2027, 1, '2027-07-20', '{"iban": "SI56191000000123438", "name": "Bor Černe", "vatId": null, "address": {"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}, "taxNumber": "50223054", "chargesVat": false, "invoiceFooter": ""}', 70.00, 0.00, 70.00, NULL, NULL, NULL);
INSERT INTO public.invoices VALUES ('7b4abe2d-02f2-437e-9a3e-21a26d7b7253', NULL, '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'issued', '2027-07-20 12:00:02.507+00', 'Hotel Krn d.o.o.', '{"city": "Kobarid", "street": "Trg svobode 12", "country": "", "postcode": "5222"}', NULL, NULL, 22, false, '2027-07-05', '2027-07-05', '2027-07-28', '', NULL, NULL, 2027, 1, '2027-07-20', '{"iban": "SI56191000000123438", "name": "Soča Tandem d.o.o.", "vatId": "SI12345679", "address": {"city": "Tolmin", "street": "Vzorčna ulica 12", "country": "", "postcode": "5220"}, "taxNumber": "12345679", "chargesVat": true, "invoiceFooter": ""}', 170.00, 37.40, 207.40, NULL, NULL, NULL);
INSERT INTO public.medical_consents VALUES ('ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '2027-07-20 12:00:01.127+00');
INSERT INTO public.memberships VALUES ('23341ef3-ed90-41c3-bbca-3fd61a87ab1d', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'admin@example.com', '05f51c96-26b5-4030-b82b-2554634c6c8c', 'admin', 'active', NULL);
INSERT INTO public.memberships VALUES ('07cb3b03-9147-43a2-a6ab-652e62e74f6c', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'invited@example.com', NULL, 'pilot', 'invited', NULL);
INSERT INTO public.memberships VALUES ('4e81d2bb-9c71-474b-86fb-e0a5353a3727', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'ana@example.com', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'pilot', 'active', NULL);
INSERT INTO public.memberships VALUES ('22c52930-dd15-4a9a-a528-d3464c967771', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'bor@example.com', '68acc012-2573-467a-9c20-423df95392ab', 'pilot', 'active', NULL);
INSERT INTO public.operators VALUES ('7ecc8872-494b-4c76-9181-793f44ce3ca7', 'Soča Tandem d.o.o.', 'Europe/Ljubljana', '{"city": "Tolmin", "street": "Vzorčna ulica 12", "country": "", "postcode": "5220"}', 'SI56191000000123438', 'SI12345679', '12345679', true, '', NULL, NULL, false);
INSERT INTO public.operators VALUES ('a3652fc7-454a-4662-8a82-27364f9514a9', 'Flugschule Drautal', 'Europe/Ljubljana', NULL, NULL, NULL, NULL, true, '', '68acc012-2573-467a-9c20-423df95392ab', 70.00, false);
INSERT INTO public.profiles VALUES ('05f51c96-26b5-4030-b82b-2554634c6c8c', 'admin@example.com', 'Maja Zupan', 'Europe/Ljubljana', NULL, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, true, '', '2027-07-23 12:00:00.014+00', NULL);
INSERT INTO public.profiles VALUES ('ebd7bd8c-04d6-4d05-8665-45bc318c92c3', 'ana@example.com', 'Ana Kovač', 'Europe/Ljubljana', 170.00, 'https://example.com/review', NULL, 1240, 29760, '{"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}', 'SI56191000000123438', 'SI50223054', '50223054', true, 'Hvala za zaupanje & <lep let>', '2027-07-23 12:00:00.048+00', NULL);
INSERT INTO public.profiles VALUES ('68acc012-2573-467a-9c20-423df95392ab', 'bor@example.com', 'Bor Černe', 'Europe/Ljubljana', NULL, NULL, NULL, 0, 0, '{"city": "Tolmin", "street": "Gregorčičeva ulica 4", "country": "", "postcode": "5220"}', 'SI56191000000123438', NULL, '50223054', false, '', '2027-07-23 12:00:00.059+00', NULL);
INSERT INTO public.push_messages VALUES ('f7708674-b1a7-41d5-a733-baa8790116f3', '68acc012-2573-467a-9c20-423df95392ab', '707a394e-3b1b-494c-aaed-d7b9b354ad53', 'Shift cancelled', 'Soča Tandem d.o.o. cancelled your shift at Kobala on Fri 23 July, 09:00–16:00.', '2027-07-20 12:00:00.897+00');
INSERT INTO public.reservations VALUES ('ee4511ff-621c-4442-90ac-b76844a06ce7', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'Müller family', '+49 170 1234567', '2027-07-22', '10:00', 3, 'hotel', 'new', NULL);
INSERT INTO public.reservations VALUES ('e5f7967a-5885-4fec-af63-00b5430c2a1e', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'Rossi', '+49 170 1234567', '2027-07-22', '10:00', 1, 'hotel', 'assigned', 'd2f895b3-372b-4bae-ada0-a1a9104b0ab3');
INSERT INTO public.scans VALUES ('ed900699-855f-4ea6-a0fc-39cc855310e5', 'front', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '\x0104ea538ebad04b2c8dea2c1c4ed4ad470bb1ddb31833bee4c2ba00a1e4dc7ae12bc08fff6797350da4a660e283d420cdad6ba54c30dfe8b73057409dd21fa226a556f6c3faf4e669ae12825508d1099e48d3d017a1b839b198f217a00ea252a6a538354f212ad4c7652f9a4b86cbc961a6c527ec8cadd55ccc011d706ed6d59eb786c197ef2bb5840e5456951b050e65979beec0b3f5df658d901bd5aa68f632ff630d6fb5c1d88716195fc7084284b1d75c6af4d059341356906d7db9f6c77f64c4fcb9071d168515d0fa554cb3a2adcdbcd3cb825be9f1a5c926f0bab6894b9fd4955f200512577a3a444ba79dd4c136d3711edb7683dec8076f25543df509b760b126b105a6d3642701c41eeeaa1f7b88ee6b94175c80452d99bde2c1b3cdf44d55c57e9f5a3202');
INSERT INTO public.scans VALUES ('ed900699-855f-4ea6-a0fc-39cc855310e5', 'back', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '\x01be51ad83e820d85efcdc7ea9ea7beedc6e779a3a1a503faff648ad01786ac4abbd08e430d2609777b65780e62eb76880d3166dc02b3b1e5feb9355ff0e0634e0405c4b3a170121696535150de8e0c53ceaa7c1d73ed37230987f604cdfc75d8a940b056714e419c66701396fc9505018d9895983b6d291403580ea0a242373d458761cfe3a2f1ccdce5bd5226ae447415873c04bdd2048b5a4a6d61035f9325f8ad03e37c8f18cdda6219f1394591fc1e3fdabf88283556f54d6bf959d48569e7c83c711fb24275818630d52fd6fe109e8393f1560f0a8c63f3d61538d6a151f56f377d72821b6ffe93ddfdf21baca02cdd07c3bc98f1e0efaa08cb68234e279f82014b2a132597208879345e55c0cce157b5c740534b5f19f983a48059e70ce832f138a4289fd7ad6fd13ac');
INSERT INTO public.scans VALUES ('e15cc370-1a7e-4939-bdf7-6ed9b5b86f56', 'front', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '\x01e937c5e08da30ef5f243072ccafdd81758deabe8021257ae7f6c49de412df5a3c28625ef06d1b08b38e4ed4101de4221833fd6d41af5c35fb31b91f70beda8361c6b62190175457cd28c8d19570981f171d22ee7a1b1cf14514867748c5ff080c0ab3f47075ef88b4fa208be3f82cdb86d51b8c8cf7b4aaa305fbb9db41c6ce1cfc1ab208cb4404ca203765bc7ca2f3f5ce2f7df838ba78f49734e8f4f0c3e226d6d8ccf6d4ec6b6889bde525876eb845ad4350670b41ad5db302ebeef0e2ffdc2bbdcb07f7b3d4d21c0cc26db370ef799c94af0558105de5b0567001714bde99fe93d28dd7edcaec72f733eb51fba6207eca6256ec66009684c5f88441140e19c1c8f124290e7af19c0e4abff819a67110c3704b961e4f7a32e2dd2188e895259a4a649be3f47193f');
INSERT INTO public.scans VALUES ('e15cc370-1a7e-4939-bdf7-6ed9b5b86f56', 'back', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '\x01bcf6c16621580dd49c08104fad9a7195db6f9f676ca6390d521b44d7511d17ade65118641832d6d6e983c905805df0cdcb0e5695757c57a56d6ecd81b3e5edcf2b342f0d593ab42c91c73f358b1b6834b69d53594cd73d1611e342fc1fe528a807b7cbadd47458bd1e3c402b4a3598023be07d671e4138a91301e9796e4f38a43b98b3a14866547e5a77329dc2e3469a1825cfeda06c5ddf7eaade0e5c4b257ef505df474bf9e8e751b2171fa981ef4dfc79d9372407afc1c1e864e6d66ab4ca99299dbae1d35a27f853b9cf1376833be9d04f0c5bec0f37c00a5a35d871c1fcbed6bd291c8bfbdd04e143a3c9ae05b4b25f33f30eaae13e54463e8746c2f15ed0c68dd9604c395616d46e546f4f96ae1a19e5381dfed636df6c0182527d0cb60180473fdb4ac36e0f94df91');
INSERT INTO public.shift_claims VALUES ('d2f895b3-372b-4bae-ada0-a1a9104b0ab3', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '2027-07-20 12:00:00.802+00');
INSERT INTO public.shift_claims VALUES ('707a394e-3b1b-494c-aaed-d7b9b354ad53', '68acc012-2573-467a-9c20-423df95392ab', '2027-07-20 12:00:00.854+00');
INSERT INTO public.shifts VALUES ('d2f895b3-372b-4bae-ada0-a1a9104b0ab3', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', '2027-07-22', '09:00', '16:00', '2027-07-22 07:00:00+00', '2027-07-22 14:00:00+00', 3, 'Van leaves at 08:30', false);
INSERT INTO public.shifts VALUES ('707a394e-3b1b-494c-aaed-d7b9b354ad53', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'b757bfc9-7f15-4471-a4ec-8bb2cdf44287', '2027-07-23', '09:00', '16:00', '2027-07-23 07:00:00+00', '2027-07-23 14:00:00+00', 3, '', true);
INSERT INTO public.sign_ins VALUES ('43620541-58e6-434d-a281-e2eabd49b72c', '05f51c96-26b5-4030-b82b-2554634c6c8c', '2027-08-19 12:00:00.014+00');
INSERT INTO public.sign_ins VALUES ('45488c29-dd14-489b-a83f-ef5f1185982e', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', '2027-08-19 12:00:00.048+00');
INSERT INTO public.sign_ins VALUES ('106b5fb3-51bb-4444-b1cf-192a7c3dc22c', '68acc012-2573-467a-9c20-423df95392ab', '2027-08-19 12:00:00.059+00');
INSERT INTO public.sites VALUES ('b757bfc9-7f15-4471-a4ec-8bb2cdf44287', '05f51c96-26b5-4030-b82b-2554634c6c8c', '7ecc8872-494b-4c76-9181-793f44ce3ca7', 'Kobala', 46.1806, 13.7794, 1080, 'Europe/Ljubljana', false, '2027-07-20 12:00:00.652+00');
INSERT INTO public.sites VALUES ('ff481e3d-66bb-43b3-8434-ecf0e8eaad74', 'ebd7bd8c-04d6-4d05-8665-45bc318c92c3', NULL, 'Sarangkot', NULL, NULL, NULL, 'Asia/Kathmandu', false, '2027-07-20 12:00:01.52+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 4, true);
SELECT pg_catalog.setval('public.invoice_events_id_seq', 10, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deleted_flights
    ADD CONSTRAINT deleted_flights_pilot_id_id_pk PRIMARY KEY (pilot_id, id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.fleet_history
    ADD CONSTRAINT fleet_history_operator_id_equipment_id_pk PRIMARY KEY (operator_id, equipment_id);
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invoice_events
    ADD CONSTRAINT invoice_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invoice_lines
    ADD CONSTRAINT invoice_lines_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.medical_consents
    ADD CONSTRAINT medical_consents_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_id_unique UNIQUE (id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_operator_id_email_pk PRIMARY KEY (operator_id, email);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_email_unique UNIQUE (email);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_messages
    ADD CONSTRAINT push_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reservations
    ADD CONSTRAINT reservations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_document_id_side_pk PRIMARY KEY (document_id, side);
ALTER TABLE ONLY public.shift_claims
    ADD CONSTRAINT shift_claims_shift_id_pilot_id_pk PRIMARY KEY (shift_id, pilot_id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_links
    ADD CONSTRAINT sign_in_links_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.site_loans
    ADD CONSTRAINT site_loans_operator_id_site_id_pk PRIMARY KEY (operator_id, site_id);
ALTER TABLE ONLY public.sites
    ADD CONSTRAINT sites_pkey PRIMARY KEY (id);
CREATE INDEX documents_consent_id_index ON public.documents USING btree (consent_id);
CREATE INDEX documents_owner_id_index ON public.documents USING btree (owner_id);
CREATE INDEX equipment_operator_id_index ON public.equipment USING btree (operator_id);
CREATE INDEX equipment_owner_id_index ON public.equipment USING btree (owner_id);
CREATE INDEX fleet_history_equipment_id_index ON public.fleet_history USING btree (equipment_id);
CREATE INDEX flights_for_operator_to_bill ON public.flights USING btree (operator_id, local_date, price, invoice_line_id) WHERE ((operator_id IS NOT NULL) AND (payment_method = 'invoice'::text) AND (operator_invoice_line_id IS NULL));
CREATE INDEX flights_harness_id_index ON public.flights USING btree (harness_id);
CREATE INDEX flights_of_pilot ON public.flights USING btree (pilot_id, local_date, start_at, id, operator_id, passenger_source, price, pilot_fee);
CREATE INDEX flights_operator_id_local_date_start_at_id_index ON public.flights USING btree (operator_id, local_date, start_at, id);
CREATE INDEX flights_site_id_local_date_start_at_id_index ON public.flights USING btree (site_id, local_date, start_at, id);
CREATE INDEX flights_wing_id_index ON public.flights USING btree (wing_id);
CREATE INDEX invitation_mails_email_index ON public.invitation_mails USING btree (email);
CREATE INDEX invitation_mails_sender_id_index ON public.invitation_mails USING btree (sender_id);
CREATE INDEX invoice_events_actor_id_index ON public.invoice_events USING btree (actor_id);
CREATE INDEX invoice_events_invoice_id_index ON public.invoice_events USING btree (invoice_id);
CREATE INDEX invoice_lines_invoice_id_position_index ON public.invoice_lines USING btree (invoice_id, "position");
CREATE INDEX invoices_operator_id_listed_at_id_index ON public.invoices USING btree (operator_id, listed_at, id);
CREATE UNIQUE INDEX invoices_operator_id_year_sequence_index ON public.invoices USING btree (operator_id, year, sequence);
CREATE INDEX invoices_pilot_id_listed_at_id_index ON public.invoices USING btree (pilot_id, listed_at, id);
CREATE UNIQUE INDEX invoices_pilot_id_year_sequence_index ON public.invoices USING btree (pilot_id, year, sequence);
CREATE INDEX invoices_recipient_operator_id_index ON public.invoices USING btree (recipient_operator_id);
CREATE INDEX memberships_email_index ON public.memberships USING btree (email);
CREATE INDEX memberships_user_id_index ON public.memberships USING btree (user_id);
CREATE INDEX operators_contact_owner_id_index ON public.operators USING btree (contact_owner_id);
CREATE INDEX purchases_pilot_id_index ON public.purchases USING btree (pilot_id);
CREATE INDEX push_messages_pilot_id_index ON public.push_messages USING btree (pilot_id);
CREATE INDEX reservations_operator_id_date_slot_id_index ON public.reservations USING btree (operator_id, date, slot, id);
CREATE INDEX reservations_shift_id_index ON public.reservations USING btree (shift_id);
CREATE INDEX shift_claims_pilot_id_index ON public.shift_claims USING btree (pilot_id);
CREATE INDEX shifts_operator_id_date_index ON public.shifts USING btree (operator_id, date);
CREATE INDEX shifts_operator_id_ends_at_index ON public.shifts USING btree (operator_id, ends_at);
CREATE INDEX shifts_site_id_index ON public.shifts USING btree (site_id);
CREATE INDEX sign_in_links_email_index ON public.sign_in_links USING btree (email);
CREATE INDEX sign_in_links_ip_hash_index ON public.sign_in_links USING btree (ip_hash);
CREATE INDEX sign_ins_profile_id_index ON public.sign_ins USING btree (profile_id);
CREATE INDEX site_loans_site_id_index ON public.site_loans USING btree (site_id);
CREATE INDEX sites_operator_id_index ON public.sites USING btree (operator_id);
CREATE INDEX sites_owner_id_index ON public.sites USING btree (owner_id);
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON public.invoice_events FOR EACH ROW WHEN ((NOT public.is_erasing())) EXECUTE FUNCTION public.keep_invoice_history();
CREATE TRIGGER keep_issued BEFORE INSERT OR DELETE OR UPDATE ON public.invoice_lines FOR EACH ROW WHEN ((NOT public.is_erasing())) EXECUTE FUNCTION public.keep_issued_line();
CREATE TRIGGER keep_issued BEFORE DELETE OR UPDATE ON public.invoices FOR EACH ROW WHEN (((old.status <> 'draft'::text) AND (NOT public.is_erasing()))) EXECUTE FUNCTION public.keep_issued_invoice();
ALTER TABLE ONLY public.deleted_flights
    ADD CONSTRAINT deleted_flights_pilot_id_profiles_id_fk FOREIGN KEY (pilot_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_consent_id_medical_consents_owner_id_fk FOREIGN KEY (consent_id) REFERENCES public.medical_consents(owner_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_owner_id_profiles_id_fk FOREIGN KEY (owner_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_owner_id_profiles_id_fk FOREIGN KEY (owner_id) REFERENCES public.profiles(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.fleet_history
    ADD CONSTRAINT fleet_history_equipment_id_equipment_id_fk FOREIGN KEY (equipment_id) REFERENCES public.equipment(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.fleet_history
    ADD CONSTRAINT fleet_history_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_harness_id_equipment_id_fk FOREIGN KEY (harness_id) REFERENCES public.equipment(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_pilot_id_profiles_id_fk FOREIGN KEY (pilot_id) REFERENCES public.profiles(id);
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_site_id_sites_id_fk FOREIGN KEY (site_id) REFERENCES public.sites(id);
ALTER TABLE ONLY public.flights
    ADD CONSTRAINT flights_wing_id_equipment_id_fk FOREIGN KEY (wing_id) REFERENCES public.equipment(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.invitation_mails
    ADD CONSTRAINT invitation_mails_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invitation_mails
    ADD CONSTRAINT invitation_mails_sender_id_profiles_id_fk FOREIGN KEY (sender_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invoice_events
    ADD CONSTRAINT invoice_events_actor_id_profiles_id_fk FOREIGN KEY (actor_id) REFERENCES public.profiles(id);
ALTER TABLE ONLY public.invoice_events
    ADD CONSTRAINT invoice_events_invoice_id_invoices_id_fk FOREIGN KEY (invoice_id) REFERENCES public.invoices(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invoice_lines
    ADD CONSTRAINT invoice_lines_invoice_id_invoices_id_fk FOREIGN KEY (invoice_id) REFERENCES public.invoices(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_pilot_id_profiles_id_fk FOREIGN KEY (pilot_id) REFERENCES public.profiles(id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_recipient_operator_id_operators_id_fk FOREIGN KEY (recipient_operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.medical_consents
    ADD CONSTRAINT medical_consents_owner_id_profiles_id_fk FOREIGN KEY (owner_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_user_id_profiles_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_contact_owner_id_profiles_id_fk FOREIGN KEY (contact_owner_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pilot_id_profiles_id_fk FOREIGN KEY (pilot_id) REFERENCES public.profiles(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.push_messages
    ADD CONSTRAINT push_messages_pilot_id_profiles_id_fk FOREIGN KEY (pilot_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_messages
    ADD CONSTRAINT push_messages_shift_id_shifts_id_fk FOREIGN KEY (shift_id) REFERENCES public.shifts(id);
ALTER TABLE ONLY public.reservations
    ADD CONSTRAINT reservations_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.reservations
    ADD CONSTRAINT reservations_shift_id_shifts_id_fk FOREIGN KEY (shift_id) REFERENCES public.shifts(id);
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_document_id_documents_id_fk FOREIGN KEY (document_id) REFERENCES public.documents(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shift_claims
    ADD CONSTRAINT shift_claims_pilot_id_profiles_id_fk FOREIGN KEY (pilot_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shift_claims
    ADD CONSTRAINT shift_claims_shift_id_shifts_id_fk FOREIGN KEY (shift_id) REFERENCES public.shifts(id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_site_id_sites_id_fk FOREIGN KEY (site_id) REFERENCES public.sites(id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.site_loans
    ADD CONSTRAINT site_loans_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.site_loans
    ADD CONSTRAINT site_loans_site_id_sites_id_fk FOREIGN KEY (site_id) REFERENCES public.sites(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sites
    ADD CONSTRAINT sites_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.sites
    ADD CONSTRAINT sites_owner_id_profiles_id_fk FOREIGN KEY (owner_id) REFERENCES public.profiles(id) ON DELETE SET NULL;
ALTER TABLE public.deleted_flights ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.documents ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.equipment ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.fleet_history ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.flights ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.invitation_mails ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.invoice_events ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.invoice_lines ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.invoices ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.medical_consents ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.memberships ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.operators ENABLE ROW LEVEL SECURITY;
CREATE POLICY owner ON public.deleted_flights TO tandem_caller USING ((pilot_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY owner ON public.documents TO tandem_caller USING ((owner_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY owner ON public.equipment TO tandem_caller USING (((owner_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")) OR (operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.admin_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[]))));
CREATE POLICY owner ON public.fleet_history TO tandem_caller USING ((operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.member_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])));
CREATE POLICY owner ON public.flights TO tandem_caller USING ((pilot_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY owner ON public.invoice_events TO tandem_caller USING ((EXISTS ( SELECT
   FROM public.invoices i
  WHERE (i.id = invoice_events.invoice_id))));
CREATE POLICY owner ON public.invoice_lines TO tandem_caller USING ((EXISTS ( SELECT
   FROM public.invoices i
  WHERE (i.id = invoice_lines.invoice_id))));
CREATE POLICY owner ON public.invoices TO tandem_caller USING (((pilot_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")) OR (operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.admin_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[]))));
CREATE POLICY owner ON public.medical_consents TO tandem_caller USING ((owner_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY owner ON public.operators TO tandem_caller USING (((contact_owner_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")) OR (id = ANY (( SELECT (NULLIF(current_setting('tandem.admin_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[]))));
CREATE POLICY owner ON public.profiles TO tandem_caller USING ((id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY owner ON public.push_messages TO tandem_caller USING ((pilot_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY owner ON public.reservations TO tandem_caller USING ((operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.admin_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])));
CREATE POLICY owner ON public.scans TO tandem_caller USING ((owner_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY owner ON public.shifts TO tandem_caller USING ((operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.admin_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])));
CREATE POLICY owner ON public.sign_ins TO tandem_caller USING ((profile_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY owner ON public.site_loans TO tandem_caller USING ((operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.admin_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])));
CREATE POLICY owner ON public.sites TO tandem_caller USING ((((operator_id IS NULL) AND (owner_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif"))) OR (operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.admin_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[]))));
ALTER TABLE public.profiles ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.purchases ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.push_messages ENABLE ROW LEVEL SECURITY;
CREATE POLICY reader ON public.equipment FOR SELECT TO tandem_caller USING ((id IN ( SELECT fleet_history.equipment_id
   FROM public.fleet_history)));
CREATE POLICY reader ON public.fleet_history FOR SELECT TO tandem_caller USING (((operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.member_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])) OR (EXISTS ( SELECT
   FROM public.memberships m
  WHERE ((m.operator_id = fleet_history.operator_id) AND (m.user_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")) AND (m.ended_at >= fleet_history.created_at))))));
CREATE POLICY reader ON public.flights FOR SELECT TO tandem_caller USING ((operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.admin_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])));
CREATE POLICY reader ON public.memberships FOR SELECT TO tandem_caller USING (((user_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")) OR (email = ( SELECT NULLIF(current_setting('tandem.caller_email'::text, true), ''::text) AS "nullif")) OR (operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.member_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[]))));
CREATE POLICY reader ON public.operators FOR SELECT TO tandem_caller USING ((EXISTS ( SELECT
   FROM public.memberships m
  WHERE ((m.operator_id = operators.id) AND (m.email = ( SELECT NULLIF(current_setting('tandem.caller_email'::text, true), ''::text) AS "nullif"))))));
CREATE POLICY reader ON public.shift_claims FOR SELECT TO tandem_caller USING ((pilot_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")));
CREATE POLICY reader ON public.shifts FOR SELECT TO tandem_caller USING ((operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.member_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])));
CREATE POLICY reader ON public.site_loans FOR SELECT TO tandem_caller USING (((operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.member_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])) OR (EXISTS ( SELECT
   FROM public.memberships m
  WHERE ((m.operator_id = site_loans.operator_id) AND (m.user_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")) AND (m.ended_at >= site_loans.created_at))))));
CREATE POLICY reader ON public.sites FOR SELECT TO tandem_caller USING (((owner_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")) OR (operator_id = ANY (( SELECT (NULLIF(current_setting('tandem.member_of'::text, true), ''::text))::uuid[] AS "nullif")::uuid[])) OR (EXISTS ( SELECT
   FROM public.memberships m
  WHERE ((m.operator_id = sites.operator_id) AND (m.user_id = ( SELECT (NULLIF(current_setting('tandem.caller_id'::text, true), ''::text))::uuid AS "nullif")) AND (m.ended_at >= sites.created_at)))) OR (id IN ( SELECT site_loans.site_id
   FROM public.site_loans))));
ALTER TABLE public.reservations ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.scans ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.shift_claims ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.shifts ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.sign_in_links ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.sign_ins ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.site_loans ENABLE ROW LEVEL SECURITY;
ALTER TABLE public.sites ENABLE ROW LEVEL SECURITY;
CREATE POLICY system ON public.deleted_flights TO tandem_system USING (true);
CREATE POLICY system ON public.documents TO tandem_system USING (true);
CREATE POLICY system ON public.equipment TO tandem_system USING (true);
CREATE POLICY system ON public.fleet_history TO tandem_system USING (true);
CREATE POLICY system ON public.flights TO tandem_system USING (true);
CREATE POLICY system ON public.invitation_mails TO tandem_system USING (true);
CREATE POLICY system ON public.invoice_events TO tandem_system USING (true);
CREATE POLICY system ON public.invoice_lines TO tandem_system USING (true);
CREATE POLICY system ON public.invoices TO tandem_system USING (true);
CREATE POLICY system ON public.medical_consents TO tandem_system USING (true);
CREATE POLICY system ON public.memberships TO tandem_system USING (true);
CREATE POLICY system ON public.operators TO tandem_system USING (true);
CREATE POLICY system ON public.profiles TO tandem_system USING (true);
CREATE POLICY system ON public.purchases TO tandem_system USING (true);
CREATE POLICY system ON public.push_messages TO tandem_system USING (true);
CREATE POLICY system ON public.reservations TO tandem_system USING (true);
CREATE POLICY system ON public.scans TO tandem_system USING (true);
CREATE POLICY system ON public.shift_claims TO tandem_system USING (true);
CREATE POLICY system ON public.shifts TO tandem_system USING (true);
CREATE POLICY system ON public.sign_in_links TO tandem_system USING (true);
CREATE POLICY system ON public.sign_ins TO tandem_system USING (true);
CREATE POLICY system ON public.site_loans TO tandem_system USING (true);
CREATE POLICY system ON public.sites TO tandem_system USING (true);
