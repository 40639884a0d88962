import { client } from "./client";
import { listingUrl } from "./listings";

const CHANGE_PATHS = { noShow: "no-show", restaurantCancel: "cancel" };

const pathOf = (id) => `/manager/bookings/${encodeURIComponent(id)}`;

// `list` is "requests", "unmarked" or, for a day's sheet, "bookings".
export const fetchIncoming = (restaurantId, list, { signal, ...params }) =>
    client.get(`${listingUrl(restaurantId)}/${list}`, { params, signal });

export const fetchGuestBooking = (id) => client.get(pathOf(id));

export const changeGuestBooking = ({ id, change, reason }) =>
    client.post(`${pathOf(id)}/${CHANGE_PATHS[change] ?? change}`, { reason });
