import { withRequest } from "./staging.js";
import { empty, scenesOf, tap } from "./writing.js";

const as = "diner";
const chooseTime = tap(/^21:30$/);

// The demo diner's bookings.
const [DECLINED, COMPLETED, CONFIRMED, REQUESTED] = [4, 6, 16, 17];

export default [
    scenesOf(
        "Booking",
        { as, path: "/restaurants/1/book?date=2027-01-09&party=4" },
        {
            calendar: [tap("booking.moreDates")],
            coupons: [tap("booking.addCoupon")],
            chosen: [chooseTime],
            review: [chooseTime, tap("booking.review")],
            note: [tap("booking.addNote")],
            taken: [
                chooseTime,
                tap("booking.review"),
                ...withRequest("/bookings", { partySize: 50 }, tap("booking.instant.send")),
            ],
            tooFewSeats: { path: "/restaurants/1/book?date=2027-01-09&party=12" },
            bookedHere: { path: "/restaurants/1/book?date=2027-01-11" },
            startsSoon: {
                path: "/restaurants/1/book?date=2027-01-08",
                steps: [tap(/^18:00$/), tap("booking.review")],
            },
            request: {
                path: "/restaurants/8/book?date=2027-01-09&couponId=7",
                steps: [tap(/^19:00$/), tap("booking.review")],
            },
            phoneOnly: { path: "/restaurants/13/book" },
            hidden: { path: "/restaurants/32/book", loads: false },
        },
    ),
    scenesOf(
        "Confirmation",
        { as, path: `/bookings/${CONFIRMED}/sent` },
        { request: { path: `/bookings/${REQUESTED}/sent` } },
    ),
    scenesOf(
        "Bookings",
        { as, path: "/bookings" },
        { past: [tap("booking.past.title")], empty, guest: { as: undefined } },
    ),
    scenesOf(
        "BookingDetail",
        { as, path: `/bookings/${CONFIRMED}` },
        {
            cancel: [tap("booking.cancel.action")],
            withdraw: { path: `/bookings/${REQUESTED}`, steps: [tap("booking.withdraw.action")] },
            declined: { path: `/bookings/${DECLINED}` },
            completed: { path: `/bookings/${COMPLETED}` },
        },
    ),
    scenesOf(
        "Coupon",
        { as, path: `/coupon?bookingId=${CONFIRMED}` },
        {
            offered: { as: undefined, path: "/coupon?restaurantId=1&couponId=1" },
            waiting: { path: `/coupon?bookingId=${REQUESTED}` },
            withdrawn: { path: "/coupon?restaurantId=1&couponId=0", loads: false },
        },
    ),
    scenesOf("Inbox", { as, path: "/notifications" }, { empty }),
].flat();
