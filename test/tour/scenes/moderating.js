import { empty, scenesOf, tap, type } from "./writing.js";

const as = "admin";

export default [
    scenesOf("MyReports", { as: "reporter", path: "/reports" }, { empty }),
    scenesOf(
        "ReportEditor",
        { as: "reporter", path: "/reports/new?restaurantId=1" },
        {
            choose: { path: "/reports/new", steps: [tap("reports.choose")] },
            mistakes: [tap("reports.publish")],
            discard: [type("reports.title", "炭火の香り"), tap("reports.discard")],
        },
    ),
    scenesOf(
        "AdminQueue",
        { as, path: "/admin" },
        {
            approve: [tap("admin.approve.verb")],
            reject: [tap("admin.reject.verb")],
            empty: { ...empty, path: "/admin?kind=restaurant" },
        },
    ),
    scenesOf(
        "AdminContent",
        { as, path: "/admin/content/all" },
        {
            reports: [tap("admin.kinds.reports")],
            photos: [tap("admin.kinds.photos")],
            coupons: [tap("admin.kinds.coupons")],
            hidden: { path: "/admin/content/hidden" },
            empty: { ...empty, path: "/admin/content/trending" },
        },
    ),
    scenesOf("AdminRestaurant", { as, path: "/admin/restaurants/1" }),
    scenesOf("AdminPreview", { as, path: "/admin/restaurants/1/preview" }),
    scenesOf("AdminAccounts", { as, path: "/admin/accounts" }, { empty: [tap("admin.suspended")] }),
    scenesOf(
        "AdminAccount",
        { as, path: "/admin/accounts/1" },
        {
            suspend: [tap("admin.suspend.verb")],
            bookings: [tap("admin.tabs.bookings")],
            points: [tap("admin.tabs.points")],
            vouchers: [tap("admin.tabs.vouchers")],
        },
    ),
].flat();
