import { client, sentOnce } from "./client";

const pathOf = (id) => `/bookings/${encodeURIComponent(id)}`;

export const fetchBookings = ({ signal, ...params }) => client.get("/bookings", { params, signal });

export const fetchBooking = (id) => client.get(pathOf(id));

export const createBooking = (draft, key) => client.post("/bookings", draft, sentOnce(key));

export const cancelBooking = (id) => client.post(`${pathOf(id)}/cancel`);
