import { client } from "./client";

const pathOf = (restaurantId) => `/restaurants/${encodeURIComponent(restaurantId)}`;

export const fetchSlots = (restaurantId, date) =>
    client.get(`${pathOf(restaurantId)}/slots`, { params: { date } });

export const fetchDays = (restaurantId) => client.get(`${pathOf(restaurantId)}/days`);
