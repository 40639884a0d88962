import assert from "node:assert/strict";
import { test } from "node:test";
import { foldText } from "@soraseki/domain/fold.js";
import * as fc from "fast-check";

test("width, case, diacritics, the kind of kana and ヶ or ケ make no difference", () => {
    for (const [folded, ...spellings] of [
        ["らーめん", "ﾗｰﾒﾝ", "ラーメン"],
        ["しんじゅく", "ｼﾝｼﾞｭｸ", "シンジュク", "シンジュク".normalize("NFD")],
        ["tokyo 1", "Tōkyō 1", "ＴＯＫＹＯ　１", "TÔKYÔ ①"],
        ["市け谷", "市ヶ谷", "市ケ谷", "市ｹ谷"],
        ["ゔぃら", "ヴィラ", "ｳﾞｨﾗ"],
    ]) {
        for (const spelling of spellings) assert.equal(foldText(spelling), folded);
    }
});

test("dakuten, the long-vowel mark, kanji and punctuation are kept", () => {
    assert.deepEqual(["バー", "パー", "ハ", '𩸽の家 100%_"*', "한식"].map(foldText), [
        "ばー",
        "ぱー",
        "は",
        '𩸽の家 100%_"*',
        "한식",
    ]);
});

test("folding twice changes nothing more", () => {
    fc.assert(
        fc.property(fc.string({ unit: "grapheme" }), (text) => {
            assert.equal(foldText(foldText(text)), foldText(text));
        }),
        { seed: 1, numRuns: 500 },
    );
});
