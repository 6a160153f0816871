-- Up Migration

-- Each restaurant's item usage, reduced to what the insights read. Derived data that is safe to truncate.
CREATE UNLOGGED TABLE usage_summary_cache (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid PRIMARY KEY,
  fingerprint text NOT NULL,
  summary json NOT NULL
);
-- Summaries are read far more often than written, and their ids barely compress.
ALTER TABLE usage_summary_cache ALTER summary SET STORAGE EXTERNAL;
CALL protect_table('usage_summary_cache');
