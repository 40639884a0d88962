CREATE TABLE reports (
    id INTEGER PRIMARY KEY,
    reporterId INTEGER NOT NULL REFERENCES users,
    restaurantId INTEGER NOT NULL REFERENCES restaurants,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    visitDate TEXT NOT NULL CHECK (visitDate IS date(visitDate)),
    status TEXT NOT NULL DEFAULT 'published' CHECK (status IN ('published', 'hidden')),
    -- Why an admin hid it; shown to its reporter.
    moderationReason TEXT,
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX reportsByRestaurant ON reports (restaurantId, status, id);
CREATE INDEX reportsByReporter ON reports (reporterId, id);

CREATE TABLE reportPhotos (
    reportId INTEGER NOT NULL REFERENCES reports,
    "order" INTEGER NOT NULL,
    uploadId TEXT NOT NULL REFERENCES uploads,
    PRIMARY KEY (reportId, "order")
) STRICT, WITHOUT ROWID;

CREATE INDEX reportPhotosByUpload ON reportPhotos (uploadId);
