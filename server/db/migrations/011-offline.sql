-- Changes whenever a part of a restaurant's page does, so that a sync can tell what a phone
-- already has without building it. Random, since a counter would repeat after a backup is restored.
CREATE TABLE pageRevisions (
    restaurantId INTEGER NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    part TEXT NOT NULL CHECK (part IN ('restaurant', 'details', 'reports')),
    revision TEXT NOT NULL DEFAULT (hex(randomblob(6))),
    PRIMARY KEY (restaurantId, part)
) STRICT, WITHOUT ROWID;

CREATE VIEW pageRevise (restaurantId, part) AS SELECT NULL, NULL;

CREATE TRIGGER pageRevises INSTEAD OF INSERT ON pageRevise BEGIN
    INSERT INTO pageRevisions (restaurantId, part) VALUES (new.restaurantId, new.part)
    ON CONFLICT DO UPDATE SET revision = excluded.revision;
END;

CREATE TRIGGER pageSeesChangedRestaurant AFTER UPDATE ON restaurants
BEGIN INSERT INTO pageRevise VALUES (new.id, 'restaurant'); END;

CREATE TRIGGER pageSeesNewCoupon AFTER INSERT ON coupons
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'restaurant'); END;
CREATE TRIGGER pageSeesChangedCoupon AFTER UPDATE ON coupons
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'restaurant'); END;
CREATE TRIGGER pageSeesRemovedCoupon AFTER DELETE ON coupons
BEGIN INSERT INTO pageRevise VALUES (old.restaurantId, 'restaurant'); END;

-- The first photo is also the restaurant's cover.
CREATE TRIGGER pageSeesNewPhoto AFTER INSERT ON photos BEGIN
    INSERT INTO pageRevise VALUES (new.restaurantId, 'restaurant'), (new.restaurantId, 'details');
END;
CREATE TRIGGER pageSeesChangedPhoto AFTER UPDATE ON photos BEGIN
    INSERT INTO pageRevise VALUES (new.restaurantId, 'restaurant'), (new.restaurantId, 'details');
END;
CREATE TRIGGER pageSeesRemovedPhoto AFTER DELETE ON photos BEGIN
    INSERT INTO pageRevise VALUES (old.restaurantId, 'restaurant'), (old.restaurantId, 'details');
END;

CREATE TRIGGER pageSeesNewCourse AFTER INSERT ON courses
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'details'); END;
CREATE TRIGGER pageSeesChangedCourse AFTER UPDATE ON courses
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'details'); END;
CREATE TRIGGER pageSeesRemovedCourse AFTER DELETE ON courses
BEGIN INSERT INTO pageRevise VALUES (old.restaurantId, 'details'); END;

CREATE TRIGGER pageSeesNewHours AFTER INSERT ON openingHours
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'details'); END;
CREATE TRIGGER pageSeesChangedHours AFTER UPDATE ON openingHours
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'details'); END;
CREATE TRIGGER pageSeesRemovedHours AFTER DELETE ON openingHours
BEGIN INSERT INTO pageRevise VALUES (old.restaurantId, 'details'); END;

CREATE TRIGGER pageSeesNewClosedDate AFTER INSERT ON closedDates
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'details'); END;
CREATE TRIGGER pageSeesChangedClosedDate AFTER UPDATE ON closedDates
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'details'); END;
CREATE TRIGGER pageSeesRemovedClosedDate AFTER DELETE ON closedDates
BEGIN INSERT INTO pageRevise VALUES (old.restaurantId, 'details'); END;

CREATE TRIGGER pageSeesNewReport AFTER INSERT ON reports
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'reports'); END;
CREATE TRIGGER pageSeesChangedReport AFTER UPDATE ON reports
BEGIN INSERT INTO pageRevise VALUES (new.restaurantId, 'reports'); END;

CREATE TRIGGER pageSeesRenamedReporter AFTER UPDATE OF displayName ON users
WHEN new.displayName <> old.displayName
BEGIN
    INSERT INTO pageRevise
    SELECT DISTINCT restaurantId, 'reports' FROM reports WHERE reporterId = new.id;
END;
