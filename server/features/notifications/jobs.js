import { sendDueMail, sendDueSms } from "./outboxActions.js";

// A job each, so that a stalled mail server holds up no SMS.
export default async (app) => {
    if (app.context.mail) app.jobs.add({ every: 2000, step: sendDueMail });
    if (app.context.sms) app.jobs.add({ every: 2000, step: sendDueSms });
};
