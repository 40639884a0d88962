// Names and queries are both reduced to these keys, so that every way to write a name meets.
import { foldText } from "@soraseki/domain/fold.js";
import { toRomaji } from "wanakana";

const replacing = (replacements) => {
    const pattern = new RegExp(Object.keys(replacements).join("|"), "g");
    return (text) => text.replace(pattern, (found) => replacements[found]);
};

const withCommonCharacters = replacing({ が: "け", ゕ: "け", 之: "の", 乃: "の", っ: "つ" });

// "shu" and "chu" are listed so that their "hu" is left alone.
const asHepburn = replacing({
    shu: "shu",
    chu: "chu",
    si: "shi",
    sy: "sh",
    ti: "chi",
    ty: "ch",
    cy: "ch",
    tu: "tsu",
    hu: "fu",
    zi: "ji",
    di: "ji",
    zy: "j",
    jy: "j",
    dzu: "zu",
    du: "zu",
});

const KANJI_NUMERALS = ["", ..."一二三四五六七八九十"];
const SPOKEN_NUMERALS = ["", ..."ichi ni san yon go roku nana hachi kyu ju".split(" ")];

const withNumerals = (text, numerals) =>
    text.replace(/[1-9]\d?/g, (number) => {
        const tens = Math.floor(number / 10);
        return (
            (tens > 1 ? numerals[tens] : "") + (tens ? numerals[10] : "") + numerals[number % 10]
        );
    });

export const lettersOf = (text) => foldText(text).replace(/[^\p{L}\p{N}]|(?<=[a-z])ー/gu, "");

// 市ヶ谷 and 市が谷 have one spelling; so have 新宿3丁目 and 新宿三丁目.
export const spellingOf = (text) =>
    withNumerals(withCommonCharacters(lettersOf(text)), KANJI_NUMERALS);

// A spelling less its joining kana, which addresses often leave out: 四谷 for 四ツ谷.
export const outlineOf = (spelling) =>
    spelling.replace(/(?<=\p{sc=Han})[けのつ](?=\p{sc=Han})/gu, "");

// Kana, or romaji of any system, as Hepburn with short vowels. Text with kanji gives "".
export const soundOf = (text) => {
    const letters = withNumerals(lettersOf(text), SPOKEN_NUMERALS).replaceAll("ー", "");
    if (/[^a-zぁ-ゖ]/.test(letters)) return "";
    return asHepburn(letters.replace(/[ぁ-ゖ]+/g, (kana) => toRomaji(kana).replaceAll("'", "")))
        .replaceAll("cch", "tch")
        .replaceAll("chichome", "tchome")
        .replace(/m(?=[bmp])/g, "n")
        .replace(/oh(?![aiueoy])/g, "o")
        .replace(/o[ou]+/g, "o")
        .replace(/e[ei]+/g, "e")
        .replace(/([aiun])\1+/g, "$1");
};
