import { client } from "./client";
import { listingUrl } from "./listings";

const dayUrl = (id, date) => `${listingUrl(id)}/days/${encodeURIComponent(date)}`;

export const fetchCalendar = (id) => client.get(`${listingUrl(id)}/slot-calendar`);

export const savePattern = (id, pattern) => client.put(`${listingUrl(id)}/slot-pattern`, pattern);

export const deletePattern = (id) => client.delete(`${listingUrl(id)}/slot-pattern`);

export const fetchDay = (id, date) => client.get(dayUrl(id, date));

export const changeDay = (id, date, changes) => client.patch(dayUrl(id, date), changes);

export const resetDay = (id, date) => client.post(`${dayUrl(id, date)}/reset`, {});

export const addSlot = (id, slot) => client.post(`${listingUrl(id)}/slots`, { slots: [slot] });

export const changeSlot = (slotId, changes) => client.patch(`/manager/slots/${slotId}`, changes);

export const adjustSeats = (slotId, change) =>
    client.post(`/manager/slots/${slotId}/seats`, { change });

export const removeSlot = (slotId) => client.delete(`/manager/slots/${slotId}`);
