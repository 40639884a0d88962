import { circle, row, scatter } from "../parts/arrange.js";
import {
    blossom,
    blueberries,
    cherryTomatoes,
    dip,
    dollop,
    herbs,
    leaf,
    lettuce,
    pepper,
    roe,
    sauce,
    sesame,
    sprig,
    sugar,
} from "../parts/garnish.js";
import { roastSlice, SEARED } from "../parts/meat.js";
import { mussel, prawn, scallop } from "../parts/seafood.js";
import { latte, redWine, whiteWine } from "../parts/sides.js";
import { asparagus, fries, noodles } from "../parts/staples.js";
import { EBONY, GINGHAM, LINEN, MARBLE, OAK, PAINTED, STONE, WALNUT } from "../parts/tables.js";
import {
    BLACK,
    board,
    CELADON,
    COBALT,
    fork,
    GILT,
    knife,
    napkin,
    plate,
    spoon,
    WHITE,
} from "../parts/tableware.js";
import { charred, ease, edged, mottled, ringed, spoked } from "../relief/paints.js";

const pizza = (pen) => {
    pen.shape({
        w: 350,
        rough: 7,
        ragged: 90,
        tall: 30,
        bevel: 30,
        bump: 3,
        grain: 50,
        relief: ({ out }) => -16 * ease(0.88, 0.78, out),
        paint: edged(
            mottled(30, "#b4200c", "#e04c1a"),
            charred(mottled(50, "#dc9c48", "#f3d596"), 0.32),
            0.82,
        ),
    });
    scatter(pen, 13, 240).forEach((place) =>
        sauce(place, 56, 46, ringed("#fdf8e6", "#fbf0d0", "#f0c878")),
    );
};

export const pizzaMargherita = {
    genres: "pizza italian",
    table: WALNUT,
    view: [-40, 0, 0, 1.1],
    draw: (pen) => {
        pizza(plate(pen, 380, WHITE));
        scatter(pen, 8, 220).forEach((place) => leaf(place, 44));
        redWine(pen.at(480, -130));
    },
};

export const pizzaSalami = {
    genres: "pizza italian",
    table: GINGHAM,
    view: [60, 30, 0, 1.25],
    draw: (pen) => {
        pizza(plate(pen, 380, OAK));
        scatter(pen, 16, 250).forEach((place) =>
            place.shape({
                w: 40,
                tall: 6,
                bevel: 5,
                gloss: 0.9,
                paint: mottled(7, "#8c1a10", "#b8301a", "#eb9a70"),
            }),
        );
        herbs(pen, 220, 270);
    },
};

export const spaghetti = {
    genres: "italian yoshoku cafe vegetarian",
    table: MARBLE,
    view: [0, 0, 0, 1.15],
    draw: (pen) => {
        const dish = plate(pen, 340, COBALT);
        noodles(dish, 235, { paints: ["#ec9440", "#e4742c", "#f2b45c"], bundles: 46, tall: 44 });
        dollop(dish, 90, mottled(14, "#9c1c0a", "#d8421a"));
        cherryTomatoes(dish, 6, 190);
        sugar(dish, 500, 90);
        sprig(dish, 34);
        fork(pen.at(-410, 0));
        spoon(pen.at(410, 0));
    },
};

export const pescatore = {
    genres: "italian seafood spanish",
    table: PAINTED,
    view: [-40, 0, 0, 1.2],
    draw: (pen) => {
        const dish = plate(pen, 350, WHITE);
        noodles(dish, 240, { bundles: 46 });
        circle(dish, 8, 165).forEach((place, i) => (i % 2 ? prawn : mussel)(place));
        cherryTomatoes(dish, 3, 60);
        herbs(dish, 130, 220);
        whiteWine(pen.at(440, -140));
    },
};

export const roastDuck = {
    genres: "french steak",
    table: LINEN,
    view: [0, 0, 0, 1.15],
    draw: (pen) => {
        const dish = plate(pen, 350, GILT);
        sauce(dish.at(0, 30), 230, 120, "#54140e");
        row(dish.at(-10, -130, -10), 3, 8, 24).forEach(asparagus);
        row(dish.at(0, 20, -10), 6, 56).forEach((place) => roastSlice(place, 86));
        cherryTomatoes(dish.at(70, 170), 3, 50);
        sprig(dish.at(-60, 160));
        fork(pen.at(-420, 0));
        knife(pen.at(420, 0));
    },
};

export const searedScallops = {
    genres: "french seafood bar",
    table: STONE,
    view: [-50, 0, 0, 1.25],
    draw: (pen) => {
        const dish = plate(pen, 330, BLACK);
        circle(dish, 4, 130).forEach((place) => {
            sauce(place, 88, 78, "#9cc048");
            scallop(place);
            sprig(place, 16);
        });
        circle(dish.at(0, 0, 45), 4, 200).forEach((place) => blossom(place, 20, "#b878d8"));
        roe(dish, 8, 24);
        whiteWine(pen.at(420, -120));
    },
};

const burger = (pen) => {
    lettuce(pen, 10, 150);
    pen.shape({ ...SEARED, w: 172, tall: 24, bevel: 20 });
    pen.shape({ w: 146, square: 12, tall: 5, bevel: 4, paint: "#f9b520" });
    pen.at(-8, -12).shape({
        w: 152,
        rough: 2,
        tall: 90,
        gloss: 0.7,
        paint: ringed("#a8500f", "#bc6618", "#d88c30", "#f0c470"),
    });
    sesame(pen.at(-8, -12), 90, 120);
};

export const burgerAndFries = {
    genres: "burger cafe",
    table: EBONY,
    view: [0, 0, -6, 1.15],
    draw: (pen) => {
        const top = board(pen, 460, 270);
        napkin(top, 410, 230, GINGHAM);
        burger(top.at(-180, 0));
        fries(top.at(220, 50), 34, 110);
        dip(top.at(300, -160), "#b81c0c");
    },
};

export const burgerPlate = {
    genres: "burger",
    table: PAINTED,
    view: [0, 0, 170, 1.2],
    draw: (pen) => {
        const dish = plate(pen, 440, WHITE, 310);
        fries(dish.at(210, 0), 28, 80, 130);
        burger(dish.at(-120, 0));
    },
};

const berries = (pen, reach) => {
    scatter(pen, 7, reach).forEach((place) =>
        place.shape({
            w: 38,
            h: 29,
            taper: -0.35,
            tall: 26,
            bump: 0.8,
            gloss: 1.1,
            paint: mottled(5, "#b80c18", "#e0222a", "#ee5038"),
        }),
    );
    blueberries(pen.at(0, 0, 70), 9, reach * 1.2);
    sprig(pen, 20);
};

export const pancakes = {
    genres: "cafe sweets bakery",
    table: PAINTED,
    view: [-130, 0, 0, 1.1],
    draw: (pen) => {
        const dish = plate(pen, 330, WHITE);
        row(dish, 3, -26, -16).forEach((place) =>
            place.shape({
                w: 205,
                rough: 3,
                tall: 26,
                bevel: 20,
                paint: edged(mottled(40, "#c0762a", "#dc9c44"), "#f6dc9c", 0.9),
            }),
        );
        sauce(dish, 130, 110, "#a8540e");
        dollop(dish.at(-30, -20), 74, "#fffaf0");
        berries(dish.at(-20, -10), 120);
        sugar(dish, 900, 260);
        latte(pen.at(490, -50));
    },
};

export const berryTart = {
    genres: "sweets cafe bakery french",
    table: MARBLE,
    view: [120, 0, 0, 1.15],
    draw: (pen) => {
        const dish = plate(pen, 310, CELADON);
        dish.shape({
            w: 245,
            tall: 26,
            bevel: 12,
            bump: 1,
            paint: edged("#fbe9b4", spoked("#dca050", "#a8641e", 36, 0.9), 0.86),
        });
        scatter(dish, 7, 170).forEach((place) => berries(place, 62));
        sugar(dish, 900, 240);
        latte(pen.at(-470, 30), COBALT);
    },
};

export const pizzaGarden = {
    genres: "pizza italian vegetarian",
    table: MARBLE,
    view: [-60, 0, 0, 1.2],
    draw: (pen) => {
        pizza(plate(pen, 380, BLACK));
        cherryTomatoes(pen, 14, 240);
        scatter(pen, 9, 210).forEach((place) => sprig(place));
        pepper(pen, 160, 260);
    },
};
