import { client } from "./client";

const pathOf = (id) => `/restaurants/${encodeURIComponent(id)}`;

export const fetchRestaurant = (id) => client.get(pathOf(id));

export const fetchRestaurantReports = (id, { cursor, signal }) =>
    client.get(`${pathOf(id)}/reports`, { params: { cursor }, signal });
