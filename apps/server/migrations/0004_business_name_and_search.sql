ALTER TABLE "profiles" ADD COLUMN "business_name" text;--> statement-breakpoint
-- As `foldForSearch` spells these letters.
UPDATE "flights" SET "passenger_search" = translate(
  replace(replace(replace(replace("passenger_search", 'æ', 'ae'), 'œ', 'oe'), 'ß', 'ss'), 'þ', 'th'),
  'ðıø‘’ʼ´‐‑‒–—―−',
  'dio''''''''-------'
) WHERE "passenger_search" ~ '[^ -~]';
