-- The search index. Triggers keep it in step, in the writer's own transaction. The functions
-- named search* are in features/search/indexFunctions.js.

-- One row for each live restaurant, with all that a filter asks about except its slots.
CREATE TABLE searchEntries (
    id INTEGER PRIMARY KEY,
    -- Its cell on the finest grid; any coarser cell is one range of these numbers.
    place INTEGER NOT NULL,
    genreBits INTEGER NOT NULL,
    band INTEGER NOT NULL,
    onlineBooking INTEGER NOT NULL,
    instantBooking INTEGER NOT NULL,
    trending INTEGER NOT NULL,
    publishedAt INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    -- On the unit sphere, where a chord orders distances as haversine does, with no trigonometry.
    x REAL NOT NULL,
    y REAL NOT NULL,
    z REAL NOT NULL,
    hours TEXT NOT NULL,
    closedDates TEXT NOT NULL,
    names TEXT NOT NULL,
    -- The names again, then the station, the address and the courses.
    text TEXT NOT NULL
) STRICT;

CREATE INDEX searchByPlace ON searchEntries (
    place, genreBits, band, onlineBooking, instantBooking, trending,
    x, y, z, lat, lng, publishedAt, hours, closedDates
);

CREATE INDEX searchTextByPlace ON searchEntries (
    place, genreBits, band, onlineBooking, instantBooking, trending,
    x, y, z, lat, lng, publishedAt, text
);

CREATE INDEX searchByAge ON searchEntries (
    publishedAt, id, genreBits, band, onlineBooking, instantBooking, trending,
    x, y, z, lat, lng
);

CREATE INDEX searchTrending ON searchEntries (publishedAt, x, y, z) WHERE trending;

-- Finds the entries that may hold a word, without reading them all.
CREATE VIRTUAL TABLE searchTokens USING fts5 (
    nameTokens, textTokens,
    content = '', contentless_delete = 1, detail = column, tokenize = ascii, prefix = '1 2'
);

-- The entries of coarser cells, summed up for a zoomed-out map. A cell is `place >> shift`, and
-- holds 64 of the size below: they are about 300 m, 2.4 km and 20 km tall.
CREATE VIEW searchCellSizes (shift) AS VALUES (14), (20), (26);

CREATE TABLE searchCells (
    shift INTEGER NOT NULL,
    cell INTEGER NOT NULL,
    count INTEGER NOT NULL,
    anyId INTEGER NOT NULL,
    latSum REAL NOT NULL,
    lngSum REAL NOT NULL,
    north REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    west REAL NOT NULL,
    PRIMARY KEY (shift, cell)
) STRICT, WITHOUT ROWID;

-- SQLite has no procedures, so inserting into a view like these stands for a call.
CREATE VIEW searchRefresh (restaurantId) AS SELECT NULL;
CREATE VIEW searchRecount (place) AS SELECT NULL;
CREATE VIEW searchSumUp (shift, cell) AS SELECT NULL, NULL;

CREATE TRIGGER searchRefreshes INSTEAD OF INSERT ON searchRefresh
WHEN (SELECT status FROM restaurants WHERE id = new.restaurantId) = 'live'
BEGIN
    INSERT INTO searchEntries
    SELECT id, searchPlace(lat, lng), searchGenreBits(genres), searchBand(budgetBand),
        onlineBooking, instantBooking, trending, publishedAt, lat, lng,
        cos(radians(lat)) * cos(radians(lng)),
        cos(radians(lat)) * sin(radians(lng)),
        sin(radians(lat)),
        (SELECT coalesce('[' || group_concat(searchPeriod(weekday, opens, closes), '') || ']', '')
         FROM openingHours WHERE restaurantId = r.id),
        (SELECT coalesce(group_concat(date), '') FROM closedDates WHERE restaurantId = r.id),
        searchText(json_array(name, nameKana, nameLatin)),
        searchText(json_array(
            name, nameKana, nameLatin,
            (nearestStation ->> 'name') || '駅', nearestStation ->> 'nameLatin', address,
            json((SELECT json_group_array(name) FROM courses WHERE restaurantId = r.id))
        ))
    FROM restaurants r WHERE id = new.restaurantId
    ON CONFLICT DO UPDATE SET
        place = excluded.place, genreBits = excluded.genreBits, band = excluded.band,
        onlineBooking = excluded.onlineBooking, instantBooking = excluded.instantBooking,
        trending = excluded.trending, publishedAt = excluded.publishedAt,
        lat = excluded.lat, lng = excluded.lng, x = excluded.x, y = excluded.y, z = excluded.z,
        hours = excluded.hours, closedDates = excluded.closedDates,
        names = excluded.names, text = excluded.text;
END;

-- Bounds cannot be shrunk by subtraction, so the cells that lose an entry are summed up afresh:
-- the smallest from its entries, and each larger one from the size below.
CREATE TRIGGER searchRecounts INSTEAD OF INSERT ON searchRecount BEGIN
    DELETE FROM searchCells
    WHERE (shift, cell) IN (SELECT shift, new.place >> shift FROM searchCellSizes);

    INSERT INTO searchCells
    SELECT 14, new.place >> 14, count(*), min(id),
        sum(lat), sum(lng), max(lat), min(lat), max(lng), min(lng)
    FROM searchEntries
    WHERE place BETWEEN new.place >> 14 << 14 AND new.place | ((1 << 14) - 1) HAVING count(*);

    INSERT INTO searchSumUp SELECT shift, new.place >> shift FROM searchCellSizes
    WHERE shift > 14 ORDER BY shift;
END;

CREATE TRIGGER searchSumsUp INSTEAD OF INSERT ON searchSumUp BEGIN
    INSERT INTO searchCells
    SELECT new.shift, new.cell, sum(count), min(anyId),
        sum(latSum), sum(lngSum), max(north), min(south), max(east), min(west)
    FROM searchCells
    WHERE shift = new.shift - 6 AND cell BETWEEN new.cell << 6 AND (new.cell << 6) + 63
    HAVING count(*);
END;

CREATE TRIGGER searchEntryAdded AFTER INSERT ON searchEntries BEGIN
    INSERT INTO searchTokens (rowid, nameTokens, textTokens)
    VALUES (new.id, searchTokensOf(new.names, 0), searchTokensOf(new.text, new.genreBits));

    INSERT INTO searchCells
    SELECT shift, new.place >> shift, 1, new.id,
        new.lat, new.lng, new.lat, new.lat, new.lng, new.lng
    FROM searchCellSizes WHERE true
    ON CONFLICT DO UPDATE SET
        count = count + 1, latSum = latSum + new.lat, lngSum = lngSum + new.lng,
        north = max(north, new.lat), south = min(south, new.lat),
        east = max(east, new.lng), west = min(west, new.lng);
END;

CREATE TRIGGER searchEntryReworded AFTER UPDATE ON searchEntries
WHEN (new.names, new.text, new.genreBits) <> (old.names, old.text, old.genreBits)
BEGIN
    UPDATE searchTokens
    SET nameTokens = searchTokensOf(new.names, 0),
        textTokens = searchTokensOf(new.text, new.genreBits)
    WHERE rowid = new.id;
END;

CREATE TRIGGER searchEntryMoved AFTER UPDATE ON searchEntries
WHEN (new.lat, new.lng) <> (old.lat, old.lng)
BEGIN
    INSERT INTO searchRecount VALUES (old.place), (new.place);
END;

CREATE TRIGGER searchEntryRemoved AFTER DELETE ON searchEntries BEGIN
    DELETE FROM searchTokens WHERE rowid = old.id;
    INSERT INTO searchRecount VALUES (old.place);
END;

CREATE TRIGGER searchSeesNewRestaurant AFTER INSERT ON restaurants BEGIN
    INSERT INTO searchRefresh VALUES (new.id);
END;

CREATE TRIGGER searchSeesChangedRestaurant AFTER UPDATE ON restaurants BEGIN
    DELETE FROM searchEntries WHERE id = new.id AND new.status <> 'live';
    INSERT INTO searchRefresh VALUES (new.id);
END;

CREATE TRIGGER searchSeesRemovedRestaurant AFTER DELETE ON restaurants BEGIN
    DELETE FROM searchEntries WHERE id = old.id;
END;

CREATE TRIGGER searchSeesNewHours AFTER INSERT ON openingHours
BEGIN INSERT INTO searchRefresh VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesChangedHours AFTER UPDATE ON openingHours
BEGIN INSERT INTO searchRefresh VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesRemovedHours AFTER DELETE ON openingHours
BEGIN INSERT INTO searchRefresh VALUES (old.restaurantId); END;

CREATE TRIGGER searchSeesNewClosedDate AFTER INSERT ON closedDates
BEGIN INSERT INTO searchRefresh VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesChangedClosedDate AFTER UPDATE ON closedDates
BEGIN INSERT INTO searchRefresh VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesRemovedClosedDate AFTER DELETE ON closedDates
BEGIN INSERT INTO searchRefresh VALUES (old.restaurantId); END;

CREATE TRIGGER searchSeesNewCourse AFTER INSERT ON courses
BEGIN INSERT INTO searchRefresh VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesChangedCourse AFTER UPDATE ON courses
BEGIN INSERT INTO searchRefresh VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesRemovedCourse AFTER DELETE ON courses
BEGIN INSERT INTO searchRefresh VALUES (old.restaurantId); END;

-- Availability: a row for each dining day on which an entry has seats, in the order of day and
-- then place, so that "Book now" reads one run of rows and hardly any slots.
CREATE TABLE searchDays (
    -- Days since 1970, above the 48 bits of the place.
    dayPlace INTEGER NOT NULL,
    id INTEGER NOT NULL,
    instantBooking INTEGER NOT NULL,
    genreBits INTEGER NOT NULL,
    band INTEGER NOT NULL,
    -- No slot has more seats left. Sales do not lower it.
    mostSeats INTEGER NOT NULL,
    -- A bit for each half hour in which a slot with at least this many seats left starts.
    seats1 INTEGER NOT NULL,
    seats2 INTEGER NOT NULL,
    seats4 INTEGER NOT NULL,
    seats6 INTEGER NOT NULL,
    seats8 INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    z REAL NOT NULL,
    publishedAt INTEGER NOT NULL,
    PRIMARY KEY (dayPlace, id)
) STRICT, WITHOUT ROWID;

CREATE VIEW searchAddSlots (restaurantId, earliest, latest) AS SELECT NULL, NULL, NULL;
CREATE VIEW searchRedoHalfHour (restaurantId, day, halfHour) AS SELECT NULL, NULL, NULL;
CREATE VIEW searchRedoDays (restaurantId, formerPlace) AS SELECT NULL, NULL;

CREATE TRIGGER searchAddsSlots INSTEAD OF INSERT ON searchAddSlots BEGIN
    INSERT INTO searchDays
    SELECT (unixepoch(day) / 86400 << 48) + place, id, instantBooking, genreBits, band, seats,
        bit, bit * (seats >= 2), bit * (seats >= 4), bit * (seats >= 6), bit * (seats >= 8),
        lat, lng, x, y, z, publishedAt
    FROM searchEntries CROSS JOIN (
        SELECT day, seatsLeft AS seats, 1 << (start / 1800000 % 48) AS bit FROM slots
        WHERE restaurantId = new.restaurantId AND start BETWEEN new.earliest AND new.latest
            AND onSale AND seatsLeft > 0
    )
    WHERE id = new.restaurantId AND onlineBooking
    ON CONFLICT DO UPDATE SET
        mostSeats = max(mostSeats, excluded.mostSeats), seats1 = seats1 | excluded.seats1,
        seats2 = seats2 | excluded.seats2, seats4 = seats4 | excluded.seats4,
        seats6 = seats6 | excluded.seats6, seats8 = seats8 | excluded.seats8;
END;

-- Several slots may share a half hour, so its bits are cleared and then set from those that remain.
CREATE TRIGGER searchRedoesHalfHour INSTEAD OF INSERT ON searchRedoHalfHour BEGIN
    UPDATE searchDays SET (seats1, seats2, seats4, seats6, seats8) = (
        SELECT seats1 & kept, seats2 & kept, seats4 & kept, seats6 & kept, seats8 & kept
        FROM (SELECT ~(1 << (new.halfHour % 48)) AS kept)
    )
    WHERE id = new.restaurantId AND dayPlace = (unixepoch(new.day) / 86400 << 48)
        + (SELECT place FROM searchEntries WHERE id = new.restaurantId);

    INSERT INTO searchAddSlots
    VALUES (new.restaurantId, new.halfHour * 1800000, (new.halfHour + 1) * 1800000 - 1);

    DELETE FROM searchDays
    WHERE seats1 = 0 AND id = new.restaurantId AND dayPlace = (unixepoch(new.day) / 86400 << 48)
        + (SELECT place FROM searchEntries WHERE id = new.restaurantId);
END;

CREATE TRIGGER searchRedoesDays INSTEAD OF INSERT ON searchRedoDays BEGIN
    DELETE FROM searchDays WHERE id = new.restaurantId AND dayPlace IN (
        SELECT (unixepoch(day) / 86400 << 48) + new.formerPlace FROM slots
        WHERE restaurantId = new.restaurantId AND new.formerPlace IS NOT NULL
    );
    INSERT INTO searchAddSlots VALUES (new.restaurantId, 0, 1 << 62);
END;

CREATE TRIGGER searchDaysFollowNewEntry AFTER INSERT ON searchEntries
BEGIN INSERT INTO searchRedoDays VALUES (new.id, NULL); END;

CREATE TRIGGER searchDaysFollowOnlineBooking AFTER UPDATE ON searchEntries
WHEN new.onlineBooking <> old.onlineBooking
BEGIN INSERT INTO searchRedoDays VALUES (new.id, old.place); END;

CREATE TRIGGER searchDaysFollowChangedEntry AFTER UPDATE ON searchEntries
WHEN new.onlineBooking AND old.onlineBooking
    AND (new.lat, new.lng, new.genreBits, new.band, new.publishedAt, new.instantBooking)
        <> (old.lat, old.lng, old.genreBits, old.band, old.publishedAt, old.instantBooking)
BEGIN
    UPDATE searchDays SET
        dayPlace = dayPlace - old.place + new.place, instantBooking = new.instantBooking,
        genreBits = new.genreBits, band = new.band, publishedAt = new.publishedAt,
        lat = new.lat, lng = new.lng, x = new.x, y = new.y, z = new.z
    WHERE id = new.id AND dayPlace IN (
        SELECT (unixepoch(day) / 86400 << 48) + old.place FROM slots WHERE restaurantId = new.id
    );
END;

CREATE TRIGGER searchDaysFollowRemovedEntry AFTER DELETE ON searchEntries
BEGIN INSERT INTO searchRedoDays VALUES (old.id, old.place); END;

CREATE TRIGGER searchSeesNewSlot AFTER INSERT ON slots
BEGIN INSERT INTO searchAddSlots VALUES (new.restaurantId, new.start, new.start); END;

-- A slot keeps its restaurant and its start for life.
CREATE TRIGGER searchSeesChangedSlot AFTER UPDATE ON slots
WHEN new.onSale * new.seatsLeft <> old.onSale * old.seatsLeft
BEGIN INSERT INTO searchRedoHalfHour VALUES (old.restaurantId, old.day, old.start / 1800000); END;

CREATE TRIGGER searchSeesRemovedSlot AFTER DELETE ON slots
BEGIN INSERT INTO searchRedoHalfHour VALUES (old.restaurantId, old.day, old.start / 1800000); END;
