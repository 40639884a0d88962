import account from "./account.js";
import booking from "./booking.js";
import finding from "./finding.js";
import managing from "./managing.js";
import moderating from "./moderating.js";

export const AREAS = { finding, booking, account, managing, moderating };

export const SCENES = Object.values(AREAS).flat();
