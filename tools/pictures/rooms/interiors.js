import {
    boards,
    lantern,
    menuStrips,
    panes,
    PAPER,
    pendant,
    plant,
    setting,
    shade,
    shelf,
    stool,
    tableForTwo,
    TIMBER,
} from "../flat/fittings.js";
import { outline, put, rect, repeat, scene } from "../flat/shapes.js";

const counter = (genres, { wall, top, seat, lamp, dishes }) => ({
    kind: "interior",
    genres,
    draw: () =>
        scene(
            boards(0, 540, wall),
            put(60, 320, shelf(12)),
            put(60, 460, shelf(12)),
            put(700, 230, menuStrips(dishes.split(" "))),
            repeat(5, 130, 0, 235, lamp),
            boards(570, 230, TIMBER),
            rect(0, 505, 1200, 70, top),
            rect(0, 556, 1200, 19, "#0003"),
            repeat(5, 120, 538, 235, setting),
            repeat(5, 130, 680, 235, () => stool(seat)),
        ),
});

const diningRoom = (genres, { wall, panel, cloth, outside, lamp }) => ({
    kind: "interior",
    genres,
    draw: () =>
        scene(
            rect(0, 0, 1200, 800, wall),
            boards(450, 190, panel),
            rect(0, 640, 1200, 160, "#96643a"),
            shade(640, 120),
            repeat(2, 70, 150, 790, () => panes(3, 3, 92, outside)),
            put(424, 290, shelf(8)),
            put(424, 425, shelf(8)),
            repeat(3, 205, -30, 395, () => pendant(lamp)),
            repeat(2, 400, 660, 400, plant),
            repeat(3, 200, 550, 400, () => tableForTwo(cloth)),
        ),
});

export const izakayaCounter = counter(
    "izakaya yakitori yakiniku okonomiyaki korean kushikatsu hotpot teppanyaki seafood sukiyaki shabushabu",
    {
        wall: "#5e3820",
        top: "#c08f58",
        seat: "#a92317",
        lamp: () => lantern("#d8341c", "酒処"),
        dishes: "焼酎 日本酒 枝豆 唐揚げ 冷奴 おすすめ",
    },
);

export const sushiCounter = counter(
    "sushi seafood japanese kaiseki tempura unagi soba udon tonkatsu teishoku",
    {
        wall: "#c9a672",
        top: "#f3dfb6",
        seat: "#304a76",
        lamp: () => lantern(PAPER, "旬菜"),
        dishes: "おまかせ 真鯛 車海老 穴子 玉子 地酒",
    },
);

export const ramenShop = counter(
    "ramen gyoza chinese udon soba teishoku curry tonkatsu okonomiyaki korean yakitori",
    {
        wall: "#dcb878",
        top: "#c0301e",
        seat: "#c0301e",
        lamp: () => pendant("#b02a1a"),
        dishes: "名物 大盛り 定食 餃子 ごはん 麦酒",
    },
);

export const barCounter = counter("bar steak spanish", {
    wall: "#1c2830",
    top: "#7a4424",
    seat: "#2c5a48",
    lamp: () => pendant("#c9a552"),
    dishes: "ワイン ジン ラム カクテル チーズ 生ハム",
});

export const trattoria = diningRoom("italian pizza spanish mexican curry indian burger cafe", {
    wall: "#ecc88c",
    panel: "#a8542c",
    cloth: "#c4382c",
    outside: "#bfe0ee",
    lamp: "#2f6a44",
});

export const bistro = diningRoom("french steak italian bar yoshoku chinese sweets", {
    wall: "#6e2228",
    panel: "#38201a",
    cloth: "#fbf6ea",
    outside: "#34487c",
    lamp: "#d8b25c",
});

export const cafeRoom = diningRoom(
    "cafe sweets bakery burger vegetarian thai vietnamese french pizza yoshoku",
    { wall: "#f6ecd8", panel: "#86b0a4", cloth: "#e0bc84", outside: "#cfeaf4", lamp: "#e8a83c" },
);

export const tatamiRoom = {
    kind: "interior",
    genres: "kaiseki japanese sukiyaki shabushabu hotpot unagi tempura sushi izakaya yakiniku",
    draw: () =>
        scene(
            rect(0, 0, 1200, 540, "#c9ac78"),
            rect(0, 70, 1200, 26, TIMBER),
            repeat(2, 20, 120, 744, () => panes(7, 7, 60, PAPER)),
            rect(535, 125, 130, 340, "#55644a"),
            put(600, 145, menuStrips(["一期一会"]), 1.5),
            rect(0, 540, 1200, 260, "#bdb672"),
            repeat(5, 0, 540, 300, (i) =>
                outline(`M-4 0h8l${(i - 2) * 130 + 6} 260h-20z`, "#39472c"),
            ),
            shade(540, 90),
            repeat(3, 290, 715, 220, () => rect(0, 0, 180, 46, "#8a2430", 20)),
            repeat(2, 270, 630, 634, () => rect(0, 0, 26, 84, "#24140c")),
            outline("M320 550h560l90 80v18h-740v-18z", TIMBER),
            repeat(3, 390, 606, 200, setting),
            put(1080, 660, plant()),
        ),
};
