import { makeAdmin } from "../features/accounts/actions.js";
import { runOnData } from "./runCommand.js";

await runOnData(
    "npm run make-admin -- EMAIL",
    (context, email) => `${makeAdmin(context, email).authSubject} is now an admin.`,
);
