import { between, jitter, pick, times } from "../random.js";
import { ease, edged, layered, mottled, ringed, spoked } from "../relief/paints.js";
import { circle, polar, scatter } from "./arrange.js";
import { cup, WHITE } from "./tableware.js";

const sprinkle = (paints, form) => (pen, count, w, h) =>
    scatter(pen, count, w, h).forEach((bit) =>
        bit.shape({ tall: 2, ...form, paint: pick(paints) }),
    );

const hollow =
    (radius) =>
    ({ x, y }) =>
        Math.hypot(x * 0.85, y) - radius;

export const sesame = sprinkle(["#f6e6bd", "#e8cd94"], { w: 4.6, h: 2.5, taper: 0.3 });
export const pepper = sprinkle(["#23160f", "#4a2f1c"], { w: 1.9, rough: 1, ragged: 3 });
export const chilli = sprinkle(["#c3260f", "#e2561a", "#7f170b"], {
    w: 2.6,
    h: 1.8,
    rough: 1,
    ragged: 3,
});
export const herbs = sprinkle(["#2f6a1c", "#4c8a26", "#27511a"], {
    w: 4,
    h: 2.4,
    rough: 2,
    ragged: 5,
});
export const sugar = sprinkle(["#fffdf8"], { w: 1.3, tall: 0.4 });
export const scallions = sprinkle(["#4c9a2a", "#7dbb3f", "#cfe5a0", "#3a8424"], {
    w: 12,
    h: 10,
    tall: 5,
    bevel: 2.5,
    rough: 1,
    ragged: 14,
    trim: hollow(5.5),
    gloss: 0.7,
});
export const crumbs = sprinkle(["#f3d48a", "#e8b85c"], { w: 7, tall: 6, rough: 3, ragged: 9 });
export const noriShreds = sprinkle(["#131c12", "#1f2b18"], { w: 30, h: 2.6, square: 9 });
export const bonito = sprinkle([mottled(14, "#b9784a", "#ecc39a"), "#dba97c"], {
    w: 22,
    h: 11,
    bend: 8,
    rough: 6,
    ragged: 14,
    bump: 4,
    grain: 22,
    gloss: 0.1,
    opacity: 0.88,
});
export const redGinger = sprinkle(["#d8233a", "#ec4450"], {
    w: 20,
    h: 3.6,
    square: 6,
    tall: 4,
    gloss: 0.9,
});
export const pickledGinger = sprinkle([mottled(30, "#f3b8a4", "#fbe0c8")], {
    w: 34,
    h: 20,
    rough: 6,
    ragged: 26,
    tall: 5,
    bump: 6,
    grain: 36,
    gloss: 0.9,
    opacity: 0.92,
});
export const roe = sprinkle([ringed("#c92a06", "#ff7a14", "#e0480a")], {
    w: 11,
    tall: 10,
    lift: 5,
    gloss: 1.3,
});
export const blueberries = sprinkle([ringed("#15152c", "#46528a", "#333c70", "#262a55")], {
    w: 16,
    tall: 16,
});
export const cherryTomatoes = sprinkle(
    [ringed("#f2502a", "#cf1f10"), ringed("#f2502a", "#cf1f10"), ringed("#ffc531", "#f09a12")],
    { w: 25, tall: 24, gloss: 1.1 },
);
export const corn = sprinkle(["#fbd23c", "#f6c022"], {
    w: 10,
    h: 8,
    square: 3,
    taper: 0.25,
    tall: 7,
    gloss: 0.9,
});

/** Thin curled shreds in a heap: cabbage, daikon, sprouts. */
export const shreds = (pen, w, paints, radius = 2.2) =>
    scatter(pen, Math.round((w * w) / (radius * 14)), w * 0.72).forEach((shred, i, all) => {
        const curl = jitter(w * 0.3);
        shred.strand((t) => [(t - 0.5) * w * 0.9, curl * Math.sin(t * Math.PI)], {
            radius,
            paint: pick(paints),
            lift: 8 + (i / all.length) * w * 0.22 + between(0, 10),
        });
    });

export const cabbage = (pen, w) => shreds(pen, w, ["#e4efbc", "#cfe59a", "#f1f5d8", "#a9d06c"]);

const veined = (paint, vein) =>
    layered(
        paint,
        vein,
        ({ x, y }) =>
            0.55 *
            Math.max(
                ease(2, 0.4, Math.abs(y)),
                ease(0.93, 1, Math.sin((x - Math.abs(y)) / 3.6)) * 0.7,
            ),
    );

export const leaf = (pen, w, form) =>
    pen.shape({
        w,
        h: w * 0.6,
        square: 1.6,
        taper: -0.25,
        tall: 5,
        gloss: 0.55,
        bump: 1,
        grain: 20,
        relief: ({ v }) => w * 0.08 * Math.sin(Math.abs(v) * 2.6),
        paint: veined(mottled(50, "#27701f", "#4c9a2c"), "#9ccb62"),
        ...form,
    });

export const shiso = (pen, w = 95) =>
    leaf(pen, w, { h: w * 0.75, rough: 5, ragged: 8, gloss: 0.25 });
export const sprig = (pen, w = 26) =>
    circle(pen, 4, w * 0.8, 330).forEach((place) => leaf(place, w * between(0.8, 1.1)));

export const lettuce = (pen, count, w, h) =>
    scatter(pen, count, w, h).forEach((place) =>
        leaf(place, 72, {
            square: 2,
            h: 52,
            rough: 11,
            ragged: 22,
            bump: 7,
            grain: 42,
            lift: between(6, 20),
            paint: veined(
                ringed("#d5e88f", "#8fc440", pick(["#4f9a26", "#62a92c", "#3c8424"])),
                "#e6f2b8",
            ),
        }),
    );

export const rosemary = (pen) => {
    pen.strand((t) => [t * 170 - 85, 0], { radius: 2.5, paint: "#6a5a2c" });
    times(30, (i) =>
        pen
            .at(i * 6 - 75, i % 2 ? 11 : -11, (i % 2 ? 38 : -38) + jitter(14))
            .shape({ w: 19, h: 3.2, tall: 4, paint: pick(["#3c6630", "#5a8444"]) }),
    );
};

export const citrus = (pen, { flesh = "#f4d84e", rind = "#f2c81c", whole = false } = {}) =>
    pen.shape({
        w: 62,
        tall: 18,
        bevel: 7,
        bump: 0.7,
        grain: 8,
        gloss: 0.9,
        trim: whole ? undefined : ({ y }) => y + 4,
        paint: edged(
            edged(spoked(mottled(9, flesh, flesh, "#fbf0a8"), "#fdf8dc", 9, 0.07), "#fdf8dc", 0.8),
            rind,
            0.92,
        ),
    });

export const lime = (pen, whole) => citrus(pen, { flesh: "#bcd65c", rind: "#3f8c1e", whole });

export const dollop = (pen, w, paint) =>
    pen.shape({ w, paint, tall: w * 0.7, rough: w * 0.16, ragged: 20, bump: 2.4, grain: 11 });
export const wasabi = (pen) => dollop(pen, 28, mottled(8, "#8fb83c", "#b9d666"));

export const sauce = (pen, w, h, paint) =>
    pen.shape({ w, h, paint, rough: h * 0.13, ragged: h * 1.3, tall: 4, bevel: 8, gloss: 1.1 });

export const drizzle = (pen, w, h, turns, paint, radius = 4) =>
    pen.strand(
        (t) => [
            (t * 2 - 1) * w,
            Math.sin(t * turns * 2 * Math.PI) * h * Math.sqrt(1 - (t * 1.8 - 0.9) ** 2),
        ],
        { radius, paint, gloss: 0.9 },
    );

export const blossom = (pen, w, paint, heart = "#f6d24a") => {
    times(5, (i) =>
        pen
            .beside(...polar(w * 0.55, i * 0.4 * Math.PI), i * 72)
            .shape({ w: w * 0.52, h: w * 0.42, tall: 6, lift: 6, paint, gloss: 0.6 }),
    );
    pen.shape({ w: w * 0.2, tall: 4, paint: heart });
};

export const SOY = ringed("#1f0b05", "#2e1006", "#6e2e0c");

export const dip = (pen, paint = SOY, glaze = WHITE) => cup(pen, 78, glaze, paint);
