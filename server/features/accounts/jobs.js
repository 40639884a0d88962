import { HOUR } from "@soraseki/domain/time.js";
import { forgetExpiredSessions } from "./sessionActions.js";

export default async (app) => {
    app.jobs.add({ every: HOUR, step: forgetExpiredSessions });
};
