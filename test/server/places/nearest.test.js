import assert from "node:assert/strict";
import { test } from "node:test";
import { haversineMeters } from "@soraseki/domain/geo.js";
import { nearestStation, nearestStations } from "@soraseki/server/features/places/actions.js";
import { catalogue } from "@soraseki/server/features/places/catalogue.js";
import * as fc from "fast-check";
import { startApi } from "../../support/api.js";

const KABUKICHO = { lat: 35.695, lng: 139.7015 };

test("the nearest stations come with their walk, and districts are not among them", async (t) => {
    const { items } = await startApi(t).ok("GET /places/nearest", { query: KABUKICHO });
    assert.deepEqual(
        items.map(({ kind }) => kind),
        Array(5).fill("station"),
    );

    const [{ name, nameLatin, lat, lng, walkMeters, walkMinutes }] = items;
    assert.deepEqual([name, nameLatin, walkMinutes], ["西武新宿", "Seibu-Shinjuku", 3]);
    assert.deepEqual(nearestStation(KABUKICHO), {
        name,
        nameLatin,
        lat,
        lng,
        walkMeters,
        walkMinutes,
    });
});

test("a position that is missing or off the globe is refused by name", async (t) => {
    const { call } = startApi(t);
    for (const [query, named] of [
        ["lat=91&lng=139", /lat/],
        ["lat=35", /lng/],
    ]) {
        const { status, body } = await call(`GET /places/nearest?${query}`);
        assert.equal(status, 400);
        assert.match(body.message, named);
    }
});

test("the nearest stations are those that measuring to every station gives", () => {
    const stations = catalogue().places.filter(({ kind }) => kind === "station");
    const degrees = (min, max) =>
        fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
    const position = fc.oneof(
        fc.record({ lat: degrees(34, 36), lng: degrees(135, 140) }),
        fc.record({ lat: degrees(-90, 90), lng: degrees(-180, 180) }),
    );
    fc.assert(
        fc.property(position, fc.integer({ min: 1, max: 8 }), (point, count) => {
            const everyWalk = stations.map((station) =>
                Math.round(haversineMeters(point, station)),
            );
            assert.deepEqual(
                nearestStations(point, count).map(({ walkMeters }) => walkMeters),
                everyWalk.sort((a, b) => a - b).slice(0, count),
            );
        }),
        { seed: 1, numRuns: 80 },
    );
});
