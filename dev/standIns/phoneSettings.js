const KEY = "soraseki-dev.phone";

// `place` is "tokyo", "browser", "denied", "off", "noFix" or { lat, lng }.
const DEFAULTS = {
    place: "tokyo",
    hasDialer: false,
    hasMap: true,
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
};

const changed = () => JSON.parse(localStorage.getItem(KEY));

export const phoneSettings = () => ({ ...DEFAULTS, ...changed() });

export const changePhoneSettings = (changes) =>
    localStorage.setItem(KEY, JSON.stringify({ ...changed(), ...changes }));

export const { apiUrl } = phoneSettings();
