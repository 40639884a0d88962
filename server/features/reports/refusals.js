import { refusal } from "../../http/refusal.js";

export const restaurantGone = refusal(404, "restaurantGone", {
    en: "That restaurant is not listed at the moment, so it cannot take a report.",
    ja: "このお店は現在掲載されていないため、レポートを投稿できません。",
});
