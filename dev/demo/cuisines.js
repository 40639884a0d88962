const cuisine = (genres, prefix, tradition, band, rhythms, dish) => ({
    genres: genres.split(" "),
    prefix: prefix.split("="),
    tradition,
    band,
    rhythms: rhythms.split(" "),
    dish: dish.split("="),
});

// `band` is a place in BUDGET_BANDS. A cuisine's restaurants take its rhythms in turn, and the
// first of each stands by Tokyo Station: so four that never close are always in reach there.
// prettier-ignore
export const CUISINES = [
    cuisine("yakitori izakaya", "炭火=Sumibi", "japanese", 2, "late dinner late", "串8本と親子丼=Eight skewers and rice"),
    cuisine("ramen", "麺屋=Menya", "japanese", 0, "allHours twoServices late lunch", "特製醤油らーめん=Special shoyu ramen"),
    cuisine("sushi seafood", "鮨=Sushi", "japanese", 3, "twoServices dinner", "おまかせ握り12貫=Twelve nigiri"),
    cuisine("izakaya", "酒場=Sakaba", "japanese", 1, "allHours late late", "名物7品=Seven house plates"),
    cuisine("italian", "トラットリア=Trattoria", "italian", 2, "twoServices dinner", "前菜と手打ちパスタ=Antipasti and pasta"),
    cuisine("yakiniku", "炭火焼肉=Yakiniku", "japanese", 3, "late twoServices", "和牛6種盛り=Six cuts of wagyu"),
    cuisine("teishoku japanese", "食堂=Shokudo", "japanese", 0, "allHours lunch twoServices", "焼き魚定食=Grilled fish set"),
    cuisine("french", "ビストロ=Bistro", "french", 3, "twoServices dinner", "季節の4皿=Four seasonal plates"),
    cuisine("chinese gyoza", "中国菜=Chugokusai", "chinese", 1, "twoServices late", "点心と麻婆豆腐=Dim sum and mapo tofu"),
    cuisine("cafe sweets", "喫茶=Kissa", "english", 0, "allHours daytime daytime daytime", "パンケーキと珈琲=Pancakes and coffee"),
    cuisine("tempura japanese", "天ぷら=Tempura", "japanese", 2, "twoServices", "旬の天ぷら9品=Nine seasonal tempura"),
    cuisine("tonkatsu", "とんかつ=Tonkatsu", "japanese", 1, "twoServices lunch", "特上ロースかつ膳=Prime loin katsu set"),
    cuisine("soba", "手打そば=Soba", "japanese", 1, "lunch twoServices", "天せいろ=Soba with tempura"),
    cuisine("kaiseki japanese", "割烹=Kappo", "japanese", 4, "dinner twoServices", "月替わり懐石=Kaiseki of the month"),
    cuisine("pizza italian", "ピッツェリア=Pizzeria", "italian", 1, "twoServices", "窯焼きピッツァ2種=Two wood-fired pizzas"),
    cuisine("bar", "バー=Bar", "english", 2, "late", "カクテル3杯と小皿=Three cocktails and bites"),
    cuisine("unagi", "うなぎ=Unagi", "japanese", 3, "twoServices lunch", "うな重と肝吸い=Eel on rice with soup"),
    cuisine("curry", "カレー=Curry", "english", 0, "twoServices lunch", "あいがけカレー=Two curries on rice"),
    cuisine("seafood izakaya", "魚処=Uodokoro", "japanese", 2, "late twoServices", "刺身5点と煮付け=Sashimi and simmered fish"),
    cuisine("hotpot shabushabu sukiyaki", "鍋処=Nabedokoro", "japanese", 3, "dinner twoServices", "黒毛和牛の鍋=Wagyu hot pot"),
    cuisine("okonomiyaki", "お好み焼=Okonomiyaki", "japanese", 1, "twoServices late", "豚玉と焼きそば=Okonomiyaki and yakisoba"),
    cuisine("udon", "うどん=Udon", "japanese", 0, "lunch twoServices", "きつねうどん膳=Kitsune udon set"),
    cuisine("korean yakiniku", "韓国食堂=Korean Kitchen", "korean", 1, "late twoServices", "ビビンバと小皿5品=Bibimbap and five sides"),
    cuisine("steak", "グリル=Grill", "english", 4, "dinner twoServices", "熟成サーロイン=Aged sirloin"),
    cuisine("gyoza chinese", "餃子房=Gyozabo", "chinese", 1, "late twoServices", "餃子3種食べ比べ=Three kinds of gyoza"),
    cuisine("burger", "バーガー=Burger", "english", 1, "twoServices daytime", "チーズバーガーセット=Cheeseburger and fries"),
    cuisine("sweets cafe", "パティスリー=Patisserie", "french", 1, "daytime", "デザートとお茶=Dessert and tea"),
];
