import { between, clouds, jitter, noise, pick, times } from "../random.js";
import { charred, ease, edged, layered, mottled, ringed, striped } from "../relief/paints.js";
import { polar, scatter } from "./arrange.js";

const EGG_NOODLES = ["#f3d57c", "#eec964", "#f7e094"];

/** A mound of separate grains. */
export const rice = (pen, w, h = w, { paints = ["#fbf8ef", "#f5f0e2"], tall = 26 } = {}) => {
    pen.shape({
        w,
        h,
        tall: 3,
        lift: 0,
        paint: paints[0],
        relief: ({ out }) => tall * (1 - out * out),
    });
    scatter(pen, Math.round((w * h) / 22), w, h).forEach((grain, i, all) =>
        grain.shape({
            w: 10,
            h: 4.8,
            tall: 4.5,
            lift: (tall * i) / all.length + between(1, 5),
            paint: pick(paints),
            gloss: 0.7,
        }),
    );
};

/** Noodles in loose bundles that curl round the middle. */
export const noodles = (
    pen,
    w,
    { paints = EGG_NOODLES, radius = 5, bundles = 34, tall = 26, crimp = 0 } = {},
) =>
    scatter(pen, bundles, w * 0.46).forEach((bundle, index) => {
        const curve = between(0.28, 0.52) * w;
        const lift = tall * (0.55 + (0.7 * index) / bundles) + radius;
        times(4, (i) => {
            const [start, drift] = [jitter(0.4), jitter(radius * 2)];
            bundle.strand(
                (t) =>
                    polar(
                        curve - i * radius * 2.1 + drift * t + crimp * Math.sin(t * 34 + start * 9),
                        start + t * 3.2,
                    ),
                { radius, paint: pick(paints), lift: lift + jitter(2), gloss: 0.8 },
            );
        });
    });

/** Broth with beads of fat on it. */
export const broth = (deep, pale, fat) =>
    layered(
        mottled(150, deep, pale),
        fat,
        ({ p, q }) =>
            0.6 * ease(0.72, 0.8, noise(p / 17, q / 17) * 0.8 + 0.4 * noise(p / 90, q / 90)),
    );

export const yolk = (pen, w = 40) =>
    pen.shape({ w, tall: w * 0.6, paint: ringed("#ffb514", "#fb9c0a", "#ee7c06"), gloss: 1.2 });

export const halfEgg = (pen) => {
    pen.shape({
        w: 72,
        h: 55,
        taper: 0.12,
        tall: 20,
        bevel: 12,
        gloss: 0.7,
        paint: edged("#fbf4e2", "#c9924e", 0.95),
    });
    pen.at(6, 0).shape({
        w: 37,
        h: 33,
        rough: 2,
        tall: 3,
        bump: 1.4,
        grain: 26,
        gloss: 1.2,
        paint: ringed("#e86604", "#f58a0a", "#f9a41a", "#fbcd58"),
    });
};

export const friedEgg = (pen) =>
    yolk(
        pen.shape({
            w: 100,
            rough: 11,
            ragged: 80,
            tall: 9,
            bevel: 14,
            bump: 1.4,
            grain: 30,
            gloss: 0.8,
            paint: edged("#fcf9f0", mottled(9, "#b8702a", "#f2d79c"), 0.95),
        }),
    );

export const omeletteSlice = (pen) =>
    pen.shape({
        w: 34,
        h: 62,
        square: 4,
        tall: 28,
        bevel: 10,
        rough: 2,
        bump: 0.6,
        paint: layered(
            "#fbd650",
            "#e2a02c",
            ({ out, p, q }) => 0.6 * Math.sin(out * 19 + clouds(p, q, 30) * 2),
        ),
    });

export const nori = (pen) =>
    pen.shape({
        w: 72,
        h: 105,
        square: 24,
        tall: 4,
        bevel: 2,
        rough: 1,
        bump: 0.7,
        grain: 6,
        gloss: 0.35,
        paint: mottled(7, "#0f170e", "#24331b"),
    });

export const tofu = (pen, paint = "#f8f0da", w = 44) =>
    pen.shape({
        w,
        h: w * 0.85,
        square: 8,
        tall: w * 0.5,
        bevel: 7,
        rough: 1.5,
        bump: 0.5,
        gloss: 0.7,
        paint,
    });

export const shiitake = (pen) => {
    const cut = ({ x, y, out }) =>
        ease(2, -1, Math.min(Math.abs(x), Math.abs(y)) - 9 * (1 - out * 1.5));
    pen.shape({
        w: 48,
        tall: 26,
        rough: 2,
        bump: 0.7,
        gloss: 0.7,
        relief: (spot) => -5 * cut(spot),
        paint: layered(ringed("#3e1f10", "#5a3018", "#8a5a30"), "#f0dcb4", cut),
    });
};

export const leek = (pen) =>
    pen.shape({
        w: 23,
        h: 48,
        square: 6,
        tall: 22,
        rough: 1,
        gloss: 0.8,
        paint: charred(
            striped(mottled(70, "#f1f0c8", "#a9c958"), "#7fa83c", 8, { strength: 0.4 }),
            0.25,
        ),
    });

export const napa = (pen) =>
    pen.shape({
        w: 52,
        h: 82,
        square: 3,
        rough: 7,
        ragged: 20,
        tall: 12,
        bump: 3,
        grain: 22,
        gloss: 0.6,
        paint: striped(
            layered("#f6f5d8", "#9cc648", ({ v }) => ease(0.5, -0.8, v)),
            "#fbfbea",
            15,
        ),
    });

export const enoki = (pen) =>
    times(46, () => {
        const [x, y] = [jitter(52), between(-85, -40)];
        pen.strand((t) => [x * (0.3 + 0.7 * t), 70 + (y - 70) * t], {
            radius: 2.8,
            paint: "#f3e7c4",
            lift: between(14, 26),
        });
        pen.at(x, y).shape({ w: 6.5, tall: 7, paint: "#f8ebc6" });
    });

export const asparagus = (pen) => {
    pen.shape({
        w: 120,
        h: 10,
        square: 5,
        tall: 12,
        gloss: 0.8,
        paint: charred(mottled(60, "#4f9226", "#8cbc42"), 0.1, 18),
    });
    times(9, (i) =>
        pen
            .at(96 + i * 5, i % 2 ? 4 : -4, jitter(20))
            .shape({ w: 12, h: 6, tall: 4, paint: pick(["#3f7422", "#5b8a30"]) }),
    );
};

export const broccoli = (pen) =>
    scatter(pen, 10, 28).forEach((floret) =>
        floret.shape({
            w: 19,
            tall: 16,
            lift: between(8, 20),
            rough: 2,
            ragged: 6,
            bump: 2.4,
            grain: 6,
            gloss: 0.2,
            paint: mottled(5, "#225a18", "#5c9e30"),
        }),
    );

export const pumpkin = (pen) =>
    pen.shape({
        w: 84,
        h: 22,
        bend: 30,
        square: 2.6,
        tall: 12,
        bevel: 5,
        gloss: 0.6,
        paint: layered(mottled(30, "#f29a14", "#fbbb30"), "#28481c", ({ v }) =>
            ease(-0.55, -0.75, v),
        ),
    });

export const potato = (pen, paint = charred(mottled(30, "#e9ad42", "#f7d983"), 0.2)) =>
    pen.shape({ w: 36, h: 28, square: 2.8, rough: 5, tall: 24, bump: 1, gloss: 0.8, paint });

export const fries = (pen, count, w, h) =>
    scatter(pen, count, w, h).forEach((fry) =>
        fry.shape({
            w: between(60, 95),
            h: 11,
            square: 8,
            bend: jitter(8),
            tall: 11,
            bevel: 5,
            rough: 1,
            bump: 0.6,
            paint: layered(mottled(40, "#eeb545", "#fadb80"), "#b96c1c", ({ u }) =>
                ease(0.7, 1.1, Math.abs(u)),
            ),
        }),
    );
