-- Both indexes fold old forms of kanji into the usual ones (domain/fold.js).
CREATE TEMP TABLE oldKanji AS SELECT '*[髙﨑嵜𠮷龍澤條嶋濱濵國櫻惠麴諫鶯螢祗壽麵燒邊邉齋齊廣藏樂醬德榮瀧萬]*' AS pattern;

INSERT INTO searchRefresh SELECT id FROM oldKanji, searchEntries WHERE text GLOB pattern;

CREATE TEMP TABLE stale AS
SELECT hit.rowid >> 40 AS shelf, hit.rowid & ((1 << 40) - 1) AS id
FROM oldKanji, adminSearch hit WHERE text GLOB pattern;

-- Otherwise a name's former tokens would outlive the deletion of its account.
INSERT INTO adminSearch (adminSearch, rank) VALUES ('secure-delete', 1);
INSERT INTO adminShelve SELECT shelf, id, json_array(displayName, authSubject, phone)
FROM stale JOIN users USING (id) WHERE shelf = 0;
INSERT INTO adminSearch (adminSearch, rank) VALUES ('secure-delete', 0);

INSERT INTO adminShelve
SELECT shelf, id, json_array(name, nameKana, nameLatin, address, phone)
FROM stale JOIN restaurants USING (id) WHERE shelf = 1
UNION ALL
SELECT shelf, id, json_array(title, body) FROM stale JOIN reports USING (id) WHERE shelf = 2
UNION ALL
SELECT shelf, id, json_array(title, conditions) FROM stale JOIN coupons USING (id) WHERE shelf = 3;

DROP TABLE stale;
DROP TABLE oldKanji;
