import { row, scatter } from "../parts/arrange.js";
import {
    blossom,
    bonito,
    citrus,
    dip,
    drizzle,
    herbs,
    lettuce,
    pepper,
    redGinger,
    rosemary,
    sauce,
    scallions,
    sesame,
    sprig,
} from "../parts/garnish.js";
import {
    chunk,
    GLAZED,
    roastSlice,
    SALTED,
    SEARED,
    SIMMERED,
    skewer,
    slice,
    WAGYU,
} from "../parts/meat.js";
import { beer, kimchi, redWine, riceBowl, sake } from "../parts/sides.js";
import {
    asparagus,
    broccoli,
    broth,
    enoki,
    friedEgg,
    leek,
    napa,
    potato,
    shiitake,
    tofu,
    yolk,
} from "../parts/staples.js";
import { EBONY, GINGHAM, HINOKI, INDIGO, OAK, SLATE, STONE, WALNUT } from "../parts/tables.js";
import {
    BLACK,
    board,
    CELADON,
    chopsticks,
    COBALT,
    grill,
    IRON,
    OATMEAL,
    plate,
    platter,
    pot,
    WHITE,
} from "../parts/tableware.js";
import { mottled } from "../relief/paints.js";

export const yakinikuGrill = {
    genres: "yakiniku korean",
    table: EBONY,
    view: [-60, 0, 0, 1.15],
    draw: (pen) => {
        scatter(grill(pen, 380), 11, 270).forEach((place, i) =>
            i % 5 === 1 ? shiitake(place) : slice(place, i % 2 ? SEARED : WAGYU),
        );
        kimchi(plate(pen.at(480, -110), 100, WHITE));
        dip(pen.at(470, 110));
    },
};

export const wagyuPlatter = {
    genres: "yakiniku shabushabu sukiyaki teppanyaki",
    table: HINOKI,
    view: [0, 0, -5, 1.1],
    draw: (pen) => {
        const dish = platter(pen, 490, 270, BLACK);
        lettuce(dish.at(330, 0), 6, 60, 150);
        for (const y of [-100, 100])
            row(dish.at(-80, y), 7, 88, 0, 100).forEach((place) => slice(place, WAGYU, 92, 50));
        citrus(dish.at(340, 0));
    },
};

export const kalbi = {
    genres: "yakiniku korean",
    table: STONE,
    view: [50, 0, 0, 1.2],
    draw: (pen) => {
        const dish = plate(pen, 320, BLACK);
        lettuce(dish, 12, 210);
        scatter(dish, 12, 160).forEach((place) => slice(place, SEARED));
        sesame(dish, 90, 170);
        scallions(dish, 16, 50);
        kimchi(plate(pen.at(-430, -110), 100, CELADON));
        riceBowl(pen.at(-440, 160));
    },
};

export const yakitoriMixed = {
    genres: "yakitori izakaya",
    table: OAK,
    view: [-50, 0, -8, 1.1],
    draw: (pen) => {
        row(platter(pen, 420, 240, BLACK), 6, 122, 0, 90).forEach((stick, i) =>
            skewer(stick, 5, (place, n) =>
                i % 3 === 0 && n % 2 ? leek(place) : chunk(place, i % 2 ? SALTED : GLAZED, 46),
            ),
        );
        beer(pen.at(530, -80));
    },
};

export const tsukune = {
    genres: "yakitori izakaya",
    table: INDIGO,
    view: [0, 0, 6, 1.25],
    draw: (pen) => {
        const dish = plate(pen, 420, CELADON, 280);
        row(dish.at(-70, 0), 3, 0, 108, 180).forEach((stick) =>
            skewer(stick, 4, (place) => chunk(place, GLAZED, 52)),
        );
        sesame(dish.at(-70, 0), 50, 150);
        yolk(dip(dish.at(230, 0)));
        sake(pen.at(400, -240));
    },
};

export const steakBoard = {
    genres: "steak french teppanyaki bar",
    table: SLATE,
    view: [-50, 0, -7, 1.1],
    draw: (pen) => {
        const top = board(pen, 420, 250);
        row(top.at(-90, -170), 3, 10, 24).forEach(asparagus);
        row(top.at(-70, 30), 8, 62, 0, 12).forEach((place) => roastSlice(place, 125));
        pepper(top, 140, 300, 150);
        scatter(top.at(300, 20), 6, 60, 140).forEach((place) => potato(place));
        rosemary(top.at(60, 185));
        redWine(pen.at(530, -120));
    },
};

export const hamburgSteak = {
    genres: "steak yoshoku burger",
    table: GINGHAM,
    view: [0, 0, 10, 1.15],
    draw: (pen) => {
        const pan = pot(pen, 350);
        sauce(pan.at(-60, 0), 210, 180, "#4a1c0a");
        pan.at(-60, 0).shape({ ...SEARED, w: 175, h: 140, tall: 50 });
        friedEgg(pan.at(-40, -20));
        row(pan.at(210, -50), 2, 0, 84).forEach(broccoli);
        scatter(pan.at(150, 150), 4, 60).forEach((place) => potato(place));
    },
};

const okonomiyaki = (pen) => {
    pen.shape({ ...SALTED, w: 280, rough: 14, tall: 30, bevel: 40 });
    sauce(pen, 240, 240, mottled(50, "#4a1c0a", "#7c3812"));
    drizzle(pen, 225, 225, 7, "#fbf0cc", 5);
    herbs(pen, 300, 220);
    bonito(pen, 34, 90);
    redGinger(pen.at(130, 130), 20, 30);
};

export const okonomiyakiGriddle = {
    genres: "okonomiyaki teppanyaki",
    table: SLATE,
    view: [-40, 0, 25, 1.25],
    draw: (pen) => {
        okonomiyaki(pen);
        beer(pen.at(350, -220));
    },
};

export const okonomiyakiEgg = {
    genres: "okonomiyaki",
    table: OAK,
    view: [-30, 0, -12, 1.1],
    draw: (pen) => {
        okonomiyaki(plate(pen, 360, COBALT));
        friedEgg(pen.at(-30, -20));
        scallions(pen.at(110, -90), 40, 70);
        chopsticks(pen.at(450, 80));
    },
};

const hotpot = (pen, glaze, paint, meat) => {
    const soup = pot(pen, 390, glaze).pour({ radius: 365, depth: 20, paint }).at(0, 0);
    row(soup.at(-50, -210), 4, 70).forEach(napa);
    row(soup.at(-240, 0), 3, 0, 84).forEach((place) => tofu(place));
    row(soup.at(-40, 230), 5, 50).forEach(leek);
    enoki(soup.at(200, -130, 40));
    scatter(soup.at(220, 100), 3, 76).forEach(shiitake);
    scatter(soup, 9, 110).forEach((place) => slice(place, meat));
    blossom(soup.at(-170, 160), 40, "#f2701e");
    sprig(soup.at(130, 210), 36);
};

export const sukiyaki = {
    genres: "sukiyaki hotpot shabushabu japanese",
    table: WALNUT,
    view: [-40, 0, -15, 1.1],
    draw: (pen) => {
        hotpot(pen, IRON, broth("#4a200a", "#7c4014", "#c98c34"), WAGYU);
        yolk(dip(pen.at(420, 290), "#f3e2a8"));
    },
};

export const shabushabu = {
    genres: "shabushabu hotpot sukiyaki",
    table: INDIGO,
    view: [0, 0, 160, 1.25],
    draw: (pen) => {
        hotpot(pen, OATMEAL, broth("#cfae68", "#e6cf94", "#f6e6b0"), WAGYU);
    },
};

export const kimchiPot = {
    genres: "hotpot korean",
    table: HINOKI,
    view: [0, 0, 30, 1.15],
    draw: (pen) => {
        hotpot(pen, BLACK, broth("#b8240a", "#e05a18", "#f59a2c"), SIMMERED);
        scallions(pen, 30, 70);
    },
};
