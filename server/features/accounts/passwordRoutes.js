import {
    passwordChangeSchema,
    resetRequestSchema,
    resetSchema,
} from "@soraseki/domain/schemas/accounts.js";
import { z } from "zod";
import { changePassword, requestReset, resetPassword } from "./passwordActions.js";
import { COSTLY } from "./rateLimit.js";
import { sessionResponse } from "./responses.js";

export default async (app) => {
    const { context } = app;

    app.endpoint("POST /me/password", {
        summary: "Change the password, signing other devices out",
        access: "signedIn",
        config: COSTLY,
        body: passwordChangeSchema,
        handle: (request) => changePassword(context, request, request.body),
    });

    app.endpoint("POST /auth/reset-code", {
        summary: "Mail a password reset code, if the server sends mail",
        access: "public",
        config: COSTLY,
        body: resetRequestSchema,
        returns: z.object({ sendsMail: z.boolean(), supportEmail: z.string().optional() }),
        handle: ({ body, language }) => requestReset(context, body, language),
    });

    app.endpoint("POST /auth/reset", {
        summary: "Set a new password with a reset code, and sign in",
        access: "public",
        config: COSTLY,
        body: resetSchema,
        returns: sessionResponse,
        handle: ({ body }) => resetPassword(context, body),
    });
};
