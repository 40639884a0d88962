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
    names, text,
    content = '', contentless_delete = 1, detail = column, tokenize = ascii, prefix = '1 2'
);

-- The entries of coarser cells, summed up for a zoomed-out map. A cell is `place >> shift`.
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

-- The day leads, so that one search reads neighbouring pages however many days are on sale, and
-- it shares an integer with the restaurant, which SQLite compares fastest.
CREATE INDEX slotsWithSeats ON slots ((unixepoch(day) << 16) + restaurantId, start, seatsLeft)
WHERE onSale AND seatsLeft > 0;

-- SQLite has no procedures, so inserting into one of these two views stands for a call.
CREATE VIEW searchRefresh (restaurantId) AS SELECT NULL;
CREATE VIEW searchRecount (place) AS SELECT NULL;

CREATE TRIGGER searchRefreshes INSTEAD OF INSERT ON searchRefresh BEGIN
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
    FROM restaurants r WHERE id = new.restaurantId AND status = 'live'
    ON CONFLICT DO UPDATE SET
        place = excluded.place, genreBits = excluded.genreBits, band = excluded.band,
        onlineBooking = excluded.onlineBooking, instantBooking = excluded.instantBooking,
        trending = excluded.trending, publishedAt = excluded.publishedAt,
        lat = excluded.lat, lng = excluded.lng, x = excluded.x, y = excluded.y, z = excluded.z,
        hours = excluded.hours, closedDates = excluded.closedDates,
        names = excluded.names, text = excluded.text;
END;

-- Bounds cannot be shrunk by subtraction, so the cells that lose an entry are summed up afresh.
CREATE TRIGGER searchRecounts INSTEAD OF INSERT ON searchRecount BEGIN
    DELETE FROM searchCells
    WHERE (shift, cell) IN (SELECT shift, new.place >> shift FROM searchCellSizes);

    INSERT INTO searchCells
    SELECT shift, new.place >> shift, count(*), min(id),
        sum(lat), sum(lng), max(lat), min(lat), max(lng), min(lng)
    FROM searchCellSizes CROSS JOIN searchEntries INDEXED BY searchByPlace
    WHERE place >= new.place >> shift << shift AND place < ((new.place >> shift) + 1) << shift
    GROUP BY shift;
END;

CREATE TRIGGER searchEntryAdded AFTER INSERT ON searchEntries BEGIN
    INSERT INTO searchTokens (rowid, names, text)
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
    SET names = searchTokensOf(new.names, 0), text = searchTokensOf(new.text, new.genreBits)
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
