import {
    applicationSchema,
    deletionSchema,
    profileSchema,
    signInSchema,
    signUpSchema,
} from "@soraseki/domain/schemas/accounts.js";
import { applyForRole, editProfile, signIn, signUp } from "./actions.js";
import { deleteAccount, whatDeletionEnds } from "./deletionActions.js";
import passwordRoutes from "./passwordRoutes.js";
import { COSTLY } from "./rateLimit.js";
import { deletionResponse, sessionResponse, userResponse } from "./responses.js";
import { endSession } from "./sessionActions.js";

export default async (app) => {
    const { context } = app;

    app.endpoint("POST /auth/signup", {
        summary: "Create an account and sign in",
        access: "public",
        config: COSTLY,
        body: signUpSchema,
        creates: sessionResponse,
        handle: ({ body, language }) => signUp(context, body, language),
    });

    app.endpoint("POST /auth/signin", {
        summary: "Sign in",
        access: "public",
        config: COSTLY,
        body: signInSchema,
        returns: sessionResponse,
        handle: ({ body, ip }) => signIn(context, body, ip),
    });

    app.endpoint("POST /auth/signout", {
        summary: "Revoke the calling token",
        access: "signedIn",
        handle: ({ token }) => endSession(context, token),
    });

    app.endpoint("GET /me", {
        summary: "The caller's profile",
        access: "signedIn",
        returns: userResponse,
        handle: ({ user }) => user,
    });

    app.endpoint("PATCH /me", {
        summary: "Change name, phone or language",
        access: "signedIn",
        body: profileSchema,
        returns: userResponse,
        handle: ({ user, body }) => editProfile(context, user, body),
    });

    app.endpoint("POST /me/application", {
        summary: "Ask, as a diner, to become a manager or a reporter",
        access: "signedIn",
        body: applicationSchema,
        returns: userResponse,
        handle: ({ user, body }) => applyForRole(context, user, body),
    });

    app.endpoint("GET /me/deletion", {
        summary: "What deleting the account would end",
        access: "signedIn",
        returns: deletionResponse,
        handle: ({ user }) => whatDeletionEnds(context, user),
    });

    app.endpoint("DELETE /me", {
        summary: "Delete the account, cancelling its upcoming bookings",
        access: "signedIn",
        config: COSTLY,
        body: deletionSchema,
        handle: ({ user, body, ip }) => deleteAccount(context, user, body, ip),
    });

    app.register(passwordRoutes);
};
