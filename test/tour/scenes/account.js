import { empty, scenesOf, tap } from "./writing.js";

const as = "diner";
const loads = false;

export default [
    scenesOf("Welcome", { path: "/welcome", loads }),
    scenesOf("SignIn", { path: "/sign-in", loads }),
    scenesOf("SignUp", { path: "/sign-up", loads }),
    scenesOf(
        "ResetPassword",
        { path: "/reset-password?email=diner@example.com", loads },
        { code: [tap("auth.reset.send")] },
    ),
    scenesOf(
        "Account",
        { as, path: "/account" },
        {
            apply: [tap("auth.roles.reporter")],
            signOut: [tap("account.signOut")],
            guest: { as: undefined },
            waiting: { as: "pendingManager" },
        },
    ),
    scenesOf("Profile", { as, path: "/account/profile", loads }),
    scenesOf("ChangePassword", { as, path: "/account/password", loads }),
    scenesOf("DeleteAccount", { as, path: "/account/delete" }),
    scenesOf(
        "Points",
        { as, path: "/points" },
        {
            convert: [tap("points.convert")],
            vouchers: [tap("points.tabs.vouchers")],
            empty,
        },
    ),
].flat();
