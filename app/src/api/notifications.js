import { client } from "./client";

export const fetchNotifications = ({ signal, ...params }) =>
    client.get("/notifications", { params, signal });

export const markRead = (id) => client.post(`/notifications/${encodeURIComponent(id)}/read`);

export const markAllRead = (upTo) => client.post("/notifications/read", { upTo });
