import { addDays, DAY, HOUR, japanDate } from "@soraseki/domain/time.js";
import { holdsDemoData, markAsDemo } from "@soraseki/server/db/marks.js";
import { inTransaction, value } from "@soraseki/server/db/statements.js";
import { startSession } from "@soraseki/server/features/accounts/sessionActions.js";
import { nearestStation } from "@soraseki/server/features/places/actions.js";
import { savePattern } from "@soraseki/server/features/slots/patternActions.js";
import { hashPassword } from "@soraseki/server/services/passwords.js";
import { TEST_LOGINS, TEST_PASSWORD } from "../logins.js";
import { inTurn, planCatalogue } from "./catalogue.js";
import { galleryFor, PICTURES, storePictures } from "./gallery.js";
import { addHistory } from "./history.js";
import { couponsFor, coursesFor } from "./offers.js";
import { addRestaurant, addUser, insert } from "./records.js";
import { reportsFor } from "./reports.js";

// Places in the catalogue.
const MANAGED = { instant: 0, onRequest: 7 };
const STATUSES = { 60: "pending", 75: "pending", 90: "hidden" };

const countUsers = value("SELECT count(*) FROM users");

const addReports = ({ db, clock }, plan, restaurantId, reporter) => {
    reportsFor(plan).forEach((report, turn) => {
        const createdAt = clock.now() - (30 - turn * 12 - (plan.number % 9)) * DAY;
        const visitDate = addDays(japanDate(createdAt), -2);
        const { id } = insert(db, "reports", {
            ...report,
            restaurantId,
            reporterId: reporter.id,
            visitDate,
            createdAt,
        });
        galleryFor(plan)
            .slice(turn * 3, turn * 3 + 3)
            .forEach(({ uploadId }, order) =>
                insert(db, "reportPhotos", { reportId: id, order, uploadId }),
            );
    });
};

const addPlanned = (context, plan, { manager, reporter, group }) => {
    const { db, clock } = context;
    const { number, profile, rhythm } = plan;
    const status = STATUSES[number] ?? "live";
    const createdAt = clock.now() - ((number * 47 + 103) % 150) * 2 * DAY - HOUR;
    const restaurant = addRestaurant(context, {
        ...profile,
        managerId: (Object.values(MANAGED).includes(number) ? manager : group).id,
        nearestStation: nearestStation(profile),
        hours: rhythm.hours,
        status,
        createdAt,
        publishedAt: status === "pending" ? null : createdAt,
    });
    const addAll = (table, records) =>
        records.forEach((record) => insert(db, table, { restaurantId: restaurant.id, ...record }));

    addAll(
        "photos",
        galleryFor(plan).map(({ uploadId, kind }, order) => ({ uploadId, kind, order })),
    );
    addAll("courses", coursesFor(plan));
    addAll("coupons", couponsFor(plan, japanDate(clock.now())));
    if (status !== "pending") addReports(context, plan, restaurant.id, reporter);
    if (profile.onlineBooking) {
        // The server's own job carries the pattern forward as days pass.
        savePattern(context, restaurant, {
            roomSeats: inTurn([40, 24, 36, 32], number),
            sittings: rhythm.sittings,
        });
    }
    return restaurant;
};

// Fills an empty database, and gives the test logins' accounts with a token each. A smaller
// `size` is quicker, and keeps the restaurants nearest to Tokyo Station. No mail or SMS is queued.
export const seedDemo = async ({ mail, sms, ...context }, { size } = {}) => {
    const { db, clock, photoFolder } = context;
    const [passwordHash] = await Promise.all([
        hashPassword(TEST_PASSWORD),
        storePictures(photoFolder),
    ]);
    const accounts = {};
    const restaurants = inTransaction(db, () => {
        markAsDemo(db);
        for (const [name, { email, ...login }] of Object.entries(TEST_LOGINS)) {
            const user = addUser(context, { ...login, authSubject: email, passwordHash });
            accounts[name] = { ...user, token: startSession(context, user).token };
        }
        const group = addUser(context, {
            authSubject: "group@example.com",
            displayName: "Fictional Dining Group",
            role: "manager",
        });
        for (const { uploadId } of PICTURES)
            insert(db, "uploads", { id: uploadId, userId: group.id, createdAt: clock.now() });
        return planCatalogue()
            .slice(0, size)
            .map((plan) => addPlanned(context, plan, { ...accounts, group }));
    });
    await addHistory(context, {
        diner: accounts.diner,
        instant: restaurants[MANAGED.instant],
        onRequest: restaurants[MANAGED.onRequest],
        others: restaurants.slice(1),
    });
    return accounts;
};

export const ensureDemoData = async (context) => {
    if (holdsDemoData(context.db)) return;
    if (countUsers(context.db) > 0) {
        throw new Error(
            "This database holds data that is not the demo's. Pass --empty to serve it as it is, or use another DATA_DIR.",
        );
    }
    await seedDemo(context);
};
