import { seedDemo } from "@soraseki/dev/demo/seed.js";
import { TEST_LOGINS } from "@soraseki/dev/logins.js";
import { LIMITS } from "@soraseki/domain/limits.js";
import { createTestApi } from "../support/api.js";
import { LOOPBACK } from "../support/webApp.js";
import { eventful } from "./eventfulDatabase.js";

// The restaurants around Tokyo Station, with something in every list.
const demo = async (api) => {
    const accounts = await seedDemo(api, { size: 32 });
    const { diner, admin } = accounts;
    api.db.exec(`UPDATE restaurants SET status = 'pending', publishedAt = NULL,
        submittedAt = createdAt WHERE id = 31`);
    await api.ok("POST /admin/restaurants/32/hide", {
        as: admin,
        body: { reason: "Closed for repairs" },
    });
    api.given.points(diner, 400);
    await api.ok("POST /vouchers/convert", { as: diner });
    return accounts;
};

// New accounts, and a draft that has only its profile.
const empty = ({ given }) => {
    const accounts = Object.fromEntries(
        Object.entries(TEST_LOGINS).map(([name, { email, ...login }]) => [
            name,
            given.user({ ...login, authSubject: email }),
        ]),
    );
    given.restaurant({ manager: accounts.manager, status: "draft", hours: [] });
    return accounts;
};

const LONGEST = {
    users: { displayName: LIMITS.displayName },
    restaurants: {
        name: LIMITS.restaurantName,
        nameLatin: LIMITS.restaurantName,
        address: LIMITS.address,
        moderationReason: LIMITS.reason,
    },
    courses: { name: LIMITS.offerTitle, description: LIMITS.offerDetails },
    coupons: { title: LIMITS.offerTitle, conditions: LIMITS.offerDetails },
    reports: { title: LIMITS.reportTitle, body: LIMITS.reportBodyMax },
    bookings: { note: LIMITS.note, reason: LIMITS.reason },
};

// The demo, with what users type repeated up to its limit.
const long = async (api) => {
    const accounts = await demo(api);
    api.db.function("stretched", (text, length) => text && text.padEnd(length, ` ${text}`));
    for (const [table, lengths] of Object.entries(LONGEST)) {
        for (const [column, length] of Object.entries(lengths))
            api.db.exec(`UPDATE ${table} SET ${column} = stretched(${column}, ${length})`);
    }
    api.db.exec(`UPDATE bookings SET
        course = json_set(course, '$.name', (SELECT name FROM courses WHERE id = courseId)),
        coupon = json_set(coupon, '$.title', (SELECT title FROM coupons WHERE id = couponId))`);
    return accounts;
};

const FILLERS = { demo, empty, eventful, long };

// The real server early on a Friday evening, with the `accounts` of its test logins.
const serve = async (name) => {
    const api = createTestApi({ now: "2027-01-08 17:20", logger: { level: "error" } });
    const accounts = await FILLERS[name](api);
    return { ...api, accounts, url: await api.app.listen(LOOPBACK) };
};

// Each database is filled and served when a scene first needs it.
export const createServers = () => {
    const started = {};
    return {
        get: (name) => (started[name] ??= serve(name)),
        close: () => Promise.all(Object.values(started).map(async (api) => (await api).close())),
    };
};
