import { ease, edged, layered, mottled, ringed } from "../relief/paints.js";
import { row, scatter } from "./arrange.js";
import { scallions, sesame } from "./garnish.js";
import { rice, tofu } from "./staples.js";
import {
    BLACK,
    bowl,
    CELADON,
    cup,
    OATMEAL,
    plate,
    STRIPED,
    VERMILION,
    WHITE,
} from "./tableware.js";

export const riceBowl = (pen) => rice(bowl(pen, 140, STRIPED), 108, 108, { tall: 46 });

export const misoSoup = (pen) => {
    const soup = cup(pen, 128, VERMILION, mottled(60, "#b07c34", "#d6ac62"));
    scatter(soup, 5, 70).forEach((weed) =>
        weed.shape({
            w: 26,
            h: 14,
            rough: 7,
            ragged: 20,
            tall: 2,
            gloss: 1,
            paint: "#2c421c",
            opacity: 0.85,
        }),
    );
    scatter(soup.at(0, 0, 70), 6, 66).forEach((cube) => tofu(cube, undefined, 14));
    scallions(soup, 9, 56);
};

export const pickles = (pen) => {
    const dish = plate(pen, 84, CELADON);
    row(dish.at(-8, -20), 3, 20).forEach((place) =>
        place.shape({
            w: 22,
            h: 28,
            tall: 8,
            bevel: 4,
            gloss: 0.8,
            paint: ringed("#fbe268", "#f0c228"),
        }),
    );
    row(dish.at(8, 26), 3, 22).forEach((place) =>
        place.shape({
            w: 20,
            tall: 8,
            bevel: 4,
            gloss: 0.8,
            paint: edged(ringed("#e6eeb4", "#b4d070"), "#2a5a1c", 0.85),
        }),
    );
};

export const kimchi = (pen) => {
    scatter(pen, 13, 46).forEach((piece) =>
        piece.shape({
            w: 36,
            h: 22,
            square: 3,
            rough: 6,
            ragged: 22,
            tall: 9,
            bump: 3,
            grain: 20,
            gloss: 1,
            paint: mottled(26, mottled(4, "#a01808", "#dc3c10"), "#e8601c", "#f6c078"),
        }),
    );
    sesame(pen, 14, 36);
};

export const edamame = (pen) =>
    scatter(bowl(pen, 135, BLACK), 17, 66).forEach((pod) =>
        pod.shape({
            w: 52,
            h: 14,
            bend: 9,
            tall: 12,
            relief: ({ u }) => 3 * Math.cos(u * 10),
            paint: mottled(40, "#5a9a2a", "#95c548"),
        }),
    );

export const greenTea = (pen) => cup(pen, 76, OATMEAL, ringed("#8a9c28", "#a9b63c", "#cfd070"));

export const sake = (pen) =>
    cup(
        pen,
        58,
        WHITE,
        layered(
            "#f1eed8",
            "#2c4c9c",
            ({ out }) => ease(0, 0.3, -Math.cos(out * 21)) * ease(0.62, 0.58, out),
        ),
    );

const glass = (pen, w, paint, fill) => {
    pen.shape({
        w,
        tall: 30,
        bevel: 4,
        gloss: 1.3,
        opacity: 0.28,
        paint: "#e9f0f2",
        relief: ({ out }) => 26 * out ** 4,
    });
    pen.shape({
        w,
        tall: 4,
        bevel: 3,
        lift: 54,
        gloss: 1.3,
        opacity: 0.6,
        paint: "#ffffff",
        trim: ({ x, y }) => Math.hypot(x, y) - w + 5,
    });
    return pen.shape({ w: w * fill, tall: 8, bevel: 12, gloss: 1.2, paint }).at(0, 0);
};

export const beer = (pen) =>
    glass(pen, 96, edged(mottled(5, "#f3e4bc", "#fffaea", "#fffdf4"), "#e39c18", 0.9), 0.92);
export const redWine = (pen) => glass(pen, 100, ringed("#2c040c", "#4c0714", "#8e1428"), 0.78);
export const whiteWine = (pen) => glass(pen, 100, ringed("#e3c45c", "#ecd684", "#f5e9b4"), 0.78);

export const onTheRocks = (pen, deep, pale) => {
    const drink = glass(pen, 120, ringed(pale, deep, deep), 0.9);
    scatter(drink, 4, 62).forEach((ice) =>
        ice.shape({
            w: 36,
            square: 5,
            rough: 3,
            tall: 12,
            bevel: 12,
            bump: 2,
            grain: 40,
            gloss: 1.4,
            opacity: 0.6,
            paint: ringed(deep, pale, pale, "#ffffff"),
        }),
    );
    return drink;
};

// The height of a heart-shaped hill, whose contour lines make the rings of poured milk.
const heart = ({ x, y }) => Math.hypot(x, y * 1.15 + Math.abs(x) * 0.65 - 14);

export const latte = (pen, glaze = WHITE) => {
    const saucer = plate(pen, 160, glaze);
    saucer
        .at(122, 30, 14)
        .shape({ w: 34, h: 14, square: 4, tall: 34, bevel: 10, gloss: 0.9, paint: glaze });
    cup(
        saucer,
        112,
        glaze,
        layered(
            ringed("#cf9552", "#c08040", "#8a4a1c"),
            "#fcf3e0",
            (spot) =>
                ease(60, 55, heart(spot)) *
                (1 - 0.75 * ease(0.5, 1, Math.sin(heart(spot) / 2.2)) * ease(20, 30, heart(spot))),
        ),
    );
};
