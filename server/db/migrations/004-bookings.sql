CREATE TABLE bookings (
    id INTEGER PRIMARY KEY,
    reference TEXT NOT NULL UNIQUE,
    userId INTEGER NOT NULL REFERENCES users,
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    slotId INTEGER NOT NULL REFERENCES slots,
    -- The slot's start, which never changes; copied so that lists page on an index.
    start INTEGER NOT NULL,
    partySize INTEGER NOT NULL CHECK (partySize >= 1),
    -- The course and the coupon as they were when booked, as JSON with their ids.
    course TEXT CHECK (course IS NULL OR json_valid(course)),
    coupon TEXT CHECK (coupon IS NULL OR json_valid(coupon)),
    courseId INTEGER AS (course ->> 'id'),
    couponId INTEGER AS (coupon ->> 'id'),
    note TEXT NOT NULL DEFAULT '',
    status TEXT NOT NULL CHECK (
        status IN ('requested', 'confirmed', 'declined', 'cancelled', 'completed', 'noShow')
    ),
    pointsToEarn INTEGER NOT NULL CHECK (pointsToEarn >= 0),
    createdAt INTEGER NOT NULL,
    -- When a request that is still waiting will be declined.
    answerBy INTEGER CHECK ((answerBy IS NOT NULL) = (status = 'requested')),
    -- When the reminder is due; cleared once it has been given.
    remindAt INTEGER CHECK (remindAt IS NULL OR status = 'confirmed'),
    endedBy TEXT CHECK (
        endedBy IN ('diner', 'restaurant', 'noAnswer', 'accountClosed', 'restaurantClosed')
    ),
    -- The restaurant's own words when it declines or cancels.
    reason TEXT,
    seatsHeld INTEGER AS (iif(status IN ('confirmed', 'completed', 'noShow'), partySize, 0))
) STRICT;

CREATE INDEX bookingsByUser ON bookings (userId, start);
CREATE INDEX bookingsByRestaurant ON bookings (restaurantId, start);
CREATE INDEX bookingsBySlot ON bookings (slotId);
CREATE INDEX openBookingsByUser ON bookings (userId, start)
    WHERE status IN ('requested', 'confirmed');
CREATE INDEX confirmedByRestaurant ON bookings (restaurantId, start) WHERE status = 'confirmed';
CREATE INDEX requestsByRestaurant ON bookings (restaurantId, answerBy) WHERE answerBy IS NOT NULL;
CREATE INDEX requestsByDeadline ON bookings (answerBy) WHERE answerBy IS NOT NULL;
CREATE INDEX remindersByTime ON bookings (remindAt) WHERE remindAt IS NOT NULL;

-- Only these triggers write `seatsTaken`, so it cannot drift from the bookings.
CREATE TRIGGER newBookingTakesSeats AFTER INSERT ON bookings WHEN new.seatsHeld > 0 BEGIN
    UPDATE slots SET seatsTaken = seatsTaken + new.seatsHeld WHERE id = new.slotId;
END;

CREATE TRIGGER changedBookingMovesSeats AFTER UPDATE OF status ON bookings
WHEN new.seatsHeld <> old.seatsHeld
BEGIN
    UPDATE slots SET seatsTaken = seatsTaken + new.seatsHeld - old.seatsHeld WHERE id = new.slotId;
END;
