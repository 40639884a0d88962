import assert from "node:assert/strict";
import { test } from "node:test";
import { inTransaction } from "@soraseki/server/db/statements.js";
import { TOKYO_STATION } from "../../support/givens.js";
import { boundsAround, metersNorth, namesOf, startSearching } from "./searching.js";

const WORLD = { north: 90, south: -90, east: 180, west: -180 };

test("five restaurants in one building are all reachable, in the list and on the map", async (t) => {
    const { everyPage, get, given, names } = startSearching(t);
    const floors = ["1F", "2F", "3F", "4F", "5F"];
    for (const name of floors) given.restaurant({ name });
    given.restaurant({ name: "Next block", ...metersNorth(80) });

    for (const sort of ["distance", "newest", "budget"]) {
        const cards = await everyPage({ ...TOKYO_STATION, radius: 0.05, sort, limit: 2 });
        assert.deepEqual(namesOf(cards).sort(), floors);
    }

    const { pins, clusters } = await get("/map", boundsAround(TOKYO_STATION, 0.001));
    assert.deepEqual([clusters.length, clusters[0].count, clusters[0].sameSpot], [1, 5, true]);
    assert.deepEqual((await names(clusters[0].bounds)).sort(), floors);
    assert.deepEqual(await names({ ids: pins.map(({ id }) => id) }), ["Next block"]);

    const [fromAfar] = (await get("/map", WORLD)).clusters;
    assert.deepEqual([fromAfar.count, fromAfar.sameSpot], [6, false]);
});

test("neighbours on two sides of a grid line share a marker", async (t) => {
    const { get, given } = startSearching(t);
    const onLine = { lat: 34.65, lng: 135 };
    for (const shift of [-1e-6, 1e-6]) given.restaurant({ ...onLine, lng: onLine.lng + shift });
    const { pins, clusters } = await get("/map", boundsAround(onLine, 0.0005));
    assert.deepEqual([pins, clusters.map(({ count }) => count)], [[], [2]]);
});

test("a crowded map has at most 100 markers, which count every restaurant", async (t) => {
    const { db, get, given } = startSearching(t);
    inTransaction(db, () => {
        for (let n = 0; n < 225; n += 1) {
            given.restaurant({ lat: 35 + (n % 15) / 100, lng: 139 + Math.floor(n / 15) / 100 });
        }
    });
    for (const degrees of [0.08, 0.5, 20]) {
        const { pins, clusters } = await get(
            "/map",
            boundsAround({ lat: 35.07, lng: 139.07 }, degrees),
        );
        assert.ok(pins.length + clusters.length <= 100);
        assert.equal(
            clusters.reduce((sum, { count }) => sum + count, pins.length),
            225,
        );
    }
});

test("views and circles work across the date line and at the poles", async (t) => {
    const { get, given, names } = startSearching(t);
    given.restaurant({ name: "Tokyo" });
    given.restaurant({ name: "Date line", lat: 0, lng: -179.999 });
    given.restaurant({ name: "Pole", lat: 89.999, lng: 10 });
    const pacific = { north: 60, south: -10, west: 120, east: -150 };

    assert.deepEqual(namesOf((await get("/map", pacific)).pins), ["Tokyo", "Date line"]);
    assert.deepEqual(await names(pacific), ["Date line", "Tokyo"]);
    assert.deepEqual(await names({ lat: 0, lng: 179.999 }), ["Date line"]);
    assert.deepEqual(await names({ lat: 89.999, lng: -170 }), ["Pole"]);
});
