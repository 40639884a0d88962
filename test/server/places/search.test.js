import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startApi } from "../../support/api.js";

const { call, ok } = startApi({ after });

const search = async (q, more) => (await ok("GET /places", { query: { q, ...more } })).items;

const assertFirst = async (name, ...queries) => {
    for (const query of queries) assert.equal((await search(query))[0]?.name, name, query);
};

test("kanji, kana and romaji all give 新宿 first", () =>
    assertFirst(
        "新宿",
        "新宿",
        "しんじゅく",
        "シンジュク",
        "ｼﾝｼﾞｭｸ",
        "Shinjuku",
        "　ＳＨＩＮＪＵＫＵ ",
    ));

test("駅, eki and station may be added in any form", () =>
    assertFirst(
        "新宿",
        "新宿駅",
        "JR新宿駅東口",
        "しんじゅくえき",
        "Shinjuku Station",
        "Shinjuku Sta.",
        "shinjuku-eki",
        "Shinjuku stat",
    ));

test("a name that ends in eki is still a name", async () => {
    await assertFirst("一ノ関", "Ichinoseki", "いちのせき", "Ichinoseki eki");
    await assertFirst("名駅", "名駅", "Meieki");
});

test("long vowels may be spelled any way", async () => {
    await assertFirst("東京", "Tokyo", "Tōkyō", "Toukyou", "Tookyoo", "Tohkyoh", "とーきょー");
    await assertFirst("大井町", "Oimachi", "Ōimachi", "Ooimachi", "Ohimachi");
});

test("m or n, hyphens, spaces and kunrei spellings make no difference", async () => {
    await assertFirst("新橋", "Shimbashi", "Shinbashi", "Sinbasi", "shinnbashi", "Shim");
    await assertFirst(
        "西荻窪",
        "Nishi-Ogikubo",
        "nishi ogikubo",
        "nisiogikubo",
        "ｎｉｓｈｉーｏｇｉｋｕｂｏ",
    );
    await assertFirst("築地", "Tsukiji", "Tukizi");
    await assertFirst("八丁堀", "Hatchobori", "Hattyoubori", "hacchoubori", "はっちょうぼり");
});

test("joining kana may be written any way, or left out", async () => {
    await assertFirst("市ケ谷", "市ヶ谷", "市ケ谷", "市が谷", "市谷");
    await assertFirst("自由が丘", "自由ヶ丘");
    await assertFirst("御茶ノ水", "御茶の水", "お茶の水");
    await assertFirst("四ツ谷", "四ッ谷", "四谷");
});

test("numbers may be digits or words", () =>
    assertFirst("新宿三丁目", "新宿3丁目", "新宿３丁目", "Shinjuku 3-chome", "Shinjuku-sanchome"));

test("whole names come first, then beginnings, then parts", async () => {
    const names = (await search("新宿")).map(({ name }) => name);
    assert.deepEqual(names.slice(0, 3), ["新宿", "新宿区", "新宿三丁目"]);
    assert.ok(names.indexOf("東新宿") > names.findLastIndex((name) => name.startsWith("新宿")));
});

test("same-named stations show their prefecture, the busiest first", async () => {
    const stations = await search("日本橋駅");
    assert.deepEqual(
        stations.map((place) => [place.nameLatin, place.prefecture, place.prefectureLatin]),
        [
            ["Nihombashi", "東京都", "Tokyo"],
            ["Nippombashi", "大阪府", "Osaka"],
        ],
    );
});

test("same-named stations of one prefecture also show their line", async () => {
    assert.deepEqual(
        (await search("尼崎駅")).map(({ line }) => line),
        ["JR神戸線", "阪神本線"],
    );
});

test("a prefecture narrows a name, and alone gives its busiest places", async () => {
    for (const query of ["広島県 府中", "府中 広島", "府中（広島）", "Fuchu, Hiroshima"]) {
        const [{ name, prefecture }] = await search(query);
        assert.deepEqual([name, prefecture], ["府中", "広島県"]);
    }
    await assertFirst("横浜", "神奈川県", "Kanagawa Prefecture");
});

test("wards, cities and dining districts are found like stations", async () => {
    await assertFirst("渋谷区", "渋谷区", "東京都渋谷区", "しぶやく", "Shibuya-ku", "Shibuya City");
    await assertFirst("大阪市北区", "大阪市北区", "Kita-ku, Osaka", "Osaka Kita Ward");
    await assertFirst("福岡市", "福岡", "ふくおかし", "Fukuoka");
    await assertFirst("歌舞伎町", "歌舞伎町", "かぶきちょう", "Kabukicho");
    await assertFirst("道頓堀", "どうとんぼり", "Dotombori");
    const [gion] = await search("Gion");
    assert.deepEqual([gion.kind, gion.prefecture], ["district", "京都府"]);
});

test("new stations are there, and an old name finds the new one", async () => {
    await assertFirst("高輪ゲートウェイ", "Takanawa Gateway", "たかなわげーとうぇい");
    await assertFirst("虎ノ門ヒルズ", "虎の門ヒルズ", "Toranomon Hills");
    await assertFirst("京急東神奈川", "仲木戸", "Nakakido");
    await assertFirst("京都河原町", "京都河原町", "Kyoto Kawaramachi");
    await assertFirst("新綱島", "新綱島", "Shin-Tsunashima");
});

test("a closed station is gone, and a moved one is where it now stands", async () => {
    assert.deepEqual(await search("抜海"), []);
    const [{ lat, lng }] = await search("三河知立");
    assert.deepEqual([lat, lng], [35.0057, 137.0555]);
});

test("a landmark in brackets after a name makes no difference", async () => {
    await assertFirst("獨協大学前", "獨協大学前〈草加松原〉", "Dokkyodaigakumae <Soka-Matsubara>");
    await assertFirst("成田空港", "成田空港（成田第１ターミナル）");
});

test("nothing typed gives the best-known areas, Tokyo Station first", async () => {
    const list = await ok("GET /places");
    const { lat, lng, ...tokyo } = list.items[0];
    assert.deepEqual(tokyo, {
        id: "station-1130101",
        kind: "station",
        name: "東京",
        nameLatin: "Tokyo",
        prefecture: "東京都",
        prefectureLatin: "Tokyo",
    });
    assert.deepEqual([lat.toFixed(2), lng.toFixed(2), list.nextCursor], ["35.68", "139.77", null]);
    assert.ok(list.items.some(({ name }) => name === "中洲"));
    assert.deepEqual(await search("　"), list.items);
});

test("punctuation is no wildcard, and an overlong query is refused", async () => {
    for (const query of ["%", "_", ".*", '"', "🍣", "zzzz"]) {
        assert.deepEqual(await search(query), [], query);
    }
    assert.equal((await search("a", { limit: 3 })).length, 3);
    assert.equal((await call("GET /places", { query: { q: "あ".repeat(101) } })).status, 400);
});
