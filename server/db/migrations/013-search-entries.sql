-- Entries get their names run together (features/search/runOns.js), and a change to hours or closed
-- dates no longer folds an entry's text again.
DROP TRIGGER searchRefreshes;
DROP TRIGGER searchEntryAdded;
DROP TRIGGER searchEntryReworded;
DROP TRIGGER searchSeesNewHours;
DROP TRIGGER searchSeesChangedHours;
DROP TRIGGER searchSeesRemovedHours;
DROP TRIGGER searchSeesNewClosedDate;
DROP TRIGGER searchSeesChangedClosedDate;
DROP TRIGGER searchSeesRemovedClosedDate;
DROP INDEX searchTextByPlace;

ALTER TABLE searchEntries ADD COLUMN runOns TEXT NOT NULL DEFAULT '';

UPDATE searchEntries SET runOns = (
    SELECT searchRunOns(name, nameKana, nameLatin, nearestStation ->> 'nameLatin')
    FROM restaurants WHERE id = searchEntries.id
);

CREATE INDEX searchTextByPlace ON searchEntries (
    place, genreBits, band, onlineBooking, instantBooking, trending,
    x, y, z, lat, lng, publishedAt, text, runOns
);

-- The first line of runOns has the restaurant's own names, and the second its station's.
CREATE VIEW searchEntryTokens (id, nameTokens, textTokens) AS
SELECT id,
    searchTokensOf(names || substr(runOns, 1, instr(runOns, char(10))), 0),
    searchTokensOf(text || substr(runOns, instr(runOns, char(10))), genreBits)
FROM searchEntries;

INSERT INTO searchTokens (searchTokens) VALUES ('delete-all');
INSERT INTO searchTokens (rowid, nameTokens, textTokens) SELECT * FROM searchEntryTokens ORDER BY id;

CREATE VIEW searchSchedules (id, hours, closedDates) AS
SELECT id,
    (SELECT coalesce('[' || group_concat(searchPeriod(weekday, opens, closes), '') || ']', '')
     FROM openingHours WHERE restaurantId = id),
    (SELECT coalesce(group_concat(date), '') FROM closedDates WHERE restaurantId = id)
FROM restaurants;

CREATE TRIGGER searchRefreshes INSTEAD OF INSERT ON searchRefresh
WHEN (SELECT status FROM restaurants WHERE id = new.restaurantId) = 'live'
BEGIN
    INSERT INTO searchEntries
    SELECT id, searchPlace(lat, lng), searchGenreBits(genres), searchBand(budgetBand),
        onlineBooking, instantBooking, trending, publishedAt, lat, lng,
        cos(radians(lat)) * cos(radians(lng)),
        cos(radians(lat)) * sin(radians(lng)),
        sin(radians(lat)),
        hours, closedDates,
        searchText(json_array(name, nameKana, nameLatin)),
        searchText(json_array(
            name, nameKana, nameLatin,
            (nearestStation ->> 'name') || '駅', nearestStation ->> 'nameLatin', address,
            json((SELECT json_group_array(name) FROM courses WHERE restaurantId = r.id))
        )),
        searchRunOns(name, nameKana, nameLatin, nearestStation ->> 'nameLatin')
    FROM restaurants r JOIN searchSchedules USING (id) WHERE id = new.restaurantId
    ON CONFLICT DO UPDATE SET
        place = excluded.place, genreBits = excluded.genreBits, band = excluded.band,
        onlineBooking = excluded.onlineBooking, instantBooking = excluded.instantBooking,
        trending = excluded.trending, publishedAt = excluded.publishedAt,
        lat = excluded.lat, lng = excluded.lng, x = excluded.x, y = excluded.y, z = excluded.z,
        hours = excluded.hours, closedDates = excluded.closedDates,
        names = excluded.names, text = excluded.text, runOns = excluded.runOns;
END;

CREATE TRIGGER searchEntryAdded AFTER INSERT ON searchEntries BEGIN
    INSERT INTO searchTokens (rowid, nameTokens, textTokens)
    SELECT * FROM searchEntryTokens WHERE id = new.id;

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
WHEN (new.names, new.text, new.runOns, new.genreBits)
    <> (old.names, old.text, old.runOns, old.genreBits)
BEGIN
    UPDATE searchTokens
    SET (nameTokens, textTokens) = (
        SELECT nameTokens, textTokens FROM searchEntryTokens WHERE id = new.id
    )
    WHERE rowid = new.id;
END;

CREATE VIEW searchRedoHours (restaurantId) AS SELECT NULL;

CREATE TRIGGER searchRedoesHours INSTEAD OF INSERT ON searchRedoHours BEGIN
    UPDATE searchEntries
    SET hours = (SELECT hours FROM searchSchedules WHERE id = new.restaurantId)
    WHERE id = new.restaurantId;
END;

CREATE TRIGGER searchSeesNewHours AFTER INSERT ON openingHours
BEGIN INSERT INTO searchRedoHours VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesChangedHours AFTER UPDATE ON openingHours
BEGIN INSERT INTO searchRedoHours VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesRemovedHours AFTER DELETE ON openingHours
BEGIN INSERT INTO searchRedoHours VALUES (old.restaurantId); END;

CREATE VIEW searchRedoClosedDates (restaurantId) AS SELECT NULL;

CREATE TRIGGER searchRedoesClosedDates INSTEAD OF INSERT ON searchRedoClosedDates BEGIN
    UPDATE searchEntries
    SET closedDates = (SELECT closedDates FROM searchSchedules WHERE id = new.restaurantId)
    WHERE id = new.restaurantId;
END;

CREATE TRIGGER searchSeesNewClosedDate AFTER INSERT ON closedDates
BEGIN INSERT INTO searchRedoClosedDates VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesChangedClosedDate AFTER UPDATE ON closedDates
BEGIN INSERT INTO searchRedoClosedDates VALUES (new.restaurantId); END;
CREATE TRIGGER searchSeesRemovedClosedDate AFTER DELETE ON closedDates
BEGIN INSERT INTO searchRedoClosedDates VALUES (old.restaurantId); END;
