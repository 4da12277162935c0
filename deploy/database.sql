-- Run once, as a PostgreSQL superuser: sudo -u postgres psql < database.sql

-- The server logs in as this role, which owns the tables and is no superuser.
CREATE ROLE tandem LOGIN;

-- Each request takes one of these two, and row-level security decides what it sees.
CREATE ROLE tandem_caller NOLOGIN;
CREATE ROLE tandem_system NOLOGIN;
GRANT tandem_caller, tandem_system TO tandem;

CREATE DATABASE tandem OWNER tandem ENCODING 'UTF8' TEMPLATE template0;
