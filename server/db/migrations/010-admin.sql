-- A note for other admins; the account's owner never sees it.
ALTER TABLE users ADD COLUMN suspensionReason TEXT;

-- Hidden only because its manager is suspended, so it returns when they do.
ALTER TABLE restaurants
ADD COLUMN hiddenWithManager INTEGER NOT NULL DEFAULT 0 CHECK (hiddenWithManager IN (0, 1));

CREATE INDEX applicantsInQueue ON users (role, createdAt)
    WHERE roleStatus = 'pending' AND suspendedAt IS NULL;
CREATE INDEX restaurantsInQueue ON restaurants (coalesce(submittedAt, createdAt))
    WHERE status = 'pending' AND NOT clearedWithManager;

CREATE INDEX suspendedUsers ON users (id) WHERE suspendedAt IS NOT NULL;
CREATE INDEX trendingRestaurants ON restaurants (trending) WHERE trending = 1;
CREATE INDEX hiddenReports ON reports (status) WHERE status = 'hidden';
CREATE INDEX hiddenPhotos ON photos (hidden) WHERE hidden = 1;
CREATE INDEX hiddenCoupons ON coupons (hidden) WHERE hidden = 1;

-- Unlike the diners' index, this holds records of any status. A rowid is the record's id, with its
-- shelf from bit 40 up: 0 accounts, 1 restaurants, 2 reports, 3 coupons.
CREATE VIRTUAL TABLE adminSearch USING fts5 (
    tokens, text UNINDEXED, detail = none, columnsize = 0, tokenize = ascii, prefix = '1 2'
);

CREATE VIEW adminShelve (shelf, id, fields) AS SELECT NULL, NULL, NULL;

CREATE TRIGGER adminShelves INSTEAD OF INSERT ON adminShelve BEGIN
    DELETE FROM adminSearch WHERE rowid = (new.shelf << 40) + new.id;
    INSERT INTO adminSearch (rowid, tokens, text)
    SELECT (new.shelf << 40) + new.id, searchTokensOf(text, 0), text
    FROM (SELECT searchText(new.fields) AS text) WHERE text <> '';
END;

CREATE TRIGGER adminSeesNewUser AFTER INSERT ON users BEGIN
    INSERT INTO adminShelve
    VALUES (0, new.id, json_array(new.displayName, new.authSubject, new.phone));
END;
-- An account's former name and address leave the index at once, not at some later merge. That
-- takes time in step with the size of the index, so nothing else pays for it.
CREATE TRIGGER adminSeesChangedUser AFTER UPDATE OF displayName, authSubject, phone ON users
WHEN (new.displayName, new.authSubject, new.phone)
    IS NOT (old.displayName, old.authSubject, old.phone)
BEGIN
    INSERT INTO adminSearch (adminSearch, rank) VALUES ('secure-delete', 1);
    INSERT INTO adminShelve
    VALUES (0, new.id, json_array(new.displayName, new.authSubject, new.phone));
    INSERT INTO adminSearch (adminSearch, rank) VALUES ('secure-delete', 0);
END;

CREATE TRIGGER adminSeesNewRestaurant AFTER INSERT ON restaurants BEGIN
    INSERT INTO adminShelve
    VALUES (1, new.id, json_array(new.name, new.nameKana, new.nameLatin, new.address, new.phone));
END;
CREATE TRIGGER adminSeesChangedRestaurant
AFTER UPDATE OF name, nameKana, nameLatin, address, phone ON restaurants BEGIN
    INSERT INTO adminShelve
    VALUES (1, new.id, json_array(new.name, new.nameKana, new.nameLatin, new.address, new.phone));
END;
CREATE TRIGGER adminSeesRemovedRestaurant AFTER DELETE ON restaurants
BEGIN INSERT INTO adminShelve VALUES (1, old.id, '[]'); END;

CREATE TRIGGER adminSeesNewReport AFTER INSERT ON reports
BEGIN INSERT INTO adminShelve VALUES (2, new.id, json_array(new.title, new.body)); END;

CREATE TRIGGER adminSeesNewCoupon AFTER INSERT ON coupons
BEGIN INSERT INTO adminShelve VALUES (3, new.id, json_array(new.title, new.conditions)); END;
CREATE TRIGGER adminSeesChangedCoupon AFTER UPDATE OF title, conditions ON coupons
BEGIN INSERT INTO adminShelve VALUES (3, new.id, json_array(new.title, new.conditions)); END;
CREATE TRIGGER adminSeesRemovedCoupon AFTER DELETE ON coupons
BEGIN INSERT INTO adminShelve VALUES (3, old.id, '[]'); END;
