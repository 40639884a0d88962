import { between, jitter, pick } from "../random.js";
import { lettering, outline, oval, put, rect, repeat } from "./shapes.js";

export const TIMBER = "#4a2a18";
export const PAPER = "#fbeecf";

const glow = (y) => oval(0, y, 170, 170, "url(#glow)");

const downwards = (y, size, words) =>
    repeat(words.length, 0, y, 0, (i) => lettering(0, i * size * 1.05, size, "#24140c", words[i]));

export const shade = (y, h) => rect(0, y, 1200, h, "url(#shade)");

export const boards = (y, h, fill) =>
    rect(0, y, 1200, h, fill) +
    repeat(30, 0, y, 40, () => rect(0, 0, 38, h, pick(["#ffffff08", "#ffffff12", "#0000000c"]))) +
    shade(y, 90);

export const lantern = (fill, words) =>
    glow(110) +
    rect(-2, 0, 4, 50, TIMBER) +
    rect(-24, 40, 48, 140, "#1c1210", 4) +
    oval(0, 110, 52, 64, fill) +
    oval(0, 110, 46, 58, "url(#glow)") +
    downwards(104, 36, words);

export const pendant = (fill) =>
    glow(170) +
    rect(-2, 0, 4, 120, "#222") +
    oval(0, 166, 18, 18, "#fff6d8") +
    outline("M-56 165a56 54 0 0 1 112 0z", fill);

const bottle = () =>
    put(
        0,
        0,
        outline(
            "M-15 0v-62l10-20v-26h10v26l10 20v62z",
            pick(["#2c5a34", "#8a4416", "#c8882c", "#2c5878", "#701c20"]),
        ) +
            rect(-12, -48, 24, 30, PAPER) +
            rect(-3, -43, 6, 20, TIMBER),
        between(0.8, 1),
    );

export const shelf = (count) =>
    rect(0, -118, count * 44, 118, "#f6b85a55") +
    repeat(count, 22, 0, 44, bottle) +
    rect(-8, 0, count * 44 + 16, 12, TIMBER);

export const menuStrips = (dishes) =>
    repeat(
        dishes.length,
        0,
        0,
        76,
        (i) =>
            rect(-27, 5, 62, 200, "#0003") +
            rect(-31, 0, 62, 200, PAPER) +
            downwards(48, 38, dishes[i]),
    );

export const stool = (fill) =>
    outline("M-40 0l-14 150h12l14-150h56l14 150h12l-14-150z", "#24140c") +
    rect(-58, -18, 116, 32, fill, 15);

export const setting = () =>
    oval(0, 0, 56, 7, "#0003") +
    outline("M-46-40q4 40 46 40t46-40z", pick(["#a92317", "#27488c", PAPER])) +
    oval(0, -40, 45, 9, "#e8b45c") +
    oval(6, -43, 16, 5, "#5a9a2a") +
    rect(62, -38, 26, 38, "#8db5a2", 6);

export const plant = () =>
    rect(-3, -150, 6, 100, TIMBER) +
    repeat(
        60,
        0,
        -160,
        0,
        () =>
            `<g transform="rotate(${jitter(180)})">${oval(between(10, 56), 0, 20, 9, pick(["#2f6a34", "#4c8a3c", "#74a84c"]))}</g>`,
    ) +
    outline("M-38-66h76l-10 66h-56z", "#b0603a");

export const panes = (columns, rows, size, fill) =>
    rect(-8, -8, columns * size + 12, rows * size + 12, TIMBER) +
    repeat(columns, 0, 0, size, () =>
        repeat(rows, 0, 0, 0, (i) => rect(0, i * size, size - 4, size - 4, fill)),
    );

const wineGlass = () =>
    outline("M-14-62q-4 30 12 34v25h-9v3h22v-3h-9v-25q16-4 12-34z", "#ffffffbb") +
    outline("M-13-46q2 16 13 16t13-16z", "#8e1428");

export const tableForTwo = (cloth) =>
    oval(0, 170, 190, 14, "#0003") +
    [-1, 1]
        .map((side) =>
            outline(
                `M${side * 175}-50v220h${side * -11}v-85h${side * -58}v85h${side * -11}v-102h${side * 69}v-118z`,
                TIMBER,
            ),
        )
        .join("") +
    rect(-8, 0, 16, 170, "#24140c") +
    rect(-112, 0, 224, 58, cloth, 6) +
    repeat(2, -62, 0, 124, wineGlass) +
    bottle();
