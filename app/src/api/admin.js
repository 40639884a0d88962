import { client } from "./client";

const urlOf = (path) => `/admin/${path.map(encodeURIComponent).join("/")}`;

// `path` is such as ["users", id, "points"].
export const fetchForAdmin = (path, { signal, ...params }) =>
    client.get(urlOf(path), { params, signal });

export const decide = ({ kind, id, decision, reason }) =>
    client.post(urlOf([kind, id, decision]), { reason });
