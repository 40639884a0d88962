import { japanTime } from "./time.js";

// In the order of a dining day.
const MEALS = [
    { meal: "breakfast", from: "05:00" },
    { meal: "lunch", from: "10:30" },
    { meal: "dinner", from: "16:30" },
    { meal: "lateNight", from: "23:00" },
];

export const mealAt = (time) => (MEALS.findLast(({ from }) => time >= from) ?? MEALS.at(-1)).meal;

// A dining day's slots as the API sends them, as [{meal, slots}] without the empty meals.
export const groupByMeal = (slots) =>
    MEALS.map(({ meal }) => ({
        meal,
        slots: slots.filter(({ start }) => mealAt(japanTime(Date.parse(start))) === meal),
    })).filter((group) => group.slots.length > 0);
