import { HOUR } from "@soraseki/domain/time.js";
import { forgetOldGuesses } from "./guessActions.js";
import { forgetOldResetCodes } from "./passwordActions.js";
import { forgetExpiredSessions } from "./sessionActions.js";

export default async (app) => {
    for (const step of [forgetExpiredSessions, forgetOldGuesses, forgetOldResetCodes]) {
        app.jobs.add({ every: HOUR, step });
    }
};
