// One valid request for every route, over the records of world.js. Each stands alone: it succeeds
// in a fresh world. The access test, the malformed-input test and the benchmark all read this table.
import { PASSWORD, TOKYO_STATION } from "../../support/givens.js";
import { dinnerPattern, EVERY_DAY } from "../../support/patterns.js";
import { jpeg, photoForm } from "../../support/pictures.js";
import { isoAt } from "../../support/time.js";
import { REPORT } from "./world.js";

const form = new Response(photoForm(await jpeg()));
const PHOTO = {
    headers: { "content-type": form.headers.get("content-type") },
    payload: Buffer.from(await form.arrayBuffer()),
};

const NEW_PASSWORD = "a new passphrase";
const REASON = { reason: "The details could not be checked." };
const DATE = "2027-01-09";
const BOOK_NOW = { ...TOKYO_STATION, radius: 1, date: "today", party: 2, instant: true };

export const PROFILE = {
    name: "炭火焼肉まるやま",
    nameKana: "すみびやきにくまるやま",
    nameLatin: "Maruyama",
    genres: ["yakiniku", "izakaya"],
    budgetBand: "upTo5000",
    phone: "03-1234-5678",
    address: "東京都新宿区新宿3丁目",
    lat: 35.6905,
    lng: 139.7035,
    nearestStation: { name: "新宿", lat: 35.69, lng: 139.7, walkMeters: 320, walkMinutes: 4 },
    onlineBooking: true,
    instantBooking: true,
};

export const COURSE = {
    name: "Seasonal course",
    priceYen: 5500,
    minParty: 2,
    maxParty: 10,
    description: "Seven dishes.",
};

export const COUPON = {
    title: "Free dessert",
    conditions: "One for each guest.",
    mustMentionAtBooking: true,
    validFrom: "2027-01-01",
    validTo: "2027-03-31",
    active: true,
};

export const SCHEDULE = {
    hours: EVERY_DAY.map((weekday) => ({ weekday, opens: "11:30", closes: "23:00" })),
    closedDates: ["2027-02-11"],
};

const on = ({ id }, body) => ({ params: { id }, body });

const forGuests = ({ restaurant, otherDiner: { email }, resetCode, managerUpload }) => ({
    "GET /health": {},
    "GET /genres": {},
    "GET /home": { query: TOKYO_STATION },
    "GET /places": { query: { q: "しんじゅく" } },
    "GET /places/nearest": { query: TOKYO_STATION },
    "GET /suggestions": { query: { ...TOKYO_STATION, q: "izakaya" } },
    "GET /map": { query: { north: 35.7, south: 35.66, east: 139.78, west: 139.75 } },
    "GET /restaurants": { query: BOOK_NOW },
    "GET /restaurants/alternatives": { query: { ...BOOK_NOW, genres: "sushi", time: "23:30" } },
    "GET /restaurants/:id": on(restaurant),
    "GET /restaurants/:id/reports": on(restaurant),
    "GET /restaurants/:id/days": on(restaurant),
    "GET /restaurants/:id/slots": { ...on(restaurant), query: { date: DATE } },
    "GET /photos/:file": { params: { file: `${managerUpload.id}.jpg` } },
    "POST /auth/signup": {
        body: { email: "aoi@example.com", password: PASSWORD, displayName: "Aoi", role: "manager" },
    },
    "POST /auth/signin": { body: { email, password: PASSWORD } },
    "POST /auth/reset-code": { body: { email } },
    "POST /auth/reset": { body: { email, code: resetCode, password: NEW_PASSWORD } },
});

const forDiners = ({ booking, notification, restaurant, unsavedRestaurant, ...world }) => ({
    "POST /auth/signout": {},
    "GET /me": {},
    "PATCH /me": { body: { displayName: "Haru", phone: "090-1234-5678", language: "ja" } },
    "POST /me/password": { body: { currentPassword: PASSWORD, password: NEW_PASSWORD } },
    "POST /me/application": { body: { role: "reporter" } },
    "GET /me/deletion": {},
    "DELETE /me": { body: { password: PASSWORD } },
    "POST /bookings": {
        body: {
            slotId: world.freeSlot.id,
            partySize: 2,
            courseId: world.course.id,
            couponId: world.coupon.id,
            note: "A window seat, please.",
        },
    },
    "GET /bookings": {},
    "GET /bookings/:id": on(booking),
    "POST /bookings/:id/cancel": on(booking),
    "GET /bookmarks": {},
    "GET /bookmarks/ids": {},
    "PUT /bookmarks/:restaurantId": { params: { restaurantId: unsavedRestaurant.id } },
    "DELETE /bookmarks/:restaurantId": { params: { restaurantId: restaurant.id } },
    "POST /offline/sync": { body: { have: ["3f9c01ab77de"] } },
    "GET /notifications": {},
    "POST /notifications/read": { body: { upTo: notification.id } },
    "POST /notifications/:id/read": on(notification),
    "GET /points": {},
    "GET /vouchers": {},
    "POST /vouchers/convert": {},
});

const forEditors = ({ restaurant, draft, course, coupon, photo, managerUpload }) => ({
    "GET /manager/restaurants": {},
    "POST /manager/restaurants": { body: PROFILE },
    "GET /manager/restaurants/:id": on(restaurant),
    "GET /manager/restaurants/:id/preview": on(restaurant),
    "PATCH /manager/restaurants/:id": on(restaurant, PROFILE),
    "DELETE /manager/restaurants/:id": on(draft),
    "POST /manager/restaurants/:id/publish": on(draft),
    "PUT /manager/restaurants/:id/hours": on(restaurant, SCHEDULE),
    "POST /manager/restaurants/:id/courses": on(restaurant, COURSE),
    "PATCH /manager/courses/:id": on(course, COURSE),
    "DELETE /manager/courses/:id": on(course),
    "POST /manager/restaurants/:id/coupons": on(restaurant, COUPON),
    "PATCH /manager/coupons/:id": on(coupon, COUPON),
    "DELETE /manager/coupons/:id": on(coupon),
    "POST /photos": PHOTO,
    "POST /manager/restaurants/:id/photos": on(restaurant, { uploadId: managerUpload.id }),
    "PATCH /manager/photos/:id": on(photo, { kind: "interior", order: 1 }),
    "DELETE /manager/photos/:id": on(photo),
});

const forSlots = ({ restaurant, freeSlot }) => {
    const day = { params: { id: restaurant.id, date: DATE } };
    return {
        "GET /manager/restaurants/:id/slot-calendar": on(restaurant),
        "PUT /manager/restaurants/:id/slot-pattern": on(restaurant, dinnerPattern({}, 24)),
        "DELETE /manager/restaurants/:id/slot-pattern": on(restaurant),
        "GET /manager/restaurants/:id/days/:date": day,
        "PATCH /manager/restaurants/:id/days/:date": { ...day, body: { closed: true } },
        "POST /manager/restaurants/:id/days/:date/reset": day,
        "POST /manager/restaurants/:id/slots": on(restaurant, {
            slots: [{ start: isoAt("2027-01-12 21:10"), seatsTotal: 6 }],
        }),
        "PATCH /manager/slots/:id": on(freeSlot, { seatsTotal: 10 }),
        "POST /manager/slots/:id/seats": on(freeSlot, { change: -1 }),
        "DELETE /manager/slots/:id": on(freeSlot),
    };
};

const forHosts = ({ restaurant, booking, request, visit, voucher }) => ({
    "GET /manager/restaurants/:id/requests": on(restaurant),
    "GET /manager/restaurants/:id/bookings": { ...on(restaurant), query: { date: DATE } },
    "GET /manager/restaurants/:id/unmarked": on(restaurant),
    "GET /manager/bookings/:id": on(booking),
    "POST /manager/bookings/:id/confirm": on(request),
    "POST /manager/bookings/:id/decline": on(request, REASON),
    "POST /manager/bookings/:id/complete": on(visit),
    "POST /manager/bookings/:id/no-show": on(visit),
    "POST /manager/bookings/:id/cancel": on(booking, REASON),
    "POST /manager/vouchers/redeem": { body: { code: voucher.code, restaurantId: restaurant.id } },
});

const forReporters = ({ restaurant, reporterUpload }) => ({
    "GET /reports": {},
    "POST /reports": {
        body: { ...REPORT, restaurantId: restaurant.id, photoUrls: [reporterUpload.url] },
    },
});

const forAdmins = ({ diner, restaurant, ...world }) => ({
    "GET /admin/queue": {},
    "GET /admin/users": { query: { q: "user" } },
    "GET /admin/users/:id": on(diner),
    "GET /admin/users/:id/bookings": on(diner),
    "GET /admin/users/:id/points": on(diner),
    "GET /admin/users/:id/vouchers": on(diner),
    "POST /admin/users/:id/approve": on(world.pendingManager),
    "POST /admin/users/:id/reject": on(world.pendingManager, REASON),
    "POST /admin/users/:id/suspend": on(diner, REASON),
    "POST /admin/users/:id/restore": on(world.suspendedAccount),
    "GET /admin/restaurants": {},
    "GET /admin/restaurants/:id": on(restaurant),
    "GET /admin/restaurants/:id/preview": on(restaurant),
    "POST /admin/restaurants/:id/approve": on(world.pendingRestaurant),
    "POST /admin/restaurants/:id/reject": on(world.pendingRestaurant, REASON),
    "POST /admin/restaurants/:id/hide": on(restaurant, REASON),
    "POST /admin/restaurants/:id/unhide": on(world.hiddenRestaurant),
    "POST /admin/restaurants/:id/trend": on(world.unsavedRestaurant),
    "POST /admin/restaurants/:id/untrend": on(restaurant),
    "GET /admin/reports": {},
    "POST /admin/reports/:id/hide": on(world.report, REASON),
    "POST /admin/reports/:id/unhide": on(world.hiddenReport),
    "GET /admin/photos": {},
    "POST /admin/photos/:id/hide": on(world.photo, REASON),
    "POST /admin/photos/:id/unhide": on(world.hiddenPhoto),
    "GET /admin/coupons": {},
    "POST /admin/coupons/:id/hide": on(world.coupon, REASON),
    "POST /admin/coupons/:id/unhide": on(world.hiddenCoupon),
});

// Each is { line, as, params?, query?, headers?, body? or a raw payload? }.
export const examplesIn = (world) =>
    [
        [undefined, forGuests],
        [world.diner, forDiners],
        [world.manager, forEditors],
        [world.manager, forSlots],
        [world.manager, forHosts],
        [world.reporter, forReporters],
        [world.admin, forAdmins],
    ].flatMap(([as, table]) =>
        Object.entries(table(world)).map(([line, request]) => ({ line, as, ...request })),
    );
