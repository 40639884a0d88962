import { isApprovedAs } from "@soraseki/domain/roles.js";
import fastifyPlugin from "fastify-plugin";
import { userForToken } from "../features/accounts/sessionActions.js";
import { refusal } from "../http/refusal.js";

const signInNeeded = refusal(401, "signInNeeded", {
    en: "Please sign in to continue.",
    ja: "続けるにはログインしてください。",
});

const notAllowed = refusal(403, "notAllowed", {
    en: "Your account's role does not allow this, or has not been approved yet.",
    ja: "このアカウントには権限がないか、まだ承認されていません。",
});

// Whose records a caller may touch is for each action to check.
const ADMITS = {
    signedIn: () => true,
    // A pending manager may prepare a draft.
    anyManager: (user) => user.role === "manager",
    manager: (user) => isApprovedAs(user, "manager"),
    reporter: (user) => isApprovedAs(user, "reporter"),
    uploader: (user) => ADMITS.anyManager(user) || ADMITS.reporter(user),
    admin: (user) => isApprovedAs(user, "admin"),
};

// Every route says who may call it, as `config.access`: "public" or a key of ADMITS.
export default fastifyPlugin(async (app) => {
    app.decorateRequest("user", null);
    app.decorateRequest("token", {
        getter() {
            return this.raw.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
        },
    });

    app.addHook("onRoute", ({ method, url, config }) => {
        if (config?.access !== "public" && !Object.hasOwn(ADMITS, config?.access)) {
            throw new Error(`${method} ${url} declares no access`);
        }
    });

    // On request, so that no body is read from a caller who will be refused.
    app.addHook("onRequest", async (request) => {
        const admits = ADMITS[request.routeOptions.config.access];
        if (!admits) return;
        request.user = request.token && userForToken(app.context, request.token);
        if (!request.user) throw signInNeeded();
        if (!admits(request.user)) throw notAllowed();
    });
});
