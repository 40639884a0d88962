import { circle, row, scatter } from "../parts/arrange.js";
import {
    cabbage,
    cherryTomatoes,
    citrus,
    dip,
    drizzle,
    lettuce,
    scallions,
    shiso,
} from "../parts/garnish.js";
import { chunk, CRUMBED, cutlet, FRIED, gyoza } from "../parts/meat.js";
import { friedPrawn } from "../parts/seafood.js";
import { beer, edamame, misoSoup, riceBowl } from "../parts/sides.js";
import { pumpkin, rice, shiitake } from "../parts/staples.js";
import { CRIMSON, EBONY, HINOKI, INDIGO, OAK, SLATE } from "../parts/tables.js";
import {
    BLACK,
    bowl,
    COBALT,
    napkin,
    OATMEAL,
    plate,
    platter,
    pot,
    VERMILION,
    WHITE,
} from "../parts/tableware.js";

export const tonkatsu = {
    genres: "tonkatsu teishoku yoshoku",
    table: OAK,
    view: [-110, 0, 0, 1.1],
    draw: (pen) => {
        const dish = plate(pen, 350, BLACK);
        cabbage(dish.at(0, -130), 160);
        cutlet(dish.at(0, 70, -8, 1.25));
        citrus(dish.at(210, -130, 40));
        riceBowl(pen.at(490, -140));
        misoSoup(pen.at(480, 160));
    },
};

export const mixedFry = {
    genres: "teishoku tonkatsu yoshoku kushikatsu",
    table: INDIGO,
    view: [0, 0, 8, 1.15],
    draw: (pen) => {
        const dish = plate(pen, 450, OATMEAL, 320);
        cabbage(dish.at(-60, -130), 150);
        cutlet(dish.at(-120, 70));
        row(dish.at(210, 10), 2, 86, 0, -70).forEach((place) => friedPrawn(place, CRUMBED));
        cherryTomatoes(dish.at(-260, -100), 2, 44);
    },
};

export const tempuraPlatter = {
    genres: "tempura japanese kaiseki",
    table: SLATE,
    view: [-80, 0, -6, 1.15],
    draw: (pen) => {
        const dish = platter(pen, 370, 250, VERMILION);
        napkin(dish.at(0, 0, 8), 280, 190, WHITE);
        shiso(dish.at(-190, -70, -120));
        row(dish.at(-170, 110), 2, 20, 44).forEach(pumpkin);
        row(dish.at(30, 0), 4, 84, 0, -62).forEach((place) => friedPrawn(place));
        shiitake(dish.at(240, 120));
        dip(pen.at(480, 0));
    },
};

export const tendon = {
    genres: "tempura teishoku",
    table: HINOKI,
    view: [70, 0, 0, 1.15],
    draw: (pen) => {
        const dish = bowl(pen, 320, COBALT);
        rice(dish, 255);
        shiso(dish.at(-140, -110, -130));
        pumpkin(dish.at(120, 150, -30));
        row(dish, 3, 50, 76, -32).forEach((place) => friedPrawn(place.at(0, 0, 0, 1.3)));
        drizzle(dish, 150, 110, 4, "#7a3410", 3);
        misoSoup(pen.at(-450, 80));
    },
};

export const karaage = {
    genres: "izakaya teishoku yakitori",
    table: EBONY,
    view: [-60, 0, 0, 1.15],
    draw: (pen) => {
        const dish = plate(pen, 310, OATMEAL);
        lettuce(dish, 9, 180);
        scatter(dish, 10, 165).forEach((place) => chunk(place, FRIED, 66));
        citrus(dish.at(170, 150, -40));
        beer(pen.at(430, -130));
        edamame(pen.at(450, 130));
    },
};

export const gyozaPlate = {
    genres: "gyoza chinese izakaya",
    table: CRIMSON,
    view: [0, 0, -8, 1.2],
    draw: (pen) => {
        row(platter(pen.at(-60, 0), 380, 180, BLACK), 7, 92, 0, 95).forEach(gyoza);
        dip(pen.at(410, 90));
        beer(pen.at(430, -120));
    },
};

export const gyozaPan = {
    genres: "gyoza chinese korean",
    table: OAK,
    view: [-30, 0, 0, 1.1],
    draw: (pen) => {
        const pan = pot(pen, 350);
        circle(pan, 12, 185).forEach(gyoza);
        scallions(pan, 40, 56);
        dip(pen.at(450, 190));
    },
};
