-- The database itself keeps issued invoices from changing.

-- The one exception: account erasure, which runs under the system role and says that it is erasing.
-- The role is read from the setting because a cascading delete runs as the table's owner.
CREATE FUNCTION is_erasing() RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT current_setting('role') = 'tandem_system'
    AND coalesce(current_setting('tandem.erasing', true), '') = 'on'
$$;
--> statement-breakpoint
-- Every column but those of the state is frozen, so a column added later is frozen too.
CREATE FUNCTION keep_issued_invoice() RETURNS trigger LANGUAGE plpgsql AS $$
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
--> statement-breakpoint
CREATE TRIGGER keep_issued BEFORE UPDATE OR DELETE ON invoices
  FOR EACH ROW WHEN (OLD.status <> 'draft' AND NOT is_erasing())
  EXECUTE FUNCTION keep_issued_invoice();
--> statement-breakpoint
CREATE FUNCTION keep_issued_line() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM invoices WHERE id IN (OLD.invoice_id, NEW.invoice_id) AND status <> 'draft'
  ) THEN
    RAISE EXCEPTION 'an issued invoice cannot be changed' USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;
--> statement-breakpoint
CREATE TRIGGER keep_issued BEFORE INSERT OR UPDATE OR DELETE ON invoice_lines
  FOR EACH ROW WHEN (NOT is_erasing())
  EXECUTE FUNCTION keep_issued_line();
--> statement-breakpoint
CREATE FUNCTION keep_invoice_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'invoice history is append-only' USING ERRCODE = 'restrict_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON invoice_events
  FOR EACH ROW WHEN (NOT is_erasing())
  EXECUTE FUNCTION keep_invoice_history();
