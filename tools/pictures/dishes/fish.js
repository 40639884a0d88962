import { circle, row } from "../parts/arrange.js";
import {
    blossom,
    citrus,
    pickledGinger,
    roe,
    sesame,
    shiso,
    sprig,
    wasabi,
} from "../parts/garnish.js";
import { roastSlice } from "../parts/meat.js";
import {
    BREAM,
    eel,
    grilledSalmon,
    gunkan,
    maki,
    nigiri,
    prawn,
    PRAWN,
    SALMON,
    sashimi,
    scallop,
    TORO,
    TUNA,
} from "../parts/seafood.js";
import { greenTea, misoSoup, pickles, riceBowl } from "../parts/sides.js";
import { omeletteSlice, pumpkin, rice, shiitake } from "../parts/staples.js";
import { EBONY, HINOKI, INDIGO, MOSS, OAK, WALNUT } from "../parts/tables.js";
import {
    board,
    bowl,
    box,
    CELADON,
    COBALT,
    GILT,
    LACQUER,
    OATMEAL,
    plate,
    platter,
    STRIPED,
    VERMILION,
} from "../parts/tableware.js";

const fan = (pen, paint) => row(pen, 4, 42, 0, 80).forEach((place) => sashimi(place, paint));

export const sushiOmakase = {
    genres: "sushi seafood",
    table: INDIGO,
    view: [0, 0, -6],
    draw: (pen) => {
        const top = board(pen, 520, 250, HINOKI);
        row(top.at(0, -90), 7, 135, 0, 105).forEach((place, i) =>
            nigiri(place, [TUNA, TORO, SALMON, BREAM, PRAWN][i % 5]),
        );
        row(top.at(-340, 130), 2, 120, 0, 105).forEach(gunkan);
        row(top.at(0, 130), 3, 112).forEach((place) => maki(place, TUNA));
        pickledGinger(top.at(290, 130), 9, 36);
        wasabi(top.at(420, 140));
    },
};

export const sashimiPlatter = {
    genres: "seafood izakaya japanese sushi kaiseki",
    table: WALNUT,
    view: [0, 0, 4, 1.15],
    draw: (pen) => {
        const dish = plate(pen, 460, COBALT, 310);
        row(dish.at(0, -110), 3, 220, 0, -90).forEach((place) => shiso(place));
        row(dish.at(0, -50), 3, 225).forEach((place, i) => fan(place, [TUNA, BREAM, SALMON][i]));
        fan(dish.at(-90, 120), TORO);
        roe(dish.at(100, 120), 30, 46);
        wasabi(dish.at(220, 110));
    },
};

export const seafoodBowl = {
    genres: "seafood sushi teishoku",
    table: HINOKI,
    view: [-90, 0, 0, 1.15],
    draw: (pen) => {
        const dish = bowl(pen, 320, VERMILION);
        rice(dish, 255);
        circle(dish, 5, 170).forEach((place, i) =>
            fan(place.at(0, 0, 90), [TUNA, SALMON, BREAM, TORO, SALMON][i]),
        );
        shiso(dish);
        roe(dish.at(0, 0), 46, 60);
        misoSoup(pen.at(460, -60));
    },
};

export const kaisekiTray = {
    genres: "kaiseki japanese",
    table: MOSS,
    view: [0, 0, -3],
    draw: (pen) => {
        const tray = box(pen, 550, 330, LACQUER);
        const [raw, egg, shellfish, grilled, simmered, beef] = [-150, 150]
            .flatMap((y) => row(tray.at(0, y), 3, 320))
            .map((place, i) =>
                plate(place, 142, [CELADON, VERMILION, STRIPED, OATMEAL, GILT, COBALT][i]),
            );
        shiso(raw.at(0, -30, -90));
        fan(raw, TUNA);
        row(egg, 2, 72).forEach(omeletteSlice);
        row(shellfish.at(0, -20), 2, 0, 56).forEach(prawn);
        scallop(grilled);
        sprig(grilled.at(40, 40));
        shiitake(simmered.at(-40, -20));
        pumpkin(simmered.at(0, 40));
        blossom(simmered.at(50, -40), 38, "#f2701e");
        row(beef, 3, 50).forEach((place) => roastSlice(place, 70));
    },
};

export const unaju = {
    genres: "unagi japanese kaiseki",
    table: OAK,
    view: [-110, 0, -5, 1.1],
    draw: (pen) => {
        const dish = box(pen, 340, 260, VERMILION);
        rice(dish, 295, 220, { tall: 10 });
        row(dish, 3, 0, 142).forEach((place) => eel(place, 280));
        sprig(dish);
        misoSoup(pen.at(490, -70));
        pickles(pen.at(470, 170));
    },
};

export const unadon = {
    genres: "unagi teishoku",
    table: INDIGO,
    view: [40, 0, -25, 1.15],
    draw: (pen) => {
        const dish = bowl(pen, 330, STRIPED);
        rice(dish, 265);
        row(dish, 2, 0, 146).forEach((place) => eel(place));
        sesame(dish, 50, 180, 110);
        sprig(dish);
        greenTea(pen.at(-420, -160));
    },
};

export const salmonSet = {
    genres: "japanese teishoku seafood",
    table: WALNUT,
    view: [0, 0, 0, 1.15],
    draw: (pen) => {
        const dish = platter(pen.at(0, -100), 330, 150, CELADON);
        shiso(dish.at(200, -10, -50));
        grilledSalmon(dish.at(-40, -14, 0, 1.15));
        citrus(dish.at(220, 40));
        riceBowl(pen.at(-280, 200));
        misoSoup(pen.at(280, 190));
        pickles(pen.at(0, 170));
    },
};

export const kabayaki = {
    genres: "unagi",
    table: EBONY,
    view: [0, 0, -8, 1.3],
    draw: (pen) => {
        const dish = platter(pen, 380, 220, CELADON);
        row(dish.at(-50, 0), 2, 30, 150).forEach((place) => eel(place));
        shiso(dish.at(270, 0, -80), 80);
        wasabi(dish.at(275, 20));
    },
};
