import {
    charred,
    ease,
    edged,
    layered,
    marbled,
    mottled,
    ramp,
    ringed,
    striped,
} from "../relief/paints.js";
import { roe } from "./garnish.js";
import { rice } from "./staples.js";

export const TUNA = striped(mottled(60, "#a3121f", "#c92a35"), "#e0646a", 24, {
    slant: 0.7,
    width: 0.1,
    strength: 0.4,
});
export const TORO = marbled(mottled(50, "#e0606a", "#ee8c8a"), "#fbd9d0", 0.17);
export const SALMON = striped(mottled(60, "#f2601e", "#fb8438"), "#ffdcbc", 21, {
    slant: 0.8,
    width: 0.13,
});
export const BREAM = striped(
    ramp(["#f4e4d4", "#f3dac8", "#efc4b4", "#cc5560"], ({ v }) => 0.5 - v * 0.55),
    "#fdf3ea",
    17,
    { slant: 0.6, strength: 0.5 },
);
export const PRAWN = striped("#fbe2cc", "#f0521e", 24, { width: 0.7, strength: 0.95 });
const BATTER = {
    paint: mottled(22, "#dc9f3c", "#f2cc74", "#fbe9b0"),
    rough: 8,
    ragged: 15,
    bump: 5,
    grain: 15,
    gloss: 0.5,
};

export const sashimi = (pen, paint, form) =>
    pen.shape({
        w: 76,
        h: 34,
        square: 4.5,
        bend: 5,
        rough: 2,
        tall: 18,
        bevel: 10,
        bump: 0.7,
        grain: 22,
        gloss: 0.9,
        paint,
        ...form,
    });

export const nigiri = (pen, paint) => {
    rice(pen, 76, 42, { tall: 14 });
    sashimi(pen.at(0, -4), paint, {
        w: 100,
        h: 39,
        square: 3.4,
        bevel: 26,
        relief: ({ u }) => 14 * (1 - u * u),
    });
};

export const gunkan = (pen) =>
    roe(
        pen
            .shape({
                w: 78,
                h: 48,
                square: 2.6,
                tall: 34,
                bevel: 4,
                rough: 1.5,
                paint: edged("#b8380a", "#141d10", 0.86),
            })
            .at(0, 0),
        36,
        58,
        30,
    );

export const maki = (pen, paint) => {
    rice(
        pen.shape({ w: 52, square: 2.3, tall: 30, bevel: 4, paint: "#141d10" }).at(0, 0, 0, 0.8),
        48,
        48,
        { tall: 2 },
    );
    pen.shape({ w: 20, square: 3, rough: 3, tall: 5, bevel: 5, gloss: 0.9, paint });
};

const tail = (pen) =>
    [-20, 20].forEach((turn) =>
        pen
            .at(0, 0, turn)
            .at(26, 0)
            .shape({
                w: 36,
                h: 12,
                taper: 0.4,
                tall: 8,
                gloss: 0.9,
                paint: ramp(["#f59a5c", "#e8481c", "#b8240e"], ({ u }) => 0.5 + u / 2),
            }),
    );

export const friedPrawn = (pen, coat = BATTER) => {
    tail(pen.at(138, 14, 14));
    pen.shape({ w: 150, h: 34, square: 2.8, taper: -0.2, bend: 16, tall: 32, ...coat });
};

export const prawn = (pen) => {
    tail(pen.at(50, 34, 62, 0.65));
    pen.shape({
        w: 60,
        h: 24,
        taper: -0.3,
        bend: 38,
        square: 2.6,
        tall: 20,
        gloss: 1,
        relief: ({ p }) => Math.sin(p / 3.8),
        paint: PRAWN,
    });
};

export const mussel = (pen) => {
    pen.shape({
        w: 66,
        h: 34,
        taper: 0.35,
        tall: 10,
        bevel: 4,
        gloss: 1,
        relief: ({ out }) => 12 * out * out,
        paint: ringed("#c5cbd4", "#9aa6b8", "#3a4460", "#101018"),
    });
    pen.at(8, 0).shape({
        w: 38,
        h: 19,
        taper: 0.3,
        rough: 3,
        ragged: 14,
        tall: 13,
        gloss: 1,
        paint: ringed("#f8ae58", "#ee8a30", "#a04c18"),
    });
};

export const scallop = (pen) =>
    pen.shape({
        w: 54,
        rough: 3,
        tall: 32,
        bevel: 16,
        bump: 1.4,
        grain: 14,
        gloss: 1,
        paint: ringed(
            mottled(14, "#c9802c", "#efc478"),
            mottled(12, "#8e4412", "#dc9c40"),
            mottled(12, "#a85a1a", "#e8b45c"),
            "#f9ecd2",
        ),
    });

export const eel = (pen, w = 230) =>
    pen.shape({
        w,
        h: 72,
        square: 6,
        rough: 5,
        tall: 20,
        bevel: 22,
        bump: 2.2,
        grain: 20,
        gloss: 1.15,
        relief: ({ y, p }) => 1.1 * Math.sin(p / 4.5) - 6 * ease(11, 0, Math.abs(y)),
        paint: layered(
            charred(
                striped(mottled(50, "#9c4210", "#d0802a"), "#6a280a", 28, { strength: 0.45 }),
                0.4,
                30,
            ),
            "#54200a",
            ({ y }) => 0.7 * ease(8, 0, Math.abs(y)),
        ),
    });

export const grilledSalmon = (pen) =>
    pen.shape({
        w: 180,
        h: 58,
        taper: -0.35,
        bend: 26,
        square: 3.4,
        rough: 4,
        tall: 28,
        bevel: 16,
        bump: 1.4,
        grain: 16,
        gloss: 0.8,
        paint: layered(
            charred(
                striped(mottled(50, "#ee7c3c", "#f7a468"), "#fcd8b0", 22, {
                    slant: 0.6,
                    width: 0.1,
                }),
                0.2,
            ),
            charred("#9a948a", 0.6, 14),
            ({ v }) => ease(-0.7, -0.8, v),
        ),
    });
