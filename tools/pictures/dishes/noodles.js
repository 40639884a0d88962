import { circle, row, scatter } from "../parts/arrange.js";
import {
    chilli,
    corn,
    crumbs,
    dip,
    lime,
    noriShreds,
    redGinger,
    scallions,
    sesame,
    shiso,
    shreds,
    SOY,
    sprig,
    wasabi,
} from "../parts/garnish.js";
import { chashu, chunk, gyoza, roastSlice, SIMMERED, slice } from "../parts/meat.js";
import { friedPrawn } from "../parts/seafood.js";
import { greenTea, pickles } from "../parts/sides.js";
import { broth, halfEgg, leek, noodles, nori, pumpkin, tofu, yolk } from "../parts/staples.js";
import {
    CRIMSON,
    EBONY,
    HINOKI,
    INDIGO,
    MOSS,
    OAK,
    PAINTED,
    SLATE,
    STONE,
    WALNUT,
} from "../parts/tables.js";
import {
    BANDED,
    BLACK,
    bowl,
    box,
    CELADON,
    chopsticks,
    CLAY,
    COBALT,
    cup,
    LACQUER,
    OATMEAL,
    plate,
    platter,
    STRIPED,
    VERMILION,
    WHITE,
} from "../parts/tableware.js";
import { edged, mottled, striped } from "../relief/paints.js";

const RAMEN = { crimp: 2.5, bundles: 44 };
const UDON = { paints: ["#faf2dc", "#f5ead0"], radius: 10, bundles: 20 };
const SOBA = { paints: ["#b39c78", "#a28a68", "#c4af8c"], radius: 4, bundles: 70 };

const noodleSoup = (pen, glaze, paint, kind) => {
    const inside = bowl(pen, 370, glaze);
    noodles(inside, 290, { ...kind, tall: 36 });
    return inside.pour({ radius: 345, depth: 27, clarity: 6, paint });
};

const ramenToppings = (soup) => {
    row(soup.at(130, -215, 28), 2, 80).forEach(nori);
    row(soup.at(-175, 0), 3, 12, 92).forEach(chashu);
    row(soup.at(185, 60), 2, -30, 112, -25).forEach(halfEgg);
};

const fishCake = (pen) =>
    pen.shape({
        w: 58,
        tall: 12,
        bevel: 4,
        trim: ({ y }) => 14 - y,
        paint: edged("#fdf9f0", "#f2739a", 0.82),
    });

export const ramenShoyu = {
    genres: "ramen chinese",
    table: CRIMSON,
    view: [-30, 0, -8, 1.1],
    draw: (pen) => {
        const soup = noodleSoup(pen, BANDED, broth("#6e3210", "#a05a1c", "#e0a440"), RAMEN);
        ramenToppings(soup);
        row(soup.at(0, 200), 5, 24, 0, 100).forEach((shoot) =>
            slice(shoot, { paint: mottled(20, "#b67c34", "#dcae62"), gloss: 0.9 }, 58, 13),
        );
        scallions(soup, 46, 66);
        chopsticks(pen.at(460, 40), "#d9b67c");
    },
};

export const ramenTonkotsu = {
    genres: "ramen",
    table: HINOKI,
    view: [-130, 0, 12, 1.05],
    draw: (pen) => {
        const soup = noodleSoup(pen, BLACK, broth("#e2c592", "#f3e2bc", "#d9a040"), {
            radius: 3.8,
            bundles: 56,
        });
        ramenToppings(soup);
        redGinger(soup.at(0, 195), 34, 36);
        scallions(soup, 70, 80);
        sesame(soup, 110, 230);
        row(platter(pen.at(550, -100), 140, 260, COBALT), 5, 0, 80).forEach(gyoza);
    },
};

export const ramenMiso = {
    genres: "ramen",
    table: SLATE,
    view: [60, 20, -40, 1.3],
    draw: (pen) => {
        const soup = noodleSoup(pen, VERMILION, broth("#c07c2c", "#dfa652", "#d8500f"), RAMEN);
        ramenToppings(soup);
        corn(soup.at(0, 160), 80, 74);
        scallions(soup.at(10, -50), 44, 62);
        tofu(soup.at(10, 60, 20), "#fbe88e", 32);
        chilli(soup, 120, 200);
    },
};

export const tantanmen = {
    genres: "ramen chinese",
    table: STONE,
    view: [40, 0, 0, 1.12],
    draw: (pen) => {
        const soup = noodleSoup(pen, COBALT, broth("#c8380e", "#e8903c", "#a81806"), RAMEN);
        row(soup.at(-170, -50), 3, 20, 56, 200).forEach((green) => shiso(green, 80));
        scatter(soup.at(10, -10), 130, 92).forEach((mince) =>
            chunk(mince, { ...SIMMERED, rough: 3, bump: 2 }, 13),
        );
        halfEgg(soup.at(170, 110, -40));
        shreds(soup.at(10, -20), 56, ["#f6f6e2", "#e2eec0"], 1.8);
        scallions(soup.at(130, -160), 26, 52);
        sesame(soup, 120, 240);
        chopsticks(pen.at(-470, 20, -4));
    },
};

export const udonKitsune = {
    genres: "udon",
    table: INDIGO,
    view: [-50, 0, 0, 1.05],
    draw: (pen) => {
        const soup = noodleSoup(pen, OATMEAL, mottled(150, "#b47a28", "#d09c44"), UDON);
        row(soup.at(-90, -50), 2, 90, 90, -30).forEach((pouch) =>
            slice(
                pouch,
                {
                    paint: mottled(22, "#b86c1c", "#e2a444"),
                    rough: 4,
                    bump: 2.2,
                    grain: 14,
                    gloss: 0.95,
                    square: 8,
                },
                120,
                76,
            ),
        );
        row(soup.at(160, -110), 2, 36, 44, 30).forEach(fishCake);
        scallions(soup.at(130, 110), 50, 70);
        chilli(soup.at(130, 110), 60, 70);
        chopsticks(pen.at(470, 20), "#d9b67c");
    },
};

export const udonBeef = {
    genres: "udon",
    table: OAK,
    view: [70, 0, 0, 1.15],
    draw: (pen) => {
        const soup = noodleSoup(pen, BLACK, mottled(150, "#8e5418", "#b87c2c"), UDON);
        scatter(soup.at(-130, 10), 13, 80, 130).forEach((beef) => slice(beef, SIMMERED, 66, 28));
        crumbs(soup.at(120, 140), 80, 70);
        scallions(soup.at(120, -110), 56, 70);
        yolk(soup.at(30, 0), 50);
        pickles(pen.at(-470, -150));
        greenTea(pen.at(-470, 120));
    },
};

export const udonTempura = {
    genres: "udon tempura",
    table: WALNUT,
    view: [-40, 10, 0, 1.2],
    draw: (pen) => {
        const soup = noodleSoup(pen, STRIPED, mottled(150, "#a86c20", "#c8923c"), UDON);
        row(soup.at(-150, 110), 2, 40, 36, -20).forEach(fishCake);
        row(soup.at(10, -50), 2, 40, 84, -24).forEach((place) =>
            friedPrawn(place.at(0, 0, 0, 1.2)),
        );
        scallions(soup.at(70, 160), 44, 62);
        pickles(pen.at(470, 170));
    },
};

const sobaTray = (pen, glaze) => {
    const mat = box(pen, 290, 280, glaze)
        .shape({
            w: 256,
            h: 246,
            square: 24,
            tall: 5,
            bevel: 3,
            gloss: 0.2,
            paint: striped("#dcc088", "#6e4e24", 13, { width: 0.12 }),
        })
        .at(0, 0);
    noodles(mat, 240, { ...SOBA, tall: 36 });
    noriShreds(mat, 44, 56);
};

export const sobaZaru = {
    genres: "soba japanese vegetarian",
    table: HINOKI,
    view: [0, 0, -5, 1.1],
    draw: (pen) => {
        sobaTray(pen.at(-150, 0), VERMILION);
        cup(pen.at(290, -110), 112, STRIPED, SOY);
        const dish = plate(pen.at(290, 140), 104, COBALT);
        scallions(dish.at(-28, 0), 26, 34);
        wasabi(dish.at(42, 6));
        chopsticks(pen.at(470, 30));
    },
};

export const sobaTempura = {
    genres: "soba tempura",
    table: MOSS,
    view: [0, 0, 6],
    draw: (pen) => {
        sobaTray(pen.at(250, -10), LACQUER);
        const dish = plate(pen.at(-300, -70), 240, OATMEAL);
        shiso(dish.at(-50, -90, -120));
        pumpkin(dish.at(20, 120, -20));
        row(dish, 2, 30, 76, -30).forEach((place) => friedPrawn(place));
        scallions(cup(pen.at(-190, 290), 100, CELADON, SOY), 8, 40);
    },
};

export const sobaDuck = {
    genres: "soba",
    table: EBONY,
    view: [30, 0, 0, 1.15],
    draw: (pen) => {
        const soup = noodleSoup(pen, CLAY, broth("#5e2c0e", "#8a4c18", "#d09a3c"), SOBA);
        circle(soup.at(0, 0, 120), 5, 160, 150).forEach((place) =>
            roastSlice(place.at(0, 0, 90), 80),
        );
        row(soup.at(150, 30), 4, 10, 56, 70).forEach(leek);
        sprig(soup.at(10, 0), 38);
        chilli(dip(pen.at(-460, 170), WHITE, CELADON), 160, 30);
        chopsticks(pen.at(440, 20), "#d9b67c");
    },
};

export const pho = {
    genres: "vietnamese thai",
    table: PAINTED,
    view: [-30, 0, 0, 1.1],
    draw: (pen) => {
        const soup = noodleSoup(pen, WHITE, broth("#b98a3c", "#d6b064", "#efd27c"), {
            ...UDON,
            radius: 6,
            bundles: 36,
        });
        row(soup.at(-110, -50), 4, 44, -36, -20).forEach((place) => roastSlice(place, 84));
        shreds(soup.at(130, 110), 100, ["#f8f4dc", "#efe6b4"], 4);
        scatter(soup.at(110, -40), 4, 70).forEach((place) => sprig(place, 32));
        scallions(soup, 40, 220);
        lime(soup.at(-110, 150, 20));
        row(plate(pen.at(480, -130), 120, OATMEAL), 2, 20, 56, 20).forEach((place) => lime(place));
    },
};
