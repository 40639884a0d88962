// Each vessel returns a pen that stands on its floor.
import { times } from "../random.js";
import { ease, edged, layered, mottled, ringed, spoked, striped } from "../relief/paints.js";
import { HINOKI, OAK } from "./tables.js";

export const WHITE = "#f3f1ec";
export const GILT = edged(WHITE, "#c9a552", 0.985);
export const BLACK = edged(mottled(6, "#17171a", "#2b2a2c"), "#54402f", 0.98);
export const CELADON = edged(mottled(90, "#8db5a2", "#b7d3c0"), "#6d7a58", 0.98);
export const COBALT = ringed("#2d6f96", mottled(30, "#1d4f7e", "#2a6b94"), "#163a66", "#10213f");
export const OATMEAL = edged(
    mottled(4, "#b8a586", "#e6dcc6", "#e9e0cc", "#efe8d8"),
    "#7a5636",
    0.98,
);
export const CLAY = mottled(70, "#5b2e1a", "#8a4a28", "#a5653a");
export const VERMILION = edged("#a92317", "#17100f", 0.95);
export const LACQUER = edged("#181212", "#a02015", 0.975);
export const IRON = mottled(4, "#18181a", "#2e2d2e");
export const STRIPED = edged(
    layered(WHITE, spoked(WHITE, "#27488c", 44, 0.9), ({ out }) => ease(0.76, 0.8, out)),
    "#27488c",
    0.98,
);
export const BANDED = layered(WHITE, spoked("#b9261c", WHITE, 36, 0.25), ({ out }) =>
    ease(0.045, 0.035, Math.abs(out - 0.91)),
);

const vessel = (pen, { depth, floor, lip = 0.97, ...form }) =>
    pen
        .shape({
            tall: 12,
            bevel: 7,
            gloss: 0.75,
            relief: ({ out }) => depth * ease(floor, lip, out),
            ...form,
        })
        .at(0, 0);

export const plate = (pen, w, paint, h = w) =>
    vessel(pen, { w, h, paint, depth: w * 0.05, floor: 0.68, lip: 0.86 });
export const bowl = (pen, w, paint) => vessel(pen, { w, paint, depth: 22 + w * 0.13, floor: 0.72 });
export const platter = (pen, w, h, paint) =>
    vessel(pen, { w, h, paint, square: 9, depth: 12, floor: 0.84 });
export const box = (pen, w, h, paint) =>
    vessel(pen, { w, h, paint, square: 18, depth: 28, floor: 0.91, lip: 0.95, gloss: 0.4 });
export const board = (pen, w, h, paint = OAK) =>
    pen.shape({ w, h, paint, square: 14, tall: 22, bevel: 6, gloss: 0.15 }).at(0, 0);

export const pot = (pen, w, paint = IRON) => {
    for (const side of [-1, 1]) {
        pen.beside(side * w, 0).shape({
            w: w * 0.2,
            h: w * 0.27,
            square: 3,
            tall: 30,
            bevel: 10,
            paint,
            lift: 0,
            trim: ({ x, y }) => Math.hypot(x, y * 0.7) - w * 0.13,
        });
    }
    return vessel(pen, { w, paint, depth: 56, floor: 0.86, lip: 0.95, gloss: 0.45 });
};

export const cup = (pen, w, paint, drink) =>
    bowl(pen, w, paint)
        .pour({ radius: w * 0.93, depth: 14 + w * 0.1, paint: drink, ripple: 0.1 })
        .at(0, 0);

export const steamer = (pen, w) =>
    vessel(pen, {
        w,
        depth: 46,
        floor: 0.86,
        lip: 0.9,
        gloss: 0.15,
        paint: edged(
            striped(HINOKI, "#5d3c1a", 26, { width: 0.1 }),
            layered(HINOKI, "#9c7038", ({ out }) => 0.7 * Math.sin(out * 150)),
            0.85,
        ),
    });

export const grill = (pen, w) => {
    const embers = mottled(70, "#0e0a09", "#171010", "#24140f", "#b8300c", "#ffa030");
    const net = vessel(pen, {
        w,
        depth: 26,
        floor: 0.86,
        lip: 0.9,
        paint: edged(embers, "#7d7770", 0.87),
    });
    for (const turn of [20, 110]) {
        const wires = net.beside(0, 0, turn);
        times(27, (i) => {
            const y = ((i - 13) / 13.5) * w * 0.88;
            wires.beside(0, y).shape({
                w: Math.sqrt((w * 0.88) ** 2 - y * y),
                h: 1.9,
                square: 8,
                tall: 2,
                lift: 4,
                paint: "#8d8780",
                gloss: 0.8,
            });
        });
    }
    return net;
};

export const chopsticks = (pen, paint = "#3a1c12") => {
    pen.at(0, -170).shape({ w: 44, h: 15, square: 3, tall: 14, paint: COBALT, gloss: 1 });
    for (const side of [-1, 1]) {
        pen.beside(side * 13, 0, 90 - side).shape({
            w: 260,
            h: 6,
            square: 12,
            taper: 0.4,
            tall: 7,
            lift: 14,
            paint,
            gloss: 0.6,
        });
    }
};

const STEEL = {
    tall: 6,
    bevel: 6,
    lift: 3,
    gloss: 1,
    paint: mottled(110, "#7d8187", "#c3c6ca", "#eceded"),
};

const handle = (pen) =>
    pen.beside(0, 70, 90).shape({ ...STEEL, w: 150, h: 11, square: 4, taper: 0.45 });

export const fork = (pen) => {
    handle(pen);
    pen.beside(0, -98, -90).shape({ ...STEEL, w: 32, h: 21, square: 3, taper: 0.3 });
    times(4, (i) => pen.beside(i * 13 - 19.5, -150).shape({ ...STEEL, w: 4, h: 50, square: 3 }));
};

export const knife = (pen) => {
    handle(pen);
    pen.beside(-5, -110, 90).shape({ ...STEEL, w: 110, h: 17, square: 2.6, taper: 0.2, bevel: 3 });
};

export const spoon = (pen) => {
    handle(pen);
    pen.beside(0, -125).shape({
        ...STEEL,
        w: 38,
        h: 58,
        bevel: 3,
        relief: ({ out }) => 12 * out * out,
    });
};

export const napkin = (pen, w, h, paint) =>
    pen
        .shape({
            w,
            h,
            paint,
            square: 30,
            rough: 3,
            ragged: 160,
            tall: 4,
            bevel: 4,
            bump: 3,
            grain: 170,
            gloss: 0,
        })
        .at(0, 0);
