import { client } from "./client";

export const fetchRestaurant = (id) => client.get(`/restaurants/${encodeURIComponent(id)}`);
