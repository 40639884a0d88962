import { clouds, jitter } from "../random.js";
import {
    charred,
    ease,
    edged,
    layered,
    marbled,
    mottled,
    ringed,
    striped,
} from "../relief/paints.js";
import { row } from "./arrange.js";

export const GLAZED = {
    paint: charred(mottled(36, "#8c3a10", "#c26c20", "#e09c44"), 0.36),
    rough: 6,
    ragged: 34,
    bump: 3,
    grain: 26,
    gloss: 1.1,
};
export const SALTED = {
    ...GLAZED,
    paint: charred(mottled(30, "#d9963e", "#f0cf94"), 0.36, 26),
    gloss: 0.8,
};
export const CRUMBED = {
    paint: mottled(60, mottled(6, "#9a4c10", "#dc9632"), mottled(6, "#cc8226", "#f7cd72")),
    rough: 4,
    ragged: 8,
    bump: 3,
    grain: 9,
    gloss: 0.4,
};
export const FRIED = {
    paint: mottled(26, "#8a3c0e", "#c47420", mottled(6, "#cf8428", "#f0c470")),
    rough: 11,
    ragged: 42,
    bump: 6,
    grain: 25,
    gloss: 0.65,
};
export const SEARED = {
    paint: striped(mottled(24, "#5e2810", "#96491e", "#b4672c"), "#22100a", 40, { slant: 0.6 }),
    rough: 5,
    bump: 1.8,
    grain: 16,
    gloss: 0.95,
};
export const WAGYU = {
    paint: marbled(mottled(50, "#b01c26", "#d4404a"), "#fbe0d6", 0.2),
    rough: 4,
    bump: 1,
    grain: 30,
    gloss: 0.65,
};
export const SIMMERED = {
    paint: marbled(mottled(40, "#6b3418", "#9c5a30"), "#d9aa70", 0.16),
    rough: 12,
    ragged: 30,
    bump: 6,
    grain: 36,
    gloss: 1,
};

export const slice = (pen, material, w = 78, h = 44) =>
    pen.shape({ w, h, square: 4.5, tall: 13, bevel: 9, bend: jitter(7), ...material });

export const chunk = (pen, material, w = 58) =>
    pen.shape({ w, h: w * 0.84, square: 2.5, tall: w * 0.66, ...material });

/** A slice of roast, pink inside its crust. */
export const roastSlice = (pen, h = 105) =>
    pen.shape({
        w: 38,
        h,
        square: 3.2,
        rough: 4,
        tall: 16,
        bevel: 8,
        bump: 1,
        grain: 12,
        gloss: 0.8,
        relief: ({ u }) => -7 * u,
        paint: edged(
            ringed(
                mottled(12, "#b02a30", "#d4524e"),
                mottled(12, "#c03c3c", "#dc6a5e"),
                "#cf7a68",
                "#94603f",
            ),
            mottled(9, "#2e140a", "#70361a"),
            0.87,
        ),
    });

export const chashu = (pen) =>
    pen.shape({
        w: 92,
        h: 84,
        rough: 5,
        tall: 13,
        bevel: 8,
        bump: 1,
        grain: 14,
        gloss: 0.85,
        paint: edged(
            charred(
                layered(mottled(14, "#cf9070", "#e3b394"), "#f7e4c4", ({ out, u, v, p, q }) =>
                    ease(0.2, 0.8, Math.sin(out * 12 + Math.atan2(v, u) + clouds(p, q, 50) * 1.5)),
                ),
                0.14,
                44,
            ),
            mottled(16, "#5e2a10", "#a25a24"),
            0.91,
        ),
    });

export const skewer = (pen, count, drawPiece) => {
    pen.beside(40, 0).shape({
        w: 235,
        h: 4.5,
        square: 10,
        tall: 5,
        lift: 12,
        paint: mottled(80, "#c9a064", "#e8cc98"),
    });
    row(pen, count, 310 / count).forEach(drawPiece);
};

/** A breaded cutlet in strips, each leaning to show the meat. */
export const cutlet = (pen) =>
    row(pen, 6, 66).forEach((strip, i) => {
        const h = 118 * Math.sqrt(1 - ((i - 2.5) / 3.4) ** 2);
        strip.beside(-15, 0).shape({
            w: 23,
            h: h - 3,
            square: 4,
            tall: 30,
            bevel: 20,
            lift: 8,
            bump: 0.6,
            paint: layered(mottled(20, "#efd2b4", "#f8ead2"), CRUMBED.paint, ({ v }) =>
                ease(0.8, 0.88, Math.abs(v)),
            ),
        });
        strip
            .beside(6, 0)
            .shape({ ...CRUMBED, w: 25, h, square: 5, tall: 20, bevel: 14, lift: 26 });
    });

export const gyoza = (pen) => {
    pen.shape({
        w: 104,
        h: 42,
        bend: 20,
        square: 1.9,
        tall: 24,
        rough: 3,
        ragged: 16,
        gloss: 0.9,
        relief: ({ x, v }) => 3 * Math.sin(x / 4.5) * ease(0, -0.8, v),
        paint: mottled(40, "#ecd6a4", "#f8ecd0"),
    });
    pen.at(0, 9).shape({
        w: 88,
        h: 27,
        bend: 17,
        tall: 4,
        bevel: 4,
        rough: 3,
        ragged: 14,
        bump: 1,
        grain: 9,
        gloss: 0.8,
        paint: ringed(
            mottled(16, "#6e2e0c", "#c47420"),
            mottled(13, "#9a4a12", "#e0a03c"),
            "#efc670",
        ),
    });
};
