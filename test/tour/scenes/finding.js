import { empty, scenesOf, tap, type } from "./writing.js";

const as = "diner";

const breakMap = ({ page }) =>
    page.route("**/basemap-*.js", (route) => route.abort(), { times: 1 });

export default [
    scenesOf("Home", { as, path: "/" }, { empty }),
    scenesOf(
        "Search",
        { as, path: "/search", steps: [type("search.placeholder", "su")] },
        {
            blank: { steps: [] },
            recent: [tap("search.searchFor"), tap("common.back"), tap("search.clearText")],
        },
    ),
    scenesOf(
        "AreaPicker",
        { as, path: "/area?reason=denied" },
        {
            found: [type("search.areaPlaceholder", "shinjuku")],
            empty: [type("search.areaPlaceholder", "xyzzy")],
        },
    ),
    scenesOf("Filters", { as, path: "/filters", loads: false }),
    scenesOf(
        "Results",
        { as, path: "/results" },
        {
            area: [tap(/^(Area: |エリア：)/)],
            party: [tap(/^(Party size: |人数：)/)],
            budget: [tap("search.budget")],
            genre: [tap("search.genre")],
            when: [tap("search.date")],
            sort: [tap("search.sorts.distance")],
            mapFailed: [breakMap, tap("map.showMap")],
            bookNow: { path: "/", steps: [tap("common.bookNow")] },
            noMatch: {
                path: "/search",
                steps: [type("search.placeholder", "xyzzy"), tap("search.searchFor")],
            },
            empty,
        },
    ),
    scenesOf(
        "Map",
        { as, path: "/map" },
        { list: [tap("map.inView_other")], pin: [tap(/^(Yakiniku Homura|炭火焼肉 火群)/)], empty },
    ),
    scenesOf(
        "Restaurant",
        { as, path: "/restaurants/1" },
        {
            hours: [tap("restaurant.hours.openUntil")],
            photo: [tap("restaurant.photos.numbered")],
            phoneOnly: { path: "/restaurants/13" },
            searched: {
                path: "/results",
                steps: [
                    tap("search.date"),
                    tap("common.tomorrow"),
                    tap("search.showCount_other"),
                    tap(/^(Sumibi Torikaze|炭火 とり風)/),
                ],
            },
            gone: empty,
        },
    ),
    scenesOf(
        "RestaurantReports",
        { as, path: "/restaurants/1/reports" },
        { one: [tap("restaurant.reports.read")] },
    ),
    scenesOf("Access", { as, path: "/restaurants/1/access" }),
    scenesOf("Saved", { as, path: "/saved" }, { empty }),
].flat();
