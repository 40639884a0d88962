import { diningDayOf, japanTime } from "./time.js";

const MEALS = [
    { meal: "lateNight", from: "00:00" },
    { meal: "breakfast", from: "05:00" },
    { meal: "lunch", from: "10:30" },
    { meal: "dinner", from: "16:30" },
];

export const mealAt = (time) => MEALS.findLast(({ from }) => time >= from).meal;

// Slots as the API sends them, in order of time, as [{meal, slots}]. Before 05:00, today has two
// late nights: the rest of last night, and its own.
export const groupByMeal = (slots) => {
    const groups = {};
    for (const slot of slots) {
        const start = Date.parse(slot.start);
        const meal = mealAt(japanTime(start));
        (groups[`${diningDayOf(start)} ${meal}`] ??= { meal, slots: [] }).slots.push(slot);
    }
    return Object.values(groups);
};
