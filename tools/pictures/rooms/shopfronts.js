import {
    boards,
    lantern,
    panes,
    PAPER,
    plant,
    shade,
    tableForTwo,
    TIMBER,
} from "../flat/fittings.js";
import { lettering, outline, oval, put, rect, repeat, scene } from "../flat/shapes.js";

const street = (night) =>
    rect(0, 700, 1200, 100, night ? "#34323c" : "#b8b0a2") +
    shade(700, 50) +
    oval(600, 730, 460, 70, "url(#glow)") +
    repeat(2, 90, 730, 1020, plant);

const norenFront = (genres, { night, cloth, sign, curtain }) => ({
    kind: "exterior",
    genres,
    draw: () =>
        scene(
            boards(120, 580, night ? "#3c2416" : "#b08450"),
            rect(0, 0, 1200, 110, "#2c323c"),
            repeat(30, 2, -20, 40, () => rect(0, 0, 34, 150, "#48505c", 17)),
            repeat(2, 50, 350, 904, () => panes(5, 6, 40, "#f9d68c")),
            put(392, 284, panes(6, 6, 70, "#f9d68c")),
            rect(400, 160, 400, 104, PAPER, 6),
            lettering(600, 236, 66, TIMBER, sign),
            repeat(
                4,
                382,
                284,
                110,
                (i) => rect(0, 0, 106, 190, cloth) + lettering(53, 125, 70, "#fff", curtain[i]),
            ),
            rect(360, 276, 480, 12, "#c9a064", 6),
            repeat(2, 312, 250, 576, () =>
                put(0, 0, lantern(night ? "#d8341c" : PAPER, "営業"), 1.1),
            ),
            street(night),
        ),
});

const awningFront = (genres, { night, wall, awning, sign }) => ({
    kind: "exterior",
    genres,
    draw: () =>
        scene(
            boards(0, 700, wall),
            lettering(600, 185, 84, PAPER, sign),
            repeat(2, 110, 310, 624, () => panes(3, 3, 120, "#f9d68c")),
            put(522, 380, panes(2, 4, 80, "#fbe4ac")),
            shade(300, 130),
            repeat(18, 60, 225, 60, (i) =>
                outline("M0 0h60v95a30 26 0 0 1-60 0z", i % 2 ? PAPER : awning),
            ),
            street(night),
            repeat(2, 320, 625, 560, () => put(0, 0, tableForTwo(PAPER), 0.8)),
        ),
});

export const norenByDay = norenFront(
    "japanese sushi soba udon tempura tonkatsu unagi kaiseki teishoku seafood sukiyaki shabushabu hotpot ramen gyoza",
    { cloth: "#223a68", sign: "お食事処", curtain: "季節料理" },
);

export const norenByNight = norenFront(
    "izakaya yakitori ramen yakiniku gyoza chinese korean okonomiyaki hotpot kushikatsu teppanyaki sukiyaki shabushabu",
    { night: true, cloth: "#a92317", sign: "うまいもん", curtain: "千客万来" },
);

export const westernFront = awningFront(
    "french italian steak pizza bar spanish yoshoku mexican indian cafe",
    { night: true, wall: "#1e3a34", awning: "#9c2428", sign: "Kitchen &amp; Bar" },
);

export const cafeFront = awningFront("cafe sweets bakery burger curry vegetarian thai vietnamese", {
    wall: "#5c9498",
    awning: "#e8a83c",
    sign: "Café &amp; Dining",
});
