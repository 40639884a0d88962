import { japanTime } from "@soraseki/domain/time.js";
import { startApi } from "../../support/api.js";
import { isoAt } from "../../support/time.js";

const spelled = (slots, figure) =>
    slots.map((slot) => `${japanTime(Date.parse(slot.start))}×${slot[figure]}`).join(" ");

// An API with one restaurant, and short ways to do what its manager and its diners do.
export const startRestaurant = (t, { now, ...fields } = {}) => {
    const api = startApi(t, { now });
    const restaurant = api.given.restaurant(fields);
    const as = restaurant.manager;
    const base = `/manager/restaurants/${restaurant.id}`;
    const day = (date) => api.ok(`GET ${base}/days/${date}`, { as });
    const slotsOnSale = async (date) =>
        (await api.ok(`GET /restaurants/${restaurant.id}/slots?date=${date}`)).items;

    return {
        ...api,
        restaurant,
        as,
        base,
        day,
        slotsOnSale,
        // As "18:00×4 20:00×2": the seats left for a diner, or the seats in all for the manager.
        onSale: async (date) => spelled(await slotsOnSale(date), "seatsLeft"),
        stocked: async (date) => spelled((await day(date)).slots, "seatsTotal"),
        addSlot: async (time, seatsTotal) => {
            const body = { slots: [{ start: isoAt(time), seatsTotal }] };
            return (await api.ok(`POST ${base}/slots`, { as, body })).items[0];
        },
        changeSlot: (slot, body) => api.call(`PATCH /manager/slots/${slot.id}`, { as, body }),
        removeSlot: (slot) => api.call(`DELETE /manager/slots/${slot.id}`, { as }),
        changeDay: (date, body) => api.ok(`PATCH ${base}/days/${date}`, { as, body }),
        savePattern: (body) => api.ok(`PUT ${base}/slot-pattern`, { as, body }),
        book: (slot, partySize = 2) =>
            api.call("POST /bookings", {
                as: api.given.user(),
                body: { slotId: slot.id, partySize },
            }),
    };
};
