import { HOUR } from "@soraseki/domain/time.js";
import { forgetOldKeys } from "./actions.js";

export default async (app) => {
    app.jobs.add({ every: HOUR, step: forgetOldKeys });
};
