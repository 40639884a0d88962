-- Columns carry the API's field names. Instants are epoch milliseconds, dates are YYYY-MM-DD in
-- Japan, and flags are 0 or 1.

CREATE TABLE users (
    id INTEGER PRIMARY KEY,
    -- The email address in lower case; erased when the account is deleted.
    authSubject TEXT UNIQUE,
    passwordHash TEXT,
    displayName TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('diner', 'manager', 'reporter', 'admin')),
    roleStatus TEXT NOT NULL CHECK (roleStatus IN ('pending', 'approved')),
    -- Why the last application for a role was turned down.
    rejectionReason TEXT,
    phone TEXT,
    language TEXT NOT NULL DEFAULT 'en',
    pointsBalance INTEGER NOT NULL DEFAULT 0 CHECK (pointsBalance >= 0),
    createdAt INTEGER NOT NULL,
    suspendedAt INTEGER,
    deletedAt INTEGER,
    CHECK ((authSubject IS NULL) = (deletedAt IS NOT NULL))
) STRICT;

CREATE TABLE sessions (
    tokenHash BLOB PRIMARY KEY,
    userId INTEGER NOT NULL REFERENCES users,
    expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sessionsByUser ON sessions (userId);
CREATE INDEX sessionsByExpiry ON sessions (expiresAt);

CREATE TABLE resetCodes (
    userId INTEGER PRIMARY KEY REFERENCES users,
    codeHash BLOB NOT NULL,
    triesLeft INTEGER NOT NULL CHECK (triesLeft >= 0),
    issuedAt INTEGER NOT NULL
) STRICT;

-- Recent wrong passwords, by hashes of the email address and of the caller's network address.
CREATE TABLE passwordGuesses (
    id INTEGER PRIMARY KEY,
    account BLOB NOT NULL,
    address BLOB NOT NULL,
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX passwordGuessesByAccount ON passwordGuesses (account);
CREATE INDEX passwordGuessesByAddress ON passwordGuesses (address);

CREATE TABLE idempotencyKeys (
    userId INTEGER NOT NULL REFERENCES users,
    route TEXT NOT NULL,
    key TEXT NOT NULL,
    bodyHash BLOB NOT NULL,
    answer TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (userId, route, key)
) STRICT;

CREATE INDEX idempotencyKeysByAge ON idempotencyKeys (createdAt);

-- Facts about the database itself, such as that it holds demo data.
CREATE TABLE databaseMarks (name TEXT PRIMARY KEY) STRICT;
