-- Every request writes a counter. A crash may reset the counters, so no write waits for the WAL.
ALTER TABLE "rate_limits" SET UNLOGGED;
