import { client } from "./client";

export const fetchSlots = (restaurantId, date) =>
    client.get(`/restaurants/${encodeURIComponent(restaurantId)}/slots`, { params: { date } });
