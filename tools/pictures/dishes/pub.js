import { row, scatter } from "../parts/arrange.js";
import {
    blueberries,
    cherryTomatoes,
    dollop,
    herbs,
    redGinger,
    rosemary,
    shiso,
} from "../parts/garnish.js";
import { chunk, GLAZED, SIMMERED, skewer, slice } from "../parts/meat.js";
import { SALMON, sashimi } from "../parts/seafood.js";
import { beer, edamame, redWine, sake } from "../parts/sides.js";
import { friedEgg, noodles, omeletteSlice } from "../parts/staples.js";
import { CRIMSON, HINOKI, SLATE, WALNUT } from "../parts/tables.js";
import { board, COBALT, OATMEAL, plate, platter, pot, WHITE } from "../parts/tableware.js";
import { edged, striped } from "../relief/paints.js";

export const izakayaSpread = {
    genres: "izakaya",
    table: WALNUT,
    view: [0, 0, -6],
    draw: (pen) => {
        row(platter(pen.at(-270, 0), 240, 230, OATMEAL), 4, 108, 0, 90).forEach((stick) =>
            skewer(stick, 4, (place) => chunk(place, GLAZED, 48)),
        );
        const dish = plate(pen.at(170, -110), 175, COBALT);
        shiso(dish.at(0, -40, -90));
        row(dish, 5, 44, 0, 80).forEach((place) => sashimi(place, SALMON));
        edamame(pen.at(180, 220));
        beer(pen.at(460, -70));
        beer(pen.at(440, 150));
    },
};

export const rolledOmelette = {
    genres: "izakaya japanese",
    table: HINOKI,
    view: [0, 0, 7, 1.3],
    draw: (pen) => {
        const dish = platter(pen.at(-130, 0), 300, 160, COBALT);
        shiso(dish.at(190, 0, -70));
        row(dish.at(-60, 0, 0, 1.2), 5, 66).forEach(omeletteSlice);
        dollop(dish.at(200, 20), 40, WHITE);
        edamame(pen.at(320, -90));
        sake(pen.at(290, 120));
    },
};

export const yakisoba = {
    genres: "okonomiyaki izakaya teppanyaki",
    table: CRIMSON,
    view: [0, 0, 12, 1.2],
    draw: (pen) => {
        const pan = pot(pen, 340);
        noodles(pan, 280, { paints: ["#b8742c", "#9c5a20", "#cf9040"], bundles: 50, crimp: 2 });
        scatter(pan, 8, 190).forEach((place) => slice(place, SIMMERED, 44, 22));
        friedEgg(pan);
        herbs(pan, 200, 220);
        redGinger(pan.at(170, 90), 24, 30);
    },
};

export const cheeseBoard = {
    genres: "bar italian",
    table: SLATE,
    view: [-70, 0, -6, 1.15],
    draw: (pen) => {
        const top = board(pen, 380, 230);
        row(top.at(-250, 0), 5, 8, 66, 10).forEach((place) =>
            slice(place, { paint: edged("#f9e29c", "#dc9c3c", 0.9) }),
        );
        row(top.at(-20, 0), 4, 0, 90).forEach((place) =>
            slice(
                place,
                { ...SIMMERED, paint: striped("#cc5450", "#fbe4d4", 70, { slant: 3 }) },
                105,
            ),
        );
        cherryTomatoes(top.at(230, -90), 6, 70);
        blueberries(top.at(230, 80), 22, 66);
        rosemary(top.at(220, 175));
        redWine(pen.at(490, -20));
    },
};
