import { pickPhotos } from "../../support/editorSteps.js";
import { jpeg } from "../../support/pictures.js";
import { SUSPENDED_ID } from "../eventfulDatabase.js";
import { wordsOf } from "../words.js";
import { empty, scenesOf, tap, type } from "./writing.js";

const as = "admin";
const eventful = { data: "eventful" };
const suspended = { ...eventful, path: `/admin/accounts/${SUSPENDED_ID}` };
const hidden = { path: "/admin/content/hidden" };

const typeTitle = type("reports.title", "炭火の香り");

const pickPhotoAndTextFile = async ({ page, language }) =>
    pickPhotos(
        page,
        [await jpeg(), Buffer.from("Dear diary")],
        page.getByText(wordsOf(language, "editors.photos.add")),
    );

export default [
    scenesOf(
        "MyReports",
        { as: "reporter", path: "/reports" },
        { draft: [tap("reports.write"), typeTitle, tap("common.back")], hidden: eventful, empty },
    ),
    scenesOf(
        "ReportEditor",
        { as: "reporter", path: "/reports/new?restaurantId=1" },
        {
            choose: { path: "/reports/new", steps: [tap("reports.choose")] },
            noMatch: {
                path: "/reports/new",
                steps: [tap("reports.choose"), type("reports.searchBy", "zzz")],
            },
            mistakes: [tap("reports.publish")],
            discard: [typeTitle, tap("reports.discard")],
            refused: [pickPhotoAndTextFile],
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
            hide: [tap("admin.kinds.reports"), tap("admin.hide.verb")],
            hidden,
            unhide: { ...hidden, steps: [tap("admin.unhide.verb")] },
            empty: { ...empty, path: "/admin/content/trending" },
        },
    ),
    scenesOf(
        "AdminRestaurant",
        { as, path: "/admin/restaurants/1" },
        { hide: [tap("admin.hide.verb")] },
    ),
    scenesOf("AdminPreview", { as, path: "/admin/restaurants/1/preview" }),
    scenesOf(
        "AdminAccounts",
        { as, path: "/admin/accounts" },
        {
            suspended: { ...eventful, steps: [tap("admin.suspended")] },
            empty: [tap("admin.suspended")],
        },
    ),
    scenesOf(
        "AdminAccount",
        { as, path: "/admin/accounts/1" },
        {
            suspend: [tap("admin.suspend.verb")],
            suspendManager: { path: "/admin/accounts/2", steps: [tap("admin.suspend.verb")] },
            bookings: [tap("admin.tabs.bookings")],
            points: [tap("admin.tabs.points")],
            vouchers: [tap("admin.tabs.vouchers")],
            suspended,
            frozen: { ...suspended, steps: [tap("admin.tabs.vouchers")] },
            restore: { ...suspended, steps: [tap("admin.restore.verb")] },
        },
    ),
].flat();
