import assert from "node:assert/strict";
import { test } from "node:test";
import { BOOK_NOW, startSearching } from "./searching.js";

const BAD = [
    ["lat", "/restaurants?lat=91&lng=139"],
    ["lng", "/restaurants?lat=35&lng=east"],
    ["lng", "/restaurants?lat=35"],
    ["radius", "/restaurants?lat=35&lng=139&radius=500"],
    ["radius", "/restaurants?lat=35&lng=139&radius=-1"],
    ["date", "/restaurants?date=2027-02-30"],
    ["time", "/restaurants?time=19:60"],
    ["party", "/restaurants?party=0"],
    ["party", "/restaurants?party=51"],
    ["genres", "/restaurants?genres=ramen,martian"],
    ["budget", "/restaurants?budget=cheap"],
    ["instant", "/restaurants?instant=maybe"],
    ["tz", "/restaurants?tz=Mars/Olympus"],
    ["sort", "/restaurants?sort=best"],
    ["limit", "/restaurants?limit=51"],
    ["cursor", "/restaurants?cursor=broken"],
    ["cursor", "/restaurants?cursor=1_0_-5_-1&sort=budget"],
    ["cursor", "/restaurants?cursor=0_0_-5_-1&lat=35&lng=139"],
    ["ids", "/restaurants?ids=1,two"],
    ["q", `/restaurants?q=${"a".repeat(101)}`],
    ["west", "/restaurants?north=36&south=35&east=140"],
    ["north", "/map?south=35&east=140&west=139"],
    ["south", "/map?north=35&south=36&east=140&west=139"],
    ["tz", "/home?tz=Tokyo"],
    ["q", `/suggestions?q=${"a".repeat(101)}`],
    ["date", "/restaurants/alternatives?date=soon"],
];

test("a bad parameter gets a 400 that names it", async (t) => {
    const { call } = startSearching(t);
    for (const [name, url] of BAD) {
        const { status, body } = await call(`GET ${url}`);
        assert.deepEqual([status, Object.keys(body.fields ?? {})], [400, [name]], url);
        assert.ok(body.message.startsWith(`${name}: `), body.message);
    }
});

test("parameters as people type them give the same answer as clean ones", async (t) => {
    const { given, search } = startSearching(t);
    given.slot(given.restaurant(), "2027-01-09 01:00");
    const clean = await search(BOOK_NOW);
    assert.equal(clean.total, 1);

    const variants = [
        { q: " ", genres: "", budget: "", time: "", tz: "", sort: "", limit: "", cursor: "" },
        { party: "２名", radius: " １ ", instant: "1", openNow: "False", tz: "asia/tokyo" },
        { date: "2027/1/8", time: "25:00", genres: "Ramen、 IZAKAYA,", budget: "upto3000" },
    ];
    for (const typed of variants) assert.deepEqual(await search({ ...BOOK_NOW, ...typed }), clean);
    assert.equal((await search("genres=ramen&genres=izakaya")).total, 1);
});

test("the longest and oddest keywords are searched like any others", async (t) => {
    const { get, given, names } = startSearching(t);
    given.restaurant();
    const fiftyWords = Array.from({ length: 50 }, (_, n) => String.fromCharCode(0x4e00 + n));
    for (const q of [fiftyWords.join(" "), "𠮷".repeat(100), "\ufdfa".repeat(100), "x\0y 🍣"]) {
        assert.deepEqual(await names({ q }), []);
        assert.deepEqual((await get("/suggestions", { q })).restaurants, []);
    }
});
