import { phoneSettings } from "./phoneSettings";

// A real tel: link would swallow the next click in Chromium.
export const dial = async (phone) => {
    if (!phoneSettings().hasDialer) throw new Error("This device has no dialer");
    window.lastDialed = phone;
};
