import account from "./account";
import admin from "./admin";
import auth from "./auth";
import booking from "./booking";
import manager from "./manager";
import map from "./map";
import reports from "./reports";
import restaurant from "./restaurant";
import search from "./search";

// Each route is { screen, path?, access?, options? }. `path` is the link that opens it, and
// `access` is "signedIn" or the role that it is for.
export const ROUTES = {
    ...account,
    ...admin,
    ...auth,
    ...booking,
    ...manager,
    ...map,
    ...reports,
    ...restaurant,
    ...search,
};

// These routes are the tabs, in order; the rest are stacked over them.
export const TAB_ICONS = {
    Home: "home",
    Map: "map",
    Bookings: "calendar",
    Saved: "heart",
    Account: "person",
};

export const TABS = Object.keys(TAB_ICONS);

export const STACKED = Object.keys(ROUTES).filter((name) => !TABS.includes(name));
