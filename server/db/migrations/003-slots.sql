CREATE TABLE slots (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    start INTEGER NOT NULL,
    -- The dining day that `start` falls in.
    day TEXT NOT NULL,
    seatsTotal INTEGER NOT NULL,
    -- The last guard against selling a seat twice.
    seatsTaken INTEGER NOT NULL DEFAULT 0 CHECK (seatsTaken BETWEEN 0 AND seatsTotal),
    -- The usual stay of the sitting that made it; none for a slot added by hand.
    stayMinutes INTEGER,
    -- Separate reasons to be off sale, so that lifting one leaves the others in force.
    stopped INTEGER NOT NULL DEFAULT 0 CHECK (stopped IN (0, 1)),
    outsideHours INTEGER NOT NULL DEFAULT 0 CHECK (outsideHours IN (0, 1)),
    dayClosed INTEGER NOT NULL DEFAULT 0 CHECK (dayClosed IN (0, 1)),
    -- Gone from every view, and kept only because a cancelled or declined booking refers to it.
    removed INTEGER NOT NULL DEFAULT 0 CHECK (removed = 0 OR (removed = 1 AND seatsTaken = 0)),
    onSale INTEGER AS (NOT (stopped OR outsideHours OR dayClosed OR removed)),
    seatsLeft INTEGER AS (seatsTotal - seatsTaken),
    UNIQUE (restaurantId, start)
) STRICT;

CREATE INDEX emptySlotsByDay ON slots (day) WHERE seatsTaken = 0 AND NOT removed;

CREATE TABLE slotPatterns (
    restaurantId INTEGER PRIMARY KEY REFERENCES restaurants,
    -- {roomSeats, sittings: [{weekdays, firstSeating, lastSeating, stayMinutes, intervalMinutes}]}
    pattern TEXT NOT NULL CHECK (json_valid(pattern)),
    filledThrough TEXT NOT NULL
) STRICT;

CREATE INDEX slotPatternsByProgress ON slotPatterns (filledThrough);

-- Dining days that a manager changed by hand, which the weekly pattern leaves alone.
CREATE TABLE editedDays (
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    day TEXT NOT NULL,
    PRIMARY KEY (restaurantId, day)
) STRICT, WITHOUT ROWID;

CREATE INDEX editedDaysByDay ON editedDays (day);

-- A day either side of the date's UTC midnight, so that the index skips the restaurant's other slots.
CREATE TRIGGER closingDateStopsSales AFTER INSERT ON closedDates BEGIN
    UPDATE slots SET dayClosed = 1 WHERE restaurantId = new.restaurantId AND day = new.date
        AND start BETWEEN unixepoch(new.date) * 1000 - 864e5 AND unixepoch(new.date) * 1000 + 864e5;
END;

CREATE TRIGGER reopeningDateResumesSales AFTER DELETE ON closedDates BEGIN
    UPDATE slots SET dayClosed = 0 WHERE restaurantId = old.restaurantId AND day = old.date
        AND start BETWEEN unixepoch(old.date) * 1000 - 864e5 AND unixepoch(old.date) * 1000 + 864e5;
END;

CREATE TRIGGER slotOnClosedDateIsOffSale AFTER INSERT ON slots
WHEN EXISTS (SELECT 1 FROM closedDates WHERE restaurantId = new.restaurantId AND date = new.day)
BEGIN
    UPDATE slots SET dayClosed = 1 WHERE id = new.id;
END;
