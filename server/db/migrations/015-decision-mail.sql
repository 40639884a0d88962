-- A message now tells either of a booking's notification or of an admin's decision.
CREATE TABLE messages (
    -- Never reused: a message may be replaced while it is being sent.
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    userId INTEGER NOT NULL REFERENCES users,
    notificationId INTEGER REFERENCES notifications,
    -- {event, restaurant, reason}
    decision TEXT CHECK ((decision IS NULL) <> (notificationId IS NULL)),
    -- What was decided on. A newer decision replaces one that is still unsent.
    topic TEXT,
    channel TEXT NOT NULL CHECK (channel IN ('mail', 'sms')),
    attempts INTEGER NOT NULL DEFAULT 0,
    dueAt INTEGER NOT NULL,
    UNIQUE (userId, topic)
) STRICT;

INSERT INTO messages (userId, notificationId, channel, attempts, dueAt)
SELECT userId, notificationId, channel, attempts, dueAt
FROM outbox JOIN notifications ON id = notificationId;

DROP TABLE outbox;
ALTER TABLE messages RENAME TO outbox;
CREATE INDEX outboxByTime ON outbox (channel, dueAt);
