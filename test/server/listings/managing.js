import { everyDay } from "@soraseki/dev/demo/records.js";

export const PROFILE = {
    name: "炭火 とり風",
    genres: ["yakitori"],
    budgetBand: "upTo5000",
    phone: "03-1234-5678",
    address: "東京都新宿区西新宿1丁目",
    lat: 35.6895,
    lng: 139.7,
};

// A signed-in manager, with the calls that most tests need.
export const managerOf = (api, as = api.given.user({ role: "manager" })) => {
    const ok = (line, body) => api.ok(line, { as, body });
    const create = (fields) => ok("POST /manager/restaurants", { ...PROFILE, ...fields });
    const publish = ({ id }) => ok(`POST /manager/restaurants/${id}/publish`);
    return {
        ...as,
        ok,
        call: (line, body) => api.call(line, { as, body }),
        create,
        publish,
        view: ({ id }) => ok(`GET /manager/restaurants/${id}`),
        createAndPublish: async () => {
            const draft = await create();
            await ok(`PUT /manager/restaurants/${draft.id}/hours`, {
                hours: everyDay("17:00", "23:00"),
            });
            return publish(draft);
        },
    };
};
