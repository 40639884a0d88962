import { client, sentOnce } from "./client";

export const listingUrl = (id) => `/manager/restaurants/${encodeURIComponent(id)}`;

export const fetchListings = ({ signal, ...params }) =>
    client.get("/manager/restaurants", { params, signal });

export const fetchListing = (id) => client.get(listingUrl(id));

export const fetchPreview = (id) => client.get(`${listingUrl(id)}/preview`);

export const publishListing = (id) => client.post(`${listingUrl(id)}/publish`, {});

export const saveSchedule = (id, schedule) => client.put(`${listingUrl(id)}/hours`, schedule);

// A `collection` is "restaurants", or a restaurant's "photos", "courses" or "coupons".
export const addRecord = ({ collection, restaurantId }, record, key) =>
    client.post(
        `${restaurantId ? listingUrl(restaurantId) : "/manager"}/${collection}`,
        record,
        sentOnce(key),
    );

export const changeRecord = (collection, id, changes) =>
    client.patch(`/manager/${collection}/${id}`, changes);

export const deleteRecord = (collection, id) => client.delete(`/manager/${collection}/${id}`);

export const fetchNearbyStations = (pin) => client.get("/places/nearest", { params: pin });
