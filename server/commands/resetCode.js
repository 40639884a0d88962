import { RESET_CODE } from "@soraseki/domain/schemas/accounts.js";
import { accountNamed } from "../features/accounts/actions.js";
import { issueResetCode } from "../features/accounts/passwordActions.js";
import { runOnData } from "./runCommand.js";

await runOnData("npm run reset-code -- EMAIL", (context, email) => {
    const code = issueResetCode(context, accountNamed(context.db, email));
    return `${code} (works once, for ${RESET_CODE.minutes} minutes)`;
});
