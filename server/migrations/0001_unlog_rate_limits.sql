-- Counters live for a minute, so they need no WAL flush on each request and no place in a replica.
ALTER TABLE "rate_limits" SET UNLOGGED;
