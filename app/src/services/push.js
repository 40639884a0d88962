import { useDevice } from "./device";

/**
 * Displays notifications on this phone. Nothing remote is involved: the app reads them from the
 * API and hands them over.
 *
 * @typedef {object} PushService
 * @property {() => Promise<boolean>} register Asks for permission; true when it is given.
 * @property {(handler: (event: {data: object, tapped: boolean}) => void) => () => void} onMessage
 *     Reports each message that appears while the app is open, and each tap, including one that
 *     launched the app. Returns the function that stops it.
 * @property {(message: PushMessage) => Promise<void>} show
 * @property {(bookingId: string, at: number, message: PushMessage) => Promise<void>} schedule
 *     Sets or replaces a booking's reminder. `at` is epoch milliseconds on the phone's own clock.
 * @property {(bookingId: string) => Promise<void>} cancel Drops a booking's reminder.
 * @property {() => Promise<void>} clear Drops every reminder, and all that is on display.
 *
 * @typedef {{title: string, body: string, data: object}} PushMessage
 */
export const usePush = () => useDevice().push;
