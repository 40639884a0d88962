import assert from "node:assert/strict";
import { test } from "node:test";
import { searchPlaces } from "@soraseki/server/features/places/actions.js";
import { catalogue } from "@soraseki/server/features/places/catalogue.js";

const { places } = catalogue();

test("every place has its own id, a Latin name, a prefecture and a position in Japan", () => {
    assert.equal(new Set(places.map(({ id }) => id)).size, places.length);
    assert.equal(new Set(places.map(({ prefectureLatin }) => prefectureLatin)).size, 47);
    const isSound = ({ nameLatin, lat, lng }) =>
        /^[A-Z][\w .,'·-]*$/.test(nameLatin) && lat > 24 && lat < 46 && lng > 122 && lng < 146;
    assert.deepEqual(
        places.filter((place) => !isSound(place)),
        [],
    );
});

test("a station that several lines share is one entry, named as its signs are", () => {
    const latinNames = (wanted) =>
        places.filter(({ name }) => name === wanted).map(({ nameLatin }) => nameLatin);
    assert.deepEqual(
        ["新宿", "新宿三丁目", "西荻窪", "柏", "放出", "烏丸御池"].flatMap(latinNames),
        ["Shinjuku", "Shinjuku-sanchome", "Nishi-Ogikubo", "Kashiwa", "Hanaten", "Karasuma Oike"],
    );
});

test("a place is found by both of the names that it shows", () => {
    for (const place of places.filter((_, index) => index % 50 === 0)) {
        for (const name of [place.name, place.nameLatin]) {
            assert.ok(searchPlaces(name, 30).includes(place), name);
        }
    }
});
