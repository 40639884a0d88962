import { JAPAN_ZONE } from "@soraseki/domain/time.js";
import { changePhoneSettings, phoneSettings } from "./phoneSettings";

const TOKYO_STATION_FORECOURT = { lat: 35.6814, lng: 139.7656 };

const browserPosition = () =>
    new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(
            ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
            reject,
        ),
    );

const POSITIONS = {
    tokyo: async () => TOKYO_STATION_FORECOURT,
    browser: browserPosition,
    off: () => Promise.reject(new Error("Location is switched off")),
    noFix: () => new Promise(() => {}),
};

const isAllowed = async () => phoneSettings().place !== "denied";

export const location = {
    isAllowed,
    askPermission: isAllowed,
    // As if the diner allowed location there and came back.
    openSettings: async () => changePhoneSettings({ place: "tokyo" }),
    position: async () => {
        const { place } = phoneSettings();
        return place.lat === undefined ? POSITIONS[place]() : place;
    },
};

export const timeZone = () => {
    const { place, zone = JAPAN_ZONE } = phoneSettings();
    return place === "browser" ? Intl.DateTimeFormat().resolvedOptions().timeZone : zone;
};
