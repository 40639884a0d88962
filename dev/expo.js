import { createRequire } from "node:module";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

// Keeps Expo's tools from calling its servers or opening windows.
export const OFFLINE_EXPO = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    BROWSER: "none",
};
