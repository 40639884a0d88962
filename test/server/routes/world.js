import { addUser, insert } from "@soraseki/dev/demo/records.js";
import { inTransaction } from "@soraseki/server/db/statements.js";
import { issueResetCode } from "@soraseki/server/features/accounts/passwordActions.js";
import { storeUpload } from "@soraseki/server/features/photos/uploadActions.js";
import { convertPoints } from "@soraseki/server/features/points/actions.js";
import { savePattern } from "@soraseki/server/features/slots/patternActions.js";
import { addSlots } from "@soraseki/server/features/slots/slotActions.js";
import { createGivens } from "../../support/givens.js";
import { dinnerPattern } from "../../support/patterns.js";
import { jpeg } from "../../support/pictures.js";
import { at } from "../../support/time.js";

export const REPORT = {
    title: "A quiet counter",
    body: "The charcoal was lit as we sat down. ".repeat(4),
    visitDate: "2027-01-05",
};

const givenAccounts = (given) => {
    const accounts = {
        diner: given.user(),
        otherDiner: given.user(),
        manager: given.user({ role: "manager" }),
        otherManager: given.user({ role: "manager" }),
        pendingManager: given.user({ role: "manager", roleStatus: "pending" }),
        reporter: given.user({ role: "reporter" }),
        pendingReporter: given.user({ role: "reporter", roleStatus: "pending" }),
        admin: given.user({ role: "admin" }),
        otherAdmin: given.user({ role: "admin" }),
    };
    for (const account of Object.values(accounts)) given.points(account, 1000);
    return accounts;
};

const givenRecords = (context, given, { diner, otherDiner, manager, reporter }, galleryUpload) => {
    const { db, clock } = context;
    const createdAt = clock.now();
    const restaurant = given.restaurant({ manager, trending: true });
    const restaurantId = restaurant.id;
    savePattern(context, restaurant, dinnerPattern());
    insert(db, "bookmarks", { userId: diner.id, restaurantId, createdAt });

    const bookedAt = (time, fields) => given.booking(diner, given.slot(restaurant, time), fields);
    const booking = bookedAt("2027-01-09 12:10");
    const [freeSlot] = addSlots(context, restaurant, [
        { start: at("2027-01-11 12:10"), seatsTotal: 8 },
    ]);
    const photo = { restaurantId, uploadId: galleryUpload.id, kind: "food" };
    const report = { ...REPORT, restaurantId, reporterId: reporter.id, createdAt };
    return {
        restaurant,
        draft: given.restaurant({ manager, status: "draft" }),
        pendingRestaurant: given.restaurant({ manager, status: "pending" }),
        hiddenRestaurant: given.restaurant({ manager, status: "hidden" }),
        unsavedRestaurant: given.restaurant(),
        suspendedAccount: addUser(context, {
            authSubject: "suspended@example.com",
            displayName: "Suspended",
            suspendedAt: createdAt,
        }),
        course: given.course(restaurant),
        coupon: given.coupon(restaurant),
        hiddenCoupon: given.coupon(restaurant, { hidden: true }),
        photo: insert(db, "photos", { ...photo, order: 0 }),
        hiddenPhoto: insert(db, "photos", { ...photo, order: 1, hidden: true }),
        report: insert(db, "reports", report),
        hiddenReport: insert(db, "reports", { ...report, status: "hidden" }),
        freeSlot: { id: String(freeSlot.id) },
        booking,
        request: bookedAt("2027-01-10 12:10", { status: "requested" }),
        visit: bookedAt("2027-01-07 12:10"),
        notification: insert(db, "notifications", {
            userId: diner.id,
            bookingId: booking.id,
            kind: "confirmed",
            audience: "diner",
            createdAt,
        }),
        voucher: convertPoints(context, diner),
        resetCode: issueResetCode(context, otherDiner),
    };
};

// A record in each state that some route acts on, for a clock that stands on 8 January 2027.
export const seedWorld = async (context) => {
    const given = createGivens(context);
    const accounts = inTransaction(context.db, () => givenAccounts(given));
    const uploadBy = async (user) => storeUpload(context, user, await jpeg());
    const galleryUpload = await uploadBy(accounts.manager);
    return {
        ...accounts,
        ...inTransaction(context.db, () => givenRecords(context, given, accounts, galleryUpload)),
        managerUpload: await uploadBy(accounts.manager),
        reporterUpload: await uploadBy(accounts.reporter),
    };
};
