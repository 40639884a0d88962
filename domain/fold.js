const KATAKANA_OFFSET = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);

const toHiragana = (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);

// Signboards keep old forms of kanji that few people type.
const USUAL_KANJI = new Map(
    `髙高 﨑崎 嵜崎 𠮷吉 龍竜 澤沢 條条 嶋島 濱浜 濵浜 國国 櫻桜 惠恵 麴麹 諫諌 鶯鴬 螢蛍
    祗祇 壽寿 麵麺 燒焼 邊辺 邉辺 齋斎 齊斉 廣広 藏蔵 樂楽 醬醤 德徳 榮栄 瀧滝 萬万`
        .split(/\s+/)
        .map((pair) => [...pair]),
);

const OLD_KANJI = new RegExp(`[${[...USUAL_KANJI.keys()].join("")}]`, "gu");

// The form in which text is compared: width, case, Latin diacritics, hiragana or katakana, ヶ or ケ
// and old forms of kanji make no difference. Dakuten and ー change a word, so they stay.
export const foldText = (text) =>
    text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, "")
        .normalize("NFC")
        .replace(/[ァ-ヶヽヾ]/g, toHiragana)
        .replace(/ゖ/g, "け")
        .replace(OLD_KANJI, (old) => USUAL_KANJI.get(old));
