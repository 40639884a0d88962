CREATE TABLE slots (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    start INTEGER NOT NULL,
    -- The dining day that `start` falls in.
    day TEXT NOT NULL,
    seatsTotal INTEGER NOT NULL,
    -- The last guard against selling a seat twice.
    seatsTaken INTEGER NOT NULL DEFAULT 0 CHECK (seatsTaken BETWEEN 0 AND seatsTotal),
    -- Three separate reasons to be off sale, so that lifting one leaves the others in force.
    stopped INTEGER NOT NULL DEFAULT 0 CHECK (stopped IN (0, 1)),
    outsideHours INTEGER NOT NULL DEFAULT 0 CHECK (outsideHours IN (0, 1)),
    dayClosed INTEGER NOT NULL DEFAULT 0 CHECK (dayClosed IN (0, 1)),
    onSale INTEGER AS (NOT (stopped OR outsideHours OR dayClosed)),
    seatsLeft INTEGER AS (seatsTotal - seatsTaken),
    UNIQUE (restaurantId, start)
) STRICT;

CREATE TRIGGER closingDateStopsSales AFTER INSERT ON closedDates BEGIN
    UPDATE slots SET dayClosed = 1 WHERE restaurantId = new.restaurantId AND day = new.date;
END;

CREATE TRIGGER reopeningDateResumesSales AFTER DELETE ON closedDates BEGIN
    UPDATE slots SET dayClosed = 0 WHERE restaurantId = old.restaurantId AND day = old.date;
END;

CREATE TRIGGER slotOnClosedDateIsOffSale AFTER INSERT ON slots
WHEN EXISTS (SELECT 1 FROM closedDates WHERE restaurantId = new.restaurantId AND date = new.day)
BEGIN
    UPDATE slots SET dayClosed = 1 WHERE id = new.id;
END;
