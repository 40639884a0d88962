import { pickPhotos } from "../../support/editorSteps.js";
import { STAGES } from "../eventfulDatabase.js";
import { empty, scenesOf, tap, type } from "./writing.js";

const as = "manager";
const eventful = { data: "eventful" };

const at = (page, restaurantId = 1) => ({
    as,
    path: `/manager/restaurants/${restaurantId}/${page}`,
});

const atEachStage = Object.fromEntries(
    Object.entries(STAGES).map(([stage, id]) => [
        stage,
        { ...eventful, path: `/manager?restaurantId=${id}` },
    ]),
);

// A voucher works once, so each scene has its own.
const redeemNewVoucher = (times) => async (phone) => {
    const { api, settle } = phone;
    const diner = api.given.user();
    api.given.points(diner, 500);
    const { code } = await api.ok("POST /vouchers/convert", { as: diner });
    for (let time = 0; time < times; time += 1) {
        await type("incoming.voucher.code", code)(phone);
        await tap("incoming.voucher.submit")(phone);
        await settle();
    }
};

const pickTextFile = (phone) =>
    pickPhotos(phone.page, [Buffer.from("Dear diary")], {
        click: () => tap("editors.photos.add")(phone),
    });

const openGuest = tap(/Sam Sample/);

export default [
    scenesOf(
        "ManagerDashboard",
        { as, path: "/manager?restaurantId=1" },
        {
            requests: { path: "/manager?restaurantId=8" },
            switch: [tap("editors.dashboard.switch")],
            draft: empty,
            delete: { ...empty, steps: [tap("editors.restaurants.delete")] },
            empty: { as: "pendingManager", path: "/manager", loads: false },
            ...atEachStage,
        },
    ),
    scenesOf("IncomingBookings", at("bookings"), {
        guest: [openGuest],
        cancel: [openGuest, tap("incoming.restaurantCancel.action")],
        cancelled: { ...eventful, steps: [openGuest] },
        noShow: [tap("incoming.noShow.action")],
        requests: at("bookings", 8),
        decline: { ...at("bookings", 8), steps: [tap("incoming.decline.action")] },
        empty,
    }),
    scenesOf("SlotCalendar", at("slots"), {
        delete: [tap("slots.deletePattern")],
        eventful,
        empty,
    }),
    scenesOf("SlotDay", at("slots/2027-01-11"), {
        today: at("slots/2027-01-08"),
        slot: [tap("slots.editSlot")],
        seats: [tap("slots.editSlot"), tap("slots.seatsTotal")],
        add: [tap("slots.addSlot")],
        closed: eventful,
        stopped: { ...eventful, ...at("slots/2027-01-13") },
        reset: { ...eventful, ...at("slots/2027-01-13"), steps: [tap("slots.reset")] },
        empty,
    }),
    scenesOf("SlotPattern", at("slot-pattern"), { empty }),
    scenesOf(
        "RedeemVoucher",
        { ...at("redeem"), loads: false },
        {
            redeemed: { ...eventful, steps: [redeemNewVoucher(1)] },
            refused: { ...eventful, steps: [redeemNewVoucher(2)] },
        },
    ),
    scenesOf(
        "NewRestaurant",
        { as, path: "/manager/new", loads: false },
        {
            genres: [tap("editors.profile.chooseGenres")],
            station: [tap("editors.location.search")],
            mistakes: [tap("editors.profile.saveDraft")],
            unsaved: [type("editors.profile.name", "とり風"), tap("common.back")],
        },
    ),
    scenesOf("ProfileEditor", at("profile")),
    scenesOf("HoursEditor", at("hours"), {
        copy: [tap("editors.hours.copyTitle")],
        closures: eventful,
        cutOff: { ...eventful, steps: [tap("common.save")] },
        empty,
    }),
    scenesOf("PhotoManager", at("photos"), {
        photo: [tap("editors.photos.cover")],
        hidden: { ...eventful, steps: [tap("editors.statuses.hidden")] },
        refused: { ...eventful, steps: [pickTextFile] },
        empty,
    }),
    scenesOf("CourseList", at("courses"), { delete: [tap("editors.deleteNamed")], empty }),
    scenesOf("CourseEditor", at("courses/edit?offerId=1"), { deleted: empty }),
    scenesOf("CouponList", at("coupons"), { eventful, empty }),
    scenesOf("CouponEditor", at("coupons/edit?offerId=1"), {
        new: { ...empty, ...at("coupons/edit") },
    }),
    scenesOf("RestaurantPreview", at("preview"), { empty }),
].flat();
