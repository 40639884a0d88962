-- No text is stored: it is worded when read, in the reader's language of the moment, and so keeps
-- nothing of an account that has since been deleted.
CREATE TABLE notifications (
    id INTEGER PRIMARY KEY,
    userId INTEGER NOT NULL REFERENCES users,
    bookingId INTEGER NOT NULL REFERENCES bookings,
    -- 'reminder', or the booking's new status.
    kind TEXT NOT NULL,
    -- The reader's side of this booking; a manager also dines.
    audience TEXT NOT NULL CHECK (audience IN ('diner', 'manager')),
    read INTEGER NOT NULL DEFAULT 0 CHECK (read IN (0, 1)),
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX notificationsByUser ON notifications (userId);
CREATE INDEX unreadByUser ON notifications (userId, read) WHERE read = 0;

-- Mail and SMS still to be sent, written in the transaction of the change that they tell of.
CREATE TABLE outbox (
    notificationId INTEGER NOT NULL REFERENCES notifications,
    channel TEXT NOT NULL CHECK (channel IN ('mail', 'sms')),
    attempts INTEGER NOT NULL DEFAULT 0,
    dueAt INTEGER NOT NULL,
    PRIMARY KEY (notificationId, channel)
) STRICT, WITHOUT ROWID;

CREATE INDEX outboxByTime ON outbox (channel, dueAt);
