import { profileSchema, signInSchema, signUpSchema } from "@soraseki/domain/schemas/accounts.js";
import { editProfile, signIn, signUp } from "./actions.js";
import { sessionResponse, userResponse } from "./responses.js";
import { endSession } from "./sessionActions.js";

export default async (app) => {
    const { context } = app;

    app.endpoint("POST /auth/signup", {
        summary: "Create an account and sign in",
        access: "public",
        body: signUpSchema,
        creates: sessionResponse,
        handle: ({ body, language }) => signUp(context, body, language),
    });

    app.endpoint("POST /auth/signin", {
        summary: "Sign in",
        access: "public",
        body: signInSchema,
        returns: sessionResponse,
        handle: ({ body }) => signIn(context, body),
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
};
