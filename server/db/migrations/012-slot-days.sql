-- A summary of each dining day's slots, so that calendars and changes to a listing cost by the day
-- and not by the slot. Triggers keep it in step with the slots, and searchDays in step with it.

DROP TRIGGER searchSeesNewSlot;
DROP TRIGGER searchSeesChangedSlot;
DROP TRIGGER searchSeesRemovedSlot;
DROP TRIGGER searchDaysFollowNewEntry;
DROP TRIGGER searchDaysFollowOnlineBooking;
DROP TRIGGER searchDaysFollowChangedEntry;
DROP TRIGGER searchDaysFollowRemovedEntry;
DROP VIEW searchAddSlots;
DROP VIEW searchRedoHalfHour;
DROP VIEW searchRedoDays;
DROP TRIGGER closingDateStopsSales;
DROP TRIGGER reopeningDateResumesSales;
DROP INDEX emptySlotsByDay;

-- A row for each day that has slots. The job that sweeps an old day deletes its row.
CREATE TABLE slotDays (
    restaurantId INTEGER NOT NULL,
    day TEXT NOT NULL,
    slots INTEGER NOT NULL,
    slotsOnSale INTEGER NOT NULL,
    seatsTaken INTEGER NOT NULL,
    seatsOnSale INTEGER NOT NULL,
    -- The most seats on sale in one slot.
    mostSeats INTEGER NOT NULL,
    -- A bit for each half hour in which a slot with at least this many seats on sale starts.
    seats1 INTEGER NOT NULL,
    seats2 INTEGER NOT NULL,
    seats4 INTEGER NOT NULL,
    seats6 INTEGER NOT NULL,
    seats8 INTEGER NOT NULL,
    PRIMARY KEY (restaurantId, day)
) STRICT, WITHOUT ROWID;

CREATE VIEW slotDaySumUp (restaurantId, day) AS SELECT NULL, NULL;

-- A dining day runs from 4 hours before its UTC midnight until 20 hours after.
CREATE TRIGGER slotDaySumsUp INSTEAD OF INSERT ON slotDaySumUp BEGIN
    INSERT INTO slotDays
    SELECT new.restaurantId, new.day,
        sum(slots), sum(slotsOnSale), sum(seatsTaken), sum(seatsOnSale), max(most),
        sum(bit * (most >= 1)), sum(bit * (most >= 2)), sum(bit * (most >= 4)),
        sum(bit * (most >= 6)), sum(bit * (most >= 8))
    FROM (
        SELECT 1 << (start / 1800000 % 48) AS bit, count(*) AS slots, sum(onSale) AS slotsOnSale,
            sum(seatsTaken) AS seatsTaken, sum(onSale * seatsLeft) AS seatsOnSale,
            max(onSale * seatsLeft) AS most
        FROM slots
        WHERE restaurantId = new.restaurantId AND NOT removed
            AND start >= unixepoch(new.day, '-4 hours') * 1000
            AND start < unixepoch(new.day, '+20 hours') * 1000
        GROUP BY bit
    )
    HAVING count(*)
    ON CONFLICT DO UPDATE SET
        slots = excluded.slots, slotsOnSale = excluded.slotsOnSale,
        seatsTaken = excluded.seatsTaken, seatsOnSale = excluded.seatsOnSale,
        mostSeats = excluded.mostSeats, seats1 = excluded.seats1, seats2 = excluded.seats2,
        seats4 = excluded.seats4, seats6 = excluded.seats6, seats8 = excluded.seats8;

    DELETE FROM slotDays WHERE changes() = 0 AND restaurantId = new.restaurantId AND day = new.day;
END;

-- searchDays is right as it stands, so this comes before the triggers that would rewrite it.
INSERT INTO slotDaySumUp SELECT DISTINCT restaurantId, day FROM slots ORDER BY 1, 2;

CREATE INDEX slotDaysByDay ON slotDays (day);

-- While a row is in slotBatches, the days whose slots change are only noted, and each is summed up
-- once when that row is deleted. Both tables are empty at every commit.
CREATE TABLE slotBatches (id INTEGER PRIMARY KEY) STRICT;

CREATE TABLE staleSlotDays (
    restaurantId INTEGER NOT NULL,
    day TEXT NOT NULL,
    PRIMARY KEY (restaurantId, day)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER slotBatchEnds AFTER DELETE ON slotBatches BEGIN
    INSERT INTO slotDaySumUp SELECT * FROM staleSlotDays;
    DELETE FROM staleSlotDays;
END;

CREATE VIEW slotDayChange (restaurantId, day) AS SELECT NULL, NULL;

CREATE TRIGGER slotDayChangesAlone INSTEAD OF INSERT ON slotDayChange
WHEN NOT EXISTS (SELECT 1 FROM slotBatches)
BEGIN INSERT INTO slotDaySumUp VALUES (new.restaurantId, new.day); END;

CREATE TRIGGER slotDayChangesInBatch INSTEAD OF INSERT ON slotDayChange
WHEN EXISTS (SELECT 1 FROM slotBatches)
BEGIN INSERT INTO staleSlotDays VALUES (new.restaurantId, new.day) ON CONFLICT DO NOTHING; END;

-- A slot keeps its restaurant and its day for life. The conditions only spare a batch the call.
CREATE TRIGGER slotDaySeesNewSlot AFTER INSERT ON slots
WHEN NOT EXISTS (SELECT 1 FROM staleSlotDays WHERE restaurantId = new.restaurantId AND day = new.day)
BEGIN INSERT INTO slotDayChange VALUES (new.restaurantId, new.day); END;

CREATE TRIGGER slotDaySeesChangedSlot AFTER UPDATE ON slots
WHEN NOT EXISTS (SELECT 1 FROM staleSlotDays WHERE restaurantId = new.restaurantId AND day = new.day)
BEGIN INSERT INTO slotDayChange VALUES (new.restaurantId, new.day); END;

CREATE TRIGGER slotDaySeesRemovedSlot AFTER DELETE ON slots
WHEN NOT EXISTS (SELECT 1 FROM staleSlotDays WHERE restaurantId = old.restaurantId AND day = old.day)
BEGIN INSERT INTO slotDayChange VALUES (old.restaurantId, old.day); END;

CREATE VIEW slotDayClose (restaurantId, day, closed) AS SELECT NULL, NULL, NULL;

CREATE TRIGGER slotDayCloses INSTEAD OF INSERT ON slotDayClose BEGIN
    INSERT INTO slotBatches VALUES (NULL);
    UPDATE slots SET dayClosed = new.closed
    WHERE restaurantId = new.restaurantId
        AND start >= unixepoch(new.day, '-4 hours') * 1000
        AND start < unixepoch(new.day, '+20 hours') * 1000;
    DELETE FROM slotBatches WHERE id = (SELECT max(id) FROM slotBatches);
END;

CREATE TRIGGER closingDateStopsSales AFTER INSERT ON closedDates
BEGIN INSERT INTO slotDayClose VALUES (new.restaurantId, new.date, 1); END;
CREATE TRIGGER reopeningDateResumesSales AFTER DELETE ON closedDates
BEGIN INSERT INTO slotDayClose VALUES (old.restaurantId, old.date, 0); END;

CREATE VIEW searchAddDays (restaurantId, firstDay, lastDay) AS SELECT NULL, NULL, NULL;
CREATE VIEW searchRemoveDay (restaurantId, day) AS SELECT NULL, NULL;
CREATE VIEW searchRedoDays (restaurantId, formerPlace) AS SELECT NULL, NULL;

CREATE TRIGGER searchAddsDays INSTEAD OF INSERT ON searchAddDays BEGIN
    INSERT INTO searchDays
    SELECT (unixepoch(day) / 86400 << 48) + place, id, instantBooking, genreBits, band,
        mostSeats, seats1, seats2, seats4, seats6, seats8, lat, lng, x, y, z, publishedAt
    FROM searchEntries CROSS JOIN slotDays ON restaurantId = id
    WHERE id = new.restaurantId AND day BETWEEN new.firstDay AND new.lastDay
        AND onlineBooking AND mostSeats > 0
    ON CONFLICT DO UPDATE SET
        mostSeats = excluded.mostSeats, seats1 = excluded.seats1, seats2 = excluded.seats2,
        seats4 = excluded.seats4, seats6 = excluded.seats6, seats8 = excluded.seats8;
END;

CREATE TRIGGER searchRemovesDay INSTEAD OF INSERT ON searchRemoveDay BEGIN
    DELETE FROM searchDays WHERE id = new.restaurantId
        AND dayPlace = (unixepoch(new.day) / 86400 << 48)
            + (SELECT place FROM searchEntries WHERE id = new.restaurantId);
END;

CREATE TRIGGER searchRedoesDays INSTEAD OF INSERT ON searchRedoDays BEGIN
    DELETE FROM searchDays WHERE id = new.restaurantId AND dayPlace IN (
        SELECT (unixepoch(day) / 86400 << 48) + new.formerPlace FROM slotDays
        WHERE restaurantId = new.restaurantId
    );
    INSERT INTO searchAddDays VALUES (new.restaurantId, '0000-01-01', '9999-12-31');
END;

CREATE TRIGGER searchSeesNewDay AFTER INSERT ON slotDays
BEGIN INSERT INTO searchAddDays VALUES (new.restaurantId, new.day, new.day); END;

-- In searchDays `mostSeats` is only a ceiling, so most sales leave its row as it is.
CREATE TRIGGER searchSeesChangedDay AFTER UPDATE ON slotDays
WHEN new.mostSeats > old.mostSeats OR (new.seats1, new.seats2, new.seats4, new.seats6, new.seats8)
    <> (old.seats1, old.seats2, old.seats4, old.seats6, old.seats8)
BEGIN INSERT INTO searchAddDays VALUES (new.restaurantId, new.day, new.day); END;

CREATE TRIGGER searchSeesFullDay AFTER UPDATE ON slotDays WHEN new.mostSeats = 0
BEGIN INSERT INTO searchRemoveDay VALUES (new.restaurantId, new.day); END;

CREATE TRIGGER searchSeesRemovedDay AFTER DELETE ON slotDays
BEGIN INSERT INTO searchRemoveDay VALUES (old.restaurantId, old.day); END;

CREATE TRIGGER searchDaysFollowNewEntry AFTER INSERT ON searchEntries
BEGIN INSERT INTO searchRedoDays VALUES (new.id, NULL); END;

CREATE TRIGGER searchDaysFollowChangedEntry AFTER UPDATE ON searchEntries
WHEN (new.lat, new.lng, new.genreBits, new.band, new.publishedAt)
        <> (old.lat, old.lng, old.genreBits, old.band, old.publishedAt)
    OR (new.onlineBooking, new.instantBooking) <> (old.onlineBooking, old.instantBooking)
BEGIN INSERT INTO searchRedoDays VALUES (new.id, old.place); END;

CREATE TRIGGER searchDaysFollowRemovedEntry AFTER DELETE ON searchEntries
BEGIN INSERT INTO searchRedoDays VALUES (old.id, old.place); END;
