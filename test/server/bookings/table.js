import { startApi } from "../../support/api.js";

// One restaurant with one slot, by default 8 seats at 19:00 on the day that the clock stands in.
export const startTable = (
    test,
    { start = "2027-01-08 19:00", seats = 8, restaurant: profile, ...options } = {},
) => {
    const api = startApi(test, options);
    const { call, db, given, ok } = api;
    const restaurant = given.restaurant(profile);
    const { manager } = restaurant;
    const slot = given.slot(restaurant, start, seats);
    const diner = given.user({ displayName: "Aoi", phone: "+819012345678" });

    const tryBooking = ({ as = diner, headers, ...fields } = {}) =>
        call("POST /bookings", { as, headers, body: { slotId: slot.id, partySize: 2, ...fields } });

    return {
        ...api,
        restaurant,
        manager,
        slot,
        diner,
        tryBooking,
        book: async (fields) => {
            const { status, body } = await tryBooking(fields);
            if (status !== 201) throw new Error(`Booking gave ${status}: ${body.message}`);
            return body;
        },
        cancel: ({ id }, as = diner) => call(`POST /bookings/${id}/cancel`, { as }),
        manage: (action, { id }, body) =>
            call(`POST /manager/bookings/${id}/${action}`, { as: manager, body }),
        reread: ({ id }) => ok(`GET /bookings/${id}`, { as: diner }),
        inbox: async (as = diner) => (await ok("GET /notifications", { as })).items,
        seatsTaken: () =>
            db.prepare("SELECT seatsTaken FROM slots WHERE id = ?").pluck().get(slot.id),
    };
};

export const BY_REQUEST = { restaurant: { instantBooking: false } };

export const refusalOf = ({ status, body }) => `${status} ${body.code}`;

export const each = (records, field) => records.map((record) => record[field]);
