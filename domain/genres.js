const genre = (slug, en, ja, aliases) => ({ slug, en, ja, aliases: aliases.split(" ") });

// A genre's position is its bit in the stored search index, so new ones go at the end.
export const GENRES = [
    genre("izakaya", "Izakaya", "居酒屋", "いざかや 酒場 pub"),
    genre("sushi", "Sushi", "寿司", "すし 鮨 鮓 お寿司"),
    genre("ramen", "Ramen", "ラーメン", "らあめん 拉麺 つけ麺"),
    genre("yakiniku", "Yakiniku", "焼肉", "やきにく 焼き肉 ホルモン bbq barbecue"),
    genre("yakitori", "Yakitori", "焼き鳥", "やきとり 焼鳥 串焼き"),
    genre("italian", "Italian", "イタリアン", "イタリア料理 パスタ pasta"),
    genre("french", "French", "フレンチ", "フランス料理 ビストロ bistro"),
    genre("chinese", "Chinese", "中華", "ちゅうか 中華料理 中国料理"),
    genre("japanese", "Japanese", "和食", "わしょく 日本料理 washoku"),
    genre("cafe", "Café", "カフェ", "喫茶店 きっさてん コーヒー coffee"),
    genre("kaiseki", "Kaiseki", "懐石・割烹", "かいせき かっぽう 会席 kappo"),
    genre("tempura", "Tempura", "天ぷら", "てんぷら 天麩羅 天丼 tenpura"),
    genre("tonkatsu", "Tonkatsu", "とんかつ", "豚カツ かつ丼"),
    genre("soba", "Soba", "そば", "蕎麦 noodles"),
    genre("udon", "Udon", "うどん", "饂飩 noodles"),
    genre("unagi", "Unagi", "うなぎ", "鰻 うな重 eel"),
    genre("seafood", "Seafood", "海鮮", "かいせん 魚介 刺身 シーフード sashimi fish"),
    genre("shabushabu", "Shabu-shabu", "しゃぶしゃぶ", "shabu"),
    genre("sukiyaki", "Sukiyaki", "すき焼き", "すきやき"),
    genre("hotpot", "Hot pot", "鍋", "なべ 鍋料理 nabe"),
    genre("okonomiyaki", "Okonomiyaki", "お好み焼き", "おこのみやき もんじゃ monja"),
    genre("teppanyaki", "Teppanyaki", "鉄板焼き", "てっぱんやき"),
    genre("kushikatsu", "Kushikatsu", "串カツ", "くしかつ 串揚げ くしあげ kushiage"),
    genre("teishoku", "Set meals", "定食・丼", "ていしょく どんぶり 食堂 donburi"),
    genre("yoshoku", "Yoshoku", "洋食", "ようしょく オムライス western"),
    genre("curry", "Curry", "カレー", "カレーライス カリー"),
    genre("gyoza", "Gyoza", "餃子", "ぎょうざ ギョーザ dumplings"),
    genre("korean", "Korean", "韓国料理", "かんこくりょうり"),
    genre("thai", "Thai", "タイ料理", "たいりょうり エスニック"),
    genre("vietnamese", "Vietnamese", "ベトナム料理", "べとなむりょうり フォー エスニック pho"),
    genre("indian", "Indian", "インド料理", "いんどりょうり ネパール料理"),
    genre("spanish", "Spanish", "スペイン料理", "すぺいんりょうり パエリア tapas paella"),
    genre("mexican", "Mexican", "メキシコ料理", "めきしこりょうり メキシカン タコス tacos"),
    genre("pizza", "Pizza", "ピザ", "ピッツァ pizzeria"),
    genre("steak", "Steak", "ステーキ", "ハンバーグ steakhouse"),
    genre("burger", "Burgers", "ハンバーガー", "hamburgers"),
    genre("vegetarian", "Vegetarian", "ベジタリアン", "ヴィーガン ビーガン 精進料理 vegan"),
    genre("sweets", "Sweets", "スイーツ", "甘味 デザート ケーキ desserts cake"),
    genre("bakery", "Bakery", "ベーカリー", "パン屋 bread"),
    genre("bar", "Bar", "バー", "ワインバー カクテル wine cocktails"),
];

export const GENRE_SLUGS = GENRES.map(({ slug }) => slug);

export const genreOf = (slug) => GENRES[GENRE_SLUGS.indexOf(slug)];
