import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { CUISINES } from "./cuisines.js";
import { DISTRICTS } from "./districts.js";
import { HOUSE_NAMES } from "./names.js";
import { RHYTHMS } from "./rhythms.js";

export const inTurn = (choices, turn) => choices[turn % choices.length];

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// A sunflower's spiral scatters them evenly, up to about 550 m out.
const spotIn = ({ lat, lng, address }, turn) => {
    const reach = 0.0012 * Math.sqrt(turn + 0.5);
    const block = address.startsWith("京都") ? "" : `${(turn % 2) + 1}丁目`;
    return {
        lat: lat + reach * Math.sin(turn * GOLDEN_ANGLE),
        lng: lng + reach * Math.cos(turn * GOLDEN_ANGLE),
        // 架空 means "fictional".
        address: `${address}${block} 架空ビル${(turn % 4) + 1}F`,
    };
};

// By place in each run of 17; the others book instantly.
const BOOKING_STYLES = {
    7: "request",
    10: "request",
    12: "phone",
    13: "request",
    15: "phone",
    16: "request",
};

// The demo's restaurants, the same at every run.
export const planCatalogue = () => {
    const namesUsed = {};
    const spots = DISTRICTS.flatMap((district) =>
        Array.from({ length: district.restaurants }, (_, turn) => spotIn(district, turn)),
    );
    return spots.map((spot, number) => {
        const cuisine = inTurn(CUISINES, number);
        const round = Math.floor(number / CUISINES.length);
        const { tradition, prefix } = cuisine;
        namesUsed[tradition] ??= 0;
        const house = inTurn(HOUSE_NAMES[tradition], namesUsed[tradition]++);
        const bookingStyle = BOOKING_STYLES[number % 17] ?? "instant";
        return {
            number,
            round,
            cuisine,
            rhythm: RHYTHMS[inTurn(cuisine.rhythms, round)],
            profile: {
                ...spot,
                name: `${prefix[0]} ${house[0]}`,
                nameLatin: `${prefix[1]} ${house[1]}`,
                nameKana: house[2],
                genres: cuisine.genres,
                budgetBand: BUDGET_BANDS[cuisine.band],
                // No exchange in Japan starts with 1, so these ring nobody.
                phone: `+81${spot.address.startsWith("東京") ? 3 : 6}1234${String(number).padStart(4, "0")}`,
                onlineBooking: bookingStyle !== "phone",
                instantBooking: bookingStyle === "instant",
                trending: [0, 2, 4, 5, 13].includes(number) || number % 17 === 16,
            },
        };
    });
};
