import { withAnswer } from "./staging.js";
import { empty, scenesOf, tap, type } from "./writing.js";

const as = "diner";
const loads = false;

const decided = (outcome) => ({
    as: "pendingReporter",
    loads,
    steps: withAnswer("/me", { roleStatus: "approved", ...outcome }, ({ page }) => page.reload()),
});

export default [
    scenesOf("Welcome", { path: "/welcome", loads }),
    scenesOf(
        "SignIn",
        { path: "/sign-in", loads },
        {
            refused: {
                path: "/sign-in?resumes=1&email=nobody@example.com",
                steps: [
                    type("auth.password", "not the password"),
                    ({ page }) => page.keyboard.press("Enter"),
                ],
            },
        },
    ),
    scenesOf("SignUp", { path: "/sign-up", loads }),
    scenesOf(
        "ResetPassword",
        { path: "/reset-password?email=diner@example.com", loads },
        {
            code: [tap("auth.reset.send")],
            noMail: withAnswer(
                "/auth/reset-code",
                { sendsMail: false, supportEmail: "support@example.com" },
                tap("auth.reset.send"),
            ),
        },
    ),
    scenesOf(
        "Account",
        { as, path: "/account" },
        {
            apply: [tap("auth.roles.reporter")],
            signOut: [tap("account.signOut")],
            guest: { as: undefined, loads },
            waiting: { as: "pendingManager" },
            approved: decided(),
            rejected: decided({ role: "diner", rejectionReason: "Please use your real name" }),
            crash: { loads, steps: withAnswer("/points", { items: [null] }, tap("points.yours")) },
        },
    ),
    scenesOf("Profile", { as, path: "/account/profile", loads }),
    scenesOf(
        "ChangePassword",
        { as, path: "/account/password", loads },
        { invalid: [tap("common.save")] },
    ),
    scenesOf("DeleteAccount", { as, path: "/account/delete" }, { manager: { as: "manager" } }),
    scenesOf(
        "Points",
        { as, path: "/points" },
        {
            convert: [tap("points.convert")],
            vouchers: [tap("points.tabs.vouchers")],
            empty,
            noVouchers: { ...empty, path: "/points?tab=vouchers" },
        },
    ),
].flat();
