import { startApi } from "../../support/api.js";

// The API with a signed-in admin.
export const startOffice = (test) => {
    const api = startApi(test);
    const admin = api.given.user({ role: "admin", displayName: "Admin" });
    const read = (path, query) => api.ok(`GET /admin/${path}`, { as: admin, query });
    const line = (kind, { id }, decision) => `POST /admin/${kind}/${id}/${decision}`;
    const request = (reason) => ({ as: admin, body: reason && { reason } });
    return {
        ...api,
        admin,
        read,
        find: async (path, query) => (await read(path, query)).items,
        readAll: async (path, query) => {
            const items = [];
            let cursor;
            do {
                const page = await read(path, { ...query, ...(cursor && { cursor }) });
                items.push(...page.items);
                cursor = page.nextCursor;
            } while (cursor);
            return items;
        },
        decide: (kind, record, decision, reason) =>
            api.ok(line(kind, record, decision), request(reason)),
        attempt: (kind, record, decision, reason) =>
            api.call(line(kind, record, decision), request(reason)),
    };
};
