import assert from "node:assert/strict";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { dataPaths } from "@soraseki/server/dataFolder.js";
import { addIndexFunctions } from "@soraseki/server/features/search/indexFunctions.js";
import Database from "better-sqlite3";
import { TOKYO_STATION } from "../../support/givens.js";
import { namesOf, startSearching } from "./searching.js";

const GRILL = "炭火焼肉まるやま新宿店";
const SUSHI = "鮨 さいとう";
const NOODLES = "ラーメン一番";
const OLD_FORMS = "𠮷田 髙﨑店";
const SIGNS = '100% "Joe\'s" a_b*';

const FOUND_BY = [
    [
        GRILL,
        ["焼肉", "やきにく", "yakiniku", "ＹＡＫＩＮＩＫＵ", "マルヤマ", "新宿　焼肉", "飲み放題"],
    ],
    [SUSHI, ["鮨", "鮨さいとう", "市ヶ谷", "市ケ谷駅", "Ichigaya Station", "saito", "２ー１４"]],
    [GRILL, ["新宿の焼肉", "新宿でﾔｷﾆｸ", "新宿周辺の焼肉", "新宿、焼肉"]],
    [SUSHI, ["saito near Ichigaya", "ichigaya, saito"]],
    [NOODLES, ["ﾗｰﾒﾝ", "らーめん", "いちばん"]],
    [OLD_FORMS, ["吉田", "高崎", "髙崎", "𠮷田髙﨑店"]],
    [SIGNS, ["%", "_", '"', "*", "joe’s", "bar"]],
    [
        undefined,
        ["焼肉 渋谷", "炭の店", "ま%ま", "ま_や", "まる*", "鮨 OR 焼肉", "店東京", "\\", "'; --"],
    ],
];

test("every word must occur in the names, genres, courses, station or address", async (t) => {
    const { given, names } = startSearching(t);
    given.course(given.restaurant({ name: GRILL, genres: ["yakiniku"] }), { name: "飲み放題付き" });
    given.restaurant({
        name: SUSHI,
        nameLatin: "Saitō",
        address: "千代田区五番町2−14",
        nearestStation: { name: "市ケ谷", nameLatin: "Ichigaya" },
    });
    given.restaurant({ name: NOODLES, nameKana: "ラーメンイチバン" });
    given.restaurant({ name: OLD_FORMS });
    given.restaurant({ name: SIGNS, genres: ["bar"] });

    for (const [name, keywords] of FOUND_BY) {
        for (const q of keywords) {
            await t.test(`${q} finds ${name ?? "nothing"}`, async () => {
                assert.deepEqual(await names({ q }), name ? [name] : []);
                assert.deepEqual(await names({ q, ...TOKYO_STATION }), name ? [name] : []);
            });
        }
    }
});

test("a name in Latin letters is found however it is spaced, from the start of a word", async (t) => {
    const { given, get, names } = startSearching(t);
    given.restaurant({ name: "鳥風別館", nameLatin: "Sumibi Torikaze Annex" });
    given.restaurant({ name: "鳥風", nameLatin: "Sumibi Torikaze" });
    given.restaurant({
        name: "Joe’s Tonkatsu Shibuya",
        nameLatin: "Main",
        nearestStation: { name: "新大久保", nameLatin: "Shin-Ōkubo" },
    });
    const suggested = async (q) => namesOf((await get("/suggestions", { q })).restaurants);

    for (const [found, keywords] of [
        [2, ["sumibitorikaze", "SumibiTori", "tori kaze", "sumibitori kaze", "sumibi-torikaze"]],
        [1, ["torikazeannex", "joes", "joe'stonkatsu", "tonkatsushibuya", "shinokubo"]],
        [0, ["sushi", "shibuyamain", "mainshin"]],
    ]) {
        for (const q of keywords) {
            assert.equal((await names({ q })).length, found, q);
            assert.equal((await names({ q, ...TOKYO_STATION })).length, found, q);
        }
    }
    assert.deepEqual(await suggested("sumibitorikaze"), ["鳥風", "鳥風別館"]);
    assert.deepEqual(await suggested("shinokubo"), []);
});

test("a name that was indexed by 1.0.0 is found without its spaces too", async (t) => {
    const copyOf = mkdtempSync(join(tmpdir(), "soraseki-test-"));
    t.after(() => rmSync(copyOf, { recursive: true }));
    cpSync(join(import.meta.dirname, "../../fixtures/data-1.0.0"), copyOf, { recursive: true });
    const unmigrated = new Database(dataPaths(copyOf).databaseFile);
    addIndexFunctions(unmigrated);
    unmigrated.exec("UPDATE restaurants SET nameLatin = 'Sumibi Maruyama'").close();

    const { names } = startSearching(t, { copyOf });
    assert.deepEqual(await names({ q: "sumibimaruyama" }), ["炭火焼肉まるやま"]);
});

test("the search bar suggests places, genres, and restaurants by name", async (t) => {
    const { get, given } = startSearching(t);
    for (const name of [GRILL, "まるやま食堂", "まるやま"]) given.restaurant({ name });
    given.restaurant({ name: "Elsewhere", address: "新宿区まるやま町" });
    const suggest = (q) => get("/suggestions", { q });

    const { places, restaurants } = await suggest("新宿");
    assert.deepEqual([places[0].name, namesOf(restaurants)], ["新宿", [GRILL]]);
    assert.deepEqual(namesOf((await suggest("ﾏﾙﾔﾏ")).restaurants), [
        "まるやま",
        "まるやま食堂",
        GRILL,
    ]);
    assert.deepEqual(
        (await suggest("yaki")).genres.map(({ slug }) => slug),
        ["yakiniku", "yakitori", "sukiyaki"],
    );
    assert.deepEqual((await suggest(" ")).restaurants, []);
});
