import { empty, scenesOf, tap, type } from "./writing.js";

const as = "manager";
const at = (page, restaurantId = 1) => ({
    as,
    path: `/manager/restaurants/${restaurantId}/${page}`,
});

export default [
    scenesOf(
        "ManagerDashboard",
        { as, path: "/manager?restaurantId=1" },
        {
            switch: [tap("editors.dashboard.switch")],
            draft: empty,
            empty: { as: "pendingManager", path: "/manager" },
        },
    ),
    scenesOf("IncomingBookings", at("bookings"), {
        guest: [tap(/Sam Sample/)],
        requests: at("bookings", 8),
        decline: { ...at("bookings", 8), steps: [tap("incoming.decline.action")] },
        empty,
    }),
    scenesOf("SlotCalendar", { ...at("slots") }, { empty }),
    scenesOf("SlotDay", at("slots/2027-01-11"), {
        slot: [tap("slots.editSlot")],
        add: [tap("slots.addSlot")],
        empty,
    }),
    scenesOf("SlotPattern", { ...at("slot-pattern") }),
    scenesOf("RedeemVoucher", { ...at("redeem"), loads: false }),
    scenesOf(
        "NewRestaurant",
        { as, path: "/manager/new", loads: false },
        { mistakes: [tap("editors.profile.saveDraft")] },
    ),
    scenesOf(
        "ProfileEditor",
        { ...at("profile") },
        {
            station: [tap("editors.location.search")],
            unsaved: [type("editors.profile.name", "とり風"), tap("common.back")],
        },
    ),
    scenesOf("HoursEditor", { ...at("hours") }, { copy: [tap("editors.hours.copyTitle")], empty }),
    scenesOf("PhotoManager", at("photos"), { photo: [tap("editors.photos.cover")], empty }),
    scenesOf("CourseList", at("courses"), { delete: [tap("editors.deleteNamed")], empty }),
    scenesOf("CourseEditor", at("courses/edit?offerId=1")),
    scenesOf("CouponList", at("coupons"), { empty }),
    scenesOf("CouponEditor", at("coupons/edit?offerId=1")),
    scenesOf("RestaurantPreview", at("preview"), { empty }),
].flat();
