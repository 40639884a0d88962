CREATE TABLE bookmarks (
    id INTEGER PRIMARY KEY,
    userId INTEGER NOT NULL REFERENCES users,
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    createdAt INTEGER NOT NULL,
    UNIQUE (userId, restaurantId)
) STRICT;

CREATE INDEX bookmarksByUser ON bookmarks (userId, id);
-- Deleting a draft checks the foreign key.
CREATE INDEX bookmarksByRestaurant ON bookmarks (restaurantId);
