-- Up Migration

-- The game's start when it was canceled, which dates the cancellation fee. starts_at follows a rescheduled game.
ALTER TABLE assignments ADD COLUMN canceled_starts_at timestamptz;
