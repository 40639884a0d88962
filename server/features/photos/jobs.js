import { HOUR } from "@soraseki/domain/time.js";
import { sweepUploads } from "./uploadActions.js";

export default async (app) => {
    app.jobs.add({ every: HOUR, step: sweepUploads });
};
