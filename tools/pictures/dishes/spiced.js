import { circle, scatter } from "../parts/arrange.js";
import {
    chilli,
    citrus,
    dip,
    dollop,
    drizzle,
    lettuce,
    lime,
    redGinger,
    scallions,
    sesame,
    shreds,
    sprig,
} from "../parts/garnish.js";
import { chunk, cutlet, GLAZED, SIMMERED, slice } from "../parts/meat.js";
import { greenTea, kimchi, onTheRocks, riceBowl } from "../parts/sides.js";
import { broth, potato, rice, tofu, yolk } from "../parts/staples.js";
import { CRIMSON, EBONY, INDIGO, MOSS, OAK, WALNUT } from "../parts/tables.js";
import {
    BLACK,
    bowl,
    COBALT,
    cup,
    IRON,
    OATMEAL,
    plate,
    spoon,
    steamer,
    STRIPED,
    WHITE,
} from "../parts/tableware.js";
import { charred, ease, mottled, ringed } from "../relief/paints.js";

const curryRice = (dish) => {
    dish.pour({ radius: 310, depth: 10, ripple: 0.9, paint: mottled(60, "#6e340c", "#9c5616") });
    rice(dish.at(-110, -20), 150, 190, { tall: 36 });
    redGinger(dish.at(-170, -120), 24, 26);
};

export const curryBeef = {
    genres: "curry yoshoku cafe",
    table: INDIGO,
    view: [-30, 0, 0, 1.15],
    draw: (pen) => {
        const dish = plate(pen, 360, WHITE);
        curryRice(dish);
        scatter(dish.at(150, 20), 10, 85, 170).forEach((place, i) =>
            i % 2 ? chunk(place, SIMMERED, 38) : potato(place, i % 4 ? "#e2661a" : "#dca844"),
        );
        spoon(pen.at(440, 0));
    },
};

export const curryKatsu = {
    genres: "curry tonkatsu",
    table: OAK,
    view: [30, 0, 10, 1.2],
    draw: (pen) => {
        const dish = plate(pen, 360, OATMEAL);
        curryRice(dish);
        cutlet(dish.at(30, 30, -35));
        spoon(pen.at(-430, 60));
    },
};

export const butterChicken = {
    genres: "indian curry thai",
    table: MOSS,
    view: [0, 0, 0, 1.1],
    draw: (pen) => {
        const gravy = cup(pen.at(-210, 0), 270, BLACK, mottled(60, "#c8480e", "#e87c22"));
        scatter(gravy, 8, 160).forEach((place) => chunk(place, GLAZED, 42));
        drizzle(gravy, 130, 120, 3, "#fdf3dc");
        sprig(gravy);
        plate(pen.at(300, 0), 220, COBALT, 330)
            .at(0, 0, 95)
            .shape({
                w: 280,
                h: 140,
                taper: 0.4,
                rough: 8,
                tall: 18,
                bevel: 30,
                bump: 8,
                grain: 80,
                paint: charred(mottled(50, "#e8bc6c", "#f8e6b8"), 0.3, 50),
            });
    },
};

export const mapoTofu = {
    genres: "chinese",
    table: EBONY,
    view: [-70, 0, 0, 1.15],
    draw: (pen) => {
        const stew = cup(pen, 330, STRIPED, broth("#8c1806", "#c8400e", "#ee7c1a"));
        scatter(stew, 26, 230).forEach((place) =>
            tofu(place, mottled(50, "#e8863c", "#f8dcac"), 32),
        );
        scatter(stew, 70, 240).forEach((place) => dollop(place, 9, "#6e2c10"));
        scallions(stew, 36, 130);
        chilli(stew, 200, 220);
        riceBowl(pen.at(470, 90));
    },
};

export const soupDumplings = {
    genres: "chinese gyoza",
    table: CRIMSON,
    view: [-50, 0, 0, 1.15],
    draw: (pen) => {
        const basket = steamer(pen, 340);
        lettuce(basket, 12, 210);
        [...circle(basket, 6, 180), basket].forEach((place) =>
            place.shape({
                w: 82,
                tall: 48,
                rough: 2,
                gloss: 0.8,
                paint: ringed("#fbf3de", "#ecd6a8"),
                relief: ({ u, v, out }) =>
                    14 * out * (1 - out) * Math.sin(Math.atan2(v, u) * 14 + out * 7) +
                    14 * ease(0.25, 0, out),
            }),
        );
        dip(pen.at(440, 90));
        greenTea(pen.at(440, -110));
    },
};

export const cocktails = {
    genres: "bar",
    table: WALNUT,
    view: [0, 0, 0, 1.45],
    draw: (pen) => {
        citrus(onTheRocks(pen.at(-260, -20), "#b8200c", "#f2702c").at(30, 20), {
            flesh: "#f9a028",
            rind: "#ee7a10",
        });
        const mojito = onTheRocks(pen.at(0, 40), "#a9c868", "#e6f2c4");
        lime(mojito.at(-30, 20), true);
        sprig(mojito.at(30, -30));
        onTheRocks(pen.at(260, -30), "#a8540c", "#efb040");
    },
};

export const bibimbap = {
    genres: "korean",
    table: OAK,
    view: [-60, 0, 0, 1.15],
    draw: (pen) => {
        const dish = bowl(pen, 330, IRON);
        rice(dish, 260);
        const [beef, pickle, ...greens] = circle(dish, 6, 165).map((place) => place.at(0, 0));
        greens.forEach((place, i) =>
            shreds(place, 90, [["#f2801e", "#3f8424", "#f6eab8", "#8a5228"][i]], 4),
        );
        scatter(beef, 9, 56).forEach((place) => slice(place, SIMMERED, 44, 20));
        kimchi(pickle);
        yolk(dish, 58);
        sesame(dish, 90, 220);
        kimchi(plate(pen.at(450, 60), 105, WHITE));
    },
};
