import { createContext, use } from "react";

/**
 * What an entry hands to `createApp`.
 *
 * @typedef {object} Device
 * @property {string} apiUrl The API's address, with no slash at the end.
 * @property {{read, write, clear}} tokenStore Keeps the session token; each call is async.
 * @property {() => string} timeZone The phone's IANA time zone.
 * @property {LocationService} location
 * @property {import("./push").PushService} push
 * @property {(phone: string) => Promise<void>} dial Rejects when there is no dialer.
 * @property {(asset: object) => object} formFile A picked photo, as FormData takes it.
 * @property {{raise, restore}} brightness Of the screen; calls take effect in the order made.
 * @property {?Function} Map See map.js.
 * @property {Function} DateTimePicker Open while mounted. Props: `mode` ("date" or "time"),
 *     `title`, `value`, `min` and `max` ("YYYY-MM-DD" or "HH:mm"), `onPick(value)`, and
 *     `onClose()`, which also follows a pick.
 *
 * @typedef {object} LocationService
 * @property {() => Promise<boolean>} isAllowed Never prompts.
 * @property {() => Promise<boolean>} askPermission
 * @property {() => Promise<void>} openSettings The app's page in the phone's settings.
 * @property {(options: {mayPrompt: boolean}) => Promise<{lat: number, lng: number}>} position
 *     Rejects when location is switched off, and may never settle without a fix.
 */
export const DeviceContext = createContext(null);

export const useDevice = () => use(DeviceContext);
