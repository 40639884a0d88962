import { createURL } from "expo-linking";
import { ROUTES, STACKED, TABS } from "./routes";

const pathsOf = (names) =>
    Object.fromEntries(
        names.filter((name) => "path" in ROUTES[name]).map((name) => [name, ROUTES[name].path]),
    );

export const linking = {
    prefixes: [createURL("/")],
    config: {
        // A screen opened by a link has the tabs behind it to go back to.
        initialRouteName: "Tabs",
        screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACKED) },
    },
};
