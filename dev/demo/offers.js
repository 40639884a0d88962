import { addDays } from "@soraseki/domain/time.js";
import { inTurn } from "./catalogue.js";

const PRICE_BY_BAND = [900, 2400, 3800, 7800, 14000];

// Written in both languages, as restaurants that welcome visitors do.
export const coursesFor = ({ cuisine: { band, dish } }) =>
    [
        {
            name: `${dish[1]} / ${dish[0]}`,
            priceYen: PRICE_BY_BAND[band],
            minParty: 1,
            maxParty: 8,
            description: "What we are known for. 当店の看板メニューです。",
        },
        band > 0 && {
            name: "Party course / 宴会コース",
            priceYen: PRICE_BY_BAND[band] + 2000,
            minParty: 4,
            maxParty: 20,
            description: "Plates to share, with two hours of drinks. 大皿料理と2時間飲み放題。",
        },
    ].filter(Boolean);

const COUPONS = [
    {
        title: "First drink free / 1杯無料",
        conditions:
            "One drink for each guest who orders food. Not with other offers.\nお食事をご注文の方に1杯ずつ。他の割引との併用不可。",
        mustMentionAtBooking: true,
    },
    {
        title: "10% off / 10%割引",
        conditions:
            "Show this before you pay. Up to six guests.\nお会計前にご提示ください。6名様まで。",
    },
    {
        title: "Free dessert / デザート無料",
        conditions:
            "Show this when you order. One for each guest.\nご注文時にご提示ください。お一人様1品。",
    },
];

export const couponsFor = ({ number }, today) =>
    Array.from({ length: inTurn([2, 0, 1, 1, 0], number) }, (_, turn) => ({
        ...inTurn(COUPONS, number + turn),
        validFrom: addDays(today, -90),
        validTo: addDays(today, 180 + (number % 60)),
    }));
