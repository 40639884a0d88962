CREATE TABLE pointEntries (
    id INTEGER PRIMARY KEY,
    userId INTEGER NOT NULL REFERENCES users,
    delta INTEGER NOT NULL CHECK (delta <> 0),
    reason TEXT NOT NULL CHECK (reason IN ('booking', 'voucher')),
    -- Unique, so that a booking is credited once.
    bookingId INTEGER UNIQUE REFERENCES bookings,
    createdAt INTEGER NOT NULL,
    CHECK ((reason = 'booking') = (bookingId IS NOT NULL))
) STRICT;

CREATE INDEX pointEntriesByUser ON pointEntries (userId, id);

-- Only this trigger writes the balance, so it always equals the sum of the entries.
CREATE TRIGGER entryMovesBalance AFTER INSERT ON pointEntries BEGIN
    UPDATE users SET pointsBalance = pointsBalance + new.delta WHERE id = new.userId;
END;

CREATE TABLE vouchers (
    id INTEGER PRIMARY KEY,
    userId INTEGER NOT NULL REFERENCES users,
    code TEXT NOT NULL UNIQUE CHECK (length(code) = 12),
    valueYen INTEGER NOT NULL CHECK (valueYen > 0),
    -- The last date on which it is good. Its status follows from this and `usedAt`.
    expiresAt TEXT NOT NULL CHECK (expiresAt IS date(expiresAt)),
    createdAt INTEGER NOT NULL,
    usedAt INTEGER,
    restaurantId INTEGER REFERENCES restaurants,
    CHECK ((usedAt IS NULL) = (restaurantId IS NULL))
) STRICT;

CREATE INDEX vouchersByUser ON vouchers (userId, id);
-- Deleting a draft checks the foreign key.
CREATE INDEX vouchersByRestaurant ON vouchers (restaurantId) WHERE restaurantId IS NOT NULL;
