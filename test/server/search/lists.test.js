import assert from "node:assert/strict";
import { test } from "node:test";
import { insert } from "@soraseki/dev/demo/records.js";
import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { TOKYO_STATION } from "../../support/givens.js";
import { isoAt } from "../../support/time.js";
import { BOOK_NOW, boundsAround, metersNorth, namesOf, startSearching } from "./searching.js";

test("a card has all that the list shows, and no hidden photo or coupon", async (t) => {
    const { db, given, search } = startSearching(t);
    const nearestStation = { name: "東京", nameLatin: "Tokyo" };
    const restaurant = given.restaurant({ ...metersNorth(250), nearestStation });
    const slot = given.slot(restaurant, "2027-01-08 19:00");
    given.coupon(restaurant);
    insert(db, "uploads", { id: "dish", userId: restaurant.managerId, createdAt: 0 });
    insert(db, "photos", { restaurantId: restaurant.id, uploadId: "dish", kind: "food", order: 0 });

    const card = {
        id: restaurant.id,
        name: "Test Kitchen",
        nameLatin: null,
        genres: ["izakaya"],
        budgetBand: "upTo3000",
        ...metersNorth(250),
        onlineBooking: true,
        instantBooking: true,
        cover: { url: "/photos/dish.jpg", cardUrl: "/photos/dish-card.jpg" },
        nearestStation,
        distanceMeters: 250,
        hasCoupon: true,
        openNow: true,
        nextSlots: [{ id: slot.id, start: isoAt("2027-01-08 19:00") }],
    };
    assert.deepEqual((await search(BOOK_NOW)).items, [card]);

    db.exec("UPDATE photos SET hidden = 1; UPDATE coupons SET hidden = 1");
    assert.deepEqual((await search(BOOK_NOW)).items, [{ ...card, cover: null, hasCoupon: false }]);
});

test("any of the chosen genres matches, however many are chosen", async (t) => {
    const { get, given, names } = startSearching(t);
    given.restaurant({ name: "A", genres: ["italian"] });
    given.restaurant({ name: "B", genres: ["ramen"] });
    const everyGenre = (await get("/genres")).items.map(({ slug }) => slug);

    assert.deepEqual(await names({ genres: "italian,ramen" }), ["B", "A"]);
    assert.deepEqual(await names({ genres: "ramen" }), ["B"]);
    assert.deepEqual(await names({ genres: everyGenre }), ["B", "A"]);
});

test("a budget is a ceiling, except the top band", async (t) => {
    const { given, names } = startSearching(t);
    for (const budgetBand of BUDGET_BANDS) given.restaurant({ name: budgetBand, budgetBand });
    assert.deepEqual(await names({ budget: "upTo3000", sort: "budget" }), ["upTo1000", "upTo3000"]);
    assert.deepEqual(await names({ budget: "over10000" }), ["over10000"]);
});

test("a point alone means 5 km, and no point means everywhere", async (t) => {
    const { given, names } = startSearching(t);
    const { id } = given.restaurant({ name: "Out", ...metersNorth(5001) });
    given.restaurant({ name: "In", ...metersNorth(4999) });

    assert.deepEqual(await names(TOKYO_STATION), ["In"]);
    assert.deepEqual(await names({ ...TOKYO_STATION, radius: 5.002 }), ["In", "Out"]);
    assert.deepEqual(await names({ ...TOKYO_STATION, ids: id }), ["Out"]);
    assert.deepEqual(await names({ radius: 1 }), ["In", "Out"]);
});

test("New follows first publication from any place, and Trending starts nearby", async (t) => {
    const { db, get, given, names } = startSearching(t);
    given.restaurant({ name: "Old", publishedAt: 1, status: "hidden", trending: true });
    given.restaurant({ name: "Newest", publishedAt: 3, trending: true, ...metersNorth(400_000) });
    given.restaurant({ name: "Newer", publishedAt: 2 });
    db.exec("UPDATE restaurants SET status = 'live'");

    const { newest, trending } = await get("/home", TOKYO_STATION);
    assert.deepEqual(namesOf(newest), ["Newest", "Newer", "Old"]);
    assert.deepEqual(namesOf((await get("/home")).newest), namesOf(newest));
    assert.deepEqual(namesOf(trending), ["Old", "Newest"]);
    assert.deepEqual(await names({ ...TOKYO_STATION, trending: true }), namesOf(trending));
});

test("restaurants that are not live are in no list, suggestion, map or count", async (t) => {
    const { db, get, given, search } = startSearching(t);
    const ids = ["draft", "pending", "hidden"].map((status) => {
        const restaurant = given.restaurant({ trending: true });
        given.slot(restaurant, "2027-01-08 19:00");
        db.prepare("UPDATE restaurants SET status = ? WHERE id = ?").run(status, restaurant.id);
        return restaurant.id;
    });

    for (const query of [{}, BOOK_NOW, { ids }, { q: "kitchen" }, { trending: true }]) {
        const { items, total } = await search(query);
        assert.deepEqual([items, total], [[], 0]);
    }
    for (const degrees of [0.001, 0.1, 10]) {
        const markers = await get("/map", boundsAround(TOKYO_STATION, degrees));
        assert.deepEqual(markers, { pins: [], clusters: [] });
    }
    assert.deepEqual(await get("/home"), { trending: [], newest: [] });
    assert.deepEqual((await get("/suggestions", { q: "kitchen" })).restaurants, []);
    assert.deepEqual((await get("/restaurants/alternatives", BOOK_NOW)).items, []);
});

test("an empty search is offered only changes that help, each with its true count", async (t) => {
    const { get, given, search } = startSearching(t);
    const genres = ["sushi"];
    given.slot(given.restaurant({ genres, ...metersNorth(2500) }), "2027-01-08 19:00");
    given.slot(given.restaurant({ genres }), "2027-01-09 19:00");
    given.slot(given.restaurant(), "2027-01-08 19:00");

    const offered = async (query) => {
        const { items } = await get("/restaurants/alternatives", query);
        for (const { change, total } of items) {
            const changed = Object.entries({ ...query, ...change }).filter(
                ([, set]) => set !== null,
            );
            assert.equal((await search(changed)).total, total);
        }
        return items.map(({ kind, change }) => [kind, change]);
    };

    assert.deepEqual(await offered({ ...BOOK_NOW, genres, time: "19:00" }), [
        ["widerRadius", { radius: 3 }],
        ["nextDay", { date: "2027-01-09" }],
        ["clearFilter", { genres: null }],
        ["clearFilter", { date: null, time: null }],
    ]);
    assert.deepEqual(await offered(metersNorth(90_000)), [
        ["anywhere", { lat: null, lng: null, radius: null }],
    ]);
    assert.deepEqual(await offered({ ...metersNorth(90_000), trending: true }), [
        ["clearAll", { trending: null, lat: null, lng: null }],
    ]);
    assert.deepEqual(await offered({ ...TOKYO_STATION, q: "nothing", genres: "thai" }), [
        ["clearAll", { q: null, genres: null }],
    ]);
});
