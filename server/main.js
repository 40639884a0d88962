import { buildServer } from "./app.js";
import { runCommand } from "./commands/runCommand.js";
import { openDataFolder } from "./dataFolder.js";
import { holdsDemoData } from "./db/marks.js";
import { loggerAt } from "./logging.js";
import { serve } from "./serve.js";
import { systemClock } from "./services/clock.js";
import { createSmtpMail } from "./services/mail.js";

await runCommand(async (config) => {
    const { db, photoFolder } = openDataFolder(config.DATA_DIR);
    if (holdsDemoData(db)) {
        throw new Error(
            `${config.DATA_DIR} holds demo data and test logins. Use another DATA_DIR.`,
        );
    }

    const app = buildServer({
        db,
        photoFolder,
        clock: systemClock,
        mail: config.SMTP_URL && createSmtpMail({ url: config.SMTP_URL, from: config.MAIL_FROM }),
        supportEmail: config.SUPPORT_EMAIL,
        trustProxy: config.TRUST_PROXY,
        logger: loggerAt(config.LOG_LEVEL),
    });
    await serve(app, { host: config.HOST, port: config.PORT });
    app.jobs.start();
});
