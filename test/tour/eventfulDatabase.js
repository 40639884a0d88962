import { seedDemo } from "@soraseki/dev/demo/seed.js";

// The demo's manager gets one more restaurant at each stage.
export const STAGES = { hidden: 28, rejected: 29, waiting: 30, ready: 31 };

const addStages = async (api, { manager, admin }) => {
    const { hidden, rejected, waiting, ready } = STAGES;
    api.db.exec(`
        UPDATE restaurants SET managerId = ${manager.id} WHERE id IN (${Object.values(STAGES)});
        UPDATE restaurants SET status = 'draft', publishedAt = NULL, submittedAt = NULL,
            clearedWithManager = 0 WHERE id IN (${[rejected, waiting, ready]})`);
    for (const id of [rejected, waiting])
        await api.ok(`POST /manager/restaurants/${id}/publish`, { as: manager });
    const [report] = (await api.ok("GET /admin/reports", { as: admin })).items;
    const decisions = {
        [`restaurants/${hidden}/hide`]: "Diners report that the phone number is wrong",
        [`restaurants/${rejected}/reject`]: "The address has no building or floor",
        [`reports/${report.id}/hide`]: "It names a member of staff",
        "photos/2/hide": "It shows another restaurant's dish",
        "coupons/2/hide": "The conditions are unclear",
    };
    for (const [path, reason] of Object.entries(decisions))
        await api.ok(`POST /admin/${path}`, { as: admin, body: { reason } });
};

export const SUSPENDED_ID = 900;

const addSuspendedDiner = async ({ given, ok }, { admin }) => {
    const diner = given.user({ id: SUSPENDED_ID, displayName: "Absent Diner" });
    given.points(diner, 620);
    await ok("POST /vouchers/convert", { as: diner });
    await ok(`POST /admin/users/${diner.id}/suspend`, {
        as: admin,
        body: { reason: "Booked four tables in a month and came to none" },
    });
};

// The demo, after all that can befall its accounts. Scenes may also redeem vouchers in it.
export const eventful = async (api) => {
    const accounts = await seedDemo(api, { size: 32 });
    const { manager: as } = accounts;
    await addStages(api, accounts);
    await addSuspendedDiner(api, accounts);

    const restaurant = { id: 1 };
    api.given.coupon(restaurant, { title: "Spring sake tasting", validFrom: "2027-03-01" });
    api.given.coupon(restaurant, { title: "Rainy-day dessert", active: false });
    api.given.coupon(restaurant, { title: "Year-end toast", validTo: "2026-12-31" });

    const days = "PATCH /manager/restaurants/1/days";
    await api.ok(`${days}/2027-01-11`, { as, body: { closed: true } });
    await api.ok(`${days}/2027-01-12`, { as, body: { closed: true } });
    await api.ok(`${days}/2027-01-13`, { as, body: { stopped: true } });

    const { items } = await api.ok("GET /manager/restaurants/1/bookings?date=2027-01-08", { as });
    await api.ok(`POST /manager/bookings/${items[1].id}/cancel`, {
        as,
        body: { reason: "A pipe has burst in the private room" },
    });
    return accounts;
};
