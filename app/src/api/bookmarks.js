import { client } from "./client";

export const fetchBookmarks = ({ cursor, signal }) =>
    client.get("/bookmarks", { params: { cursor }, signal });

export const fetchSavedIds = async () => (await client.get("/bookmarks/ids")).items;

export const setBookmark = ({ id, saved }) =>
    client({ method: saved ? "put" : "delete", url: `/bookmarks/${encodeURIComponent(id)}` });
