-- AUTOINCREMENT wherever rows can be deleted: an id that a phone still holds must never come to
-- mean another record.
CREATE TABLE restaurants (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    managerId INTEGER NOT NULL REFERENCES users,
    name TEXT NOT NULL,
    nameKana TEXT,
    nameLatin TEXT,
    genres TEXT NOT NULL CHECK (json_array_length(genres) > 0),
    budgetBand TEXT NOT NULL
        CHECK (budgetBand IN ('upTo1000', 'upTo3000', 'upTo5000', 'upTo10000', 'over10000')),
    phone TEXT NOT NULL CHECK (phone GLOB '+81[0-9]*'),
    address TEXT NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- {name, nameLatin, lat, lng, walkMeters, walkMinutes}
    nearestStation TEXT CHECK (nearestStation IS NULL OR json_valid(nearestStation)),
    onlineBooking INTEGER NOT NULL DEFAULT 0 CHECK (onlineBooking IN (0, 1)),
    instantBooking INTEGER NOT NULL DEFAULT 0 CHECK (instantBooking IN (0, onlineBooking)),
    status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'pending', 'live', 'hidden')),
    -- Why an admin rejected or hid it; shown to its manager.
    moderationReason TEXT,
    trending INTEGER NOT NULL DEFAULT 0 CHECK (trending IN (0, 1)),
    -- When its manager last pressed Publish.
    submittedAt INTEGER,
    -- The first that a manager submits needs no review of its own, until an admin rejects it.
    clearedWithManager INTEGER NOT NULL DEFAULT 0 CHECK (clearedWithManager IN (0, 1)),
    -- The first publication; unhiding does not renew it.
    publishedAt INTEGER CHECK (status <> 'live' OR publishedAt IS NOT NULL),
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX restaurantsByManager ON restaurants (managerId);
CREATE INDEX restaurantsByStatus ON restaurants (status, id);

CREATE TABLE openingHours (
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    weekday INTEGER NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    opens TEXT NOT NULL CHECK (opens GLOB '[0-2][0-9]:[0-5][0-9]' AND opens < '24:00'),
    closes TEXT NOT NULL CHECK (closes GLOB '[0-2][0-9]:[0-5][0-9]' AND closes < '24:00'),
    PRIMARY KEY (restaurantId, weekday, opens)
) STRICT, WITHOUT ROWID;

CREATE TABLE closedDates (
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    date TEXT NOT NULL CHECK (date IS date(date)),
    PRIMARY KEY (restaurantId, date)
) STRICT, WITHOUT ROWID;

-- A stored picture, which only its uploader may attach to a restaurant or a report.
CREATE TABLE uploads (
    id TEXT PRIMARY KEY,
    userId INTEGER NOT NULL REFERENCES users,
    createdAt INTEGER NOT NULL,
    -- When it was last known to be attached to something.
    usedAt INTEGER
) STRICT, WITHOUT ROWID;

CREATE INDEX uploadsByLastUse ON uploads (coalesce(usedAt, createdAt));

CREATE TABLE photos (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    uploadId TEXT NOT NULL REFERENCES uploads,
    kind TEXT NOT NULL CHECK (kind IN ('food', 'interior', 'exterior')),
    "order" INTEGER NOT NULL,
    hidden INTEGER NOT NULL DEFAULT 0 CHECK (hidden IN (0, 1)),
    moderationReason TEXT
) STRICT;

CREATE INDEX photosByRestaurant ON photos (restaurantId, hidden, "order", uploadId);
CREATE INDEX photosByUpload ON photos (uploadId);

CREATE TABLE courses (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    name TEXT NOT NULL,
    priceYen INTEGER NOT NULL CHECK (priceYen >= 0),
    minParty INTEGER NOT NULL CHECK (minParty >= 1),
    maxParty INTEGER NOT NULL CHECK (maxParty >= minParty),
    description TEXT NOT NULL DEFAULT ''
) STRICT;

CREATE INDEX coursesByRestaurant ON courses (restaurantId);

CREATE TABLE coupons (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    title TEXT NOT NULL,
    conditions TEXT NOT NULL DEFAULT '',
    mustMentionAtBooking INTEGER NOT NULL DEFAULT 0 CHECK (mustMentionAtBooking IN (0, 1)),
    validFrom TEXT NOT NULL CHECK (validFrom IS date(validFrom)),
    validTo TEXT NOT NULL CHECK (validTo IS date(validTo) AND validTo >= validFrom),
    -- `active` is the manager's switch and `hidden` the admin's.
    active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
    hidden INTEGER NOT NULL DEFAULT 0 CHECK (hidden IN (0, 1)),
    moderationReason TEXT
) STRICT;

CREATE INDEX couponsByRestaurant ON coupons (restaurantId, validTo, validFrom, active, hidden);
