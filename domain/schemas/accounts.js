import { z } from "zod";
import { LANGUAGES } from "../languages.js";
import { LIMITS } from "../limits.js";
import { ROLES_BY_APPROVAL, SIGN_UP_ROLES } from "../roles.js";
import { anyPhone, code, email, line, optional, withLength } from "./fields.js";

const displayName = line({ max: LIMITS.displayName });

// A Japanese keyboard may be in full-width mode one day and not the next.
const password = (min) =>
    withLength(z.string().normalize("NFKC"), { min, max: LIMITS.passwordMax });
const knownPassword = password(1);
const newPassword = password(LIMITS.passwordMin);

export const signUpSchema = z.object({
    email,
    password: newPassword,
    displayName,
    role: z.enum(SIGN_UP_ROLES).default("diner"),
});

export const signInSchema = z.object({ email, password: knownPassword });

export const profileSchema = z
    .object({ displayName, phone: optional(anyPhone), language: z.enum(LANGUAGES) })
    .partial();

export const applicationSchema = z.object({ role: z.enum(ROLES_BY_APPROVAL) });

export const passwordChangeSchema = z.object({
    currentPassword: knownPassword,
    password: newPassword,
});

export const RESET_CODE = { length: 8, minutes: 30, tries: 5 };

export const resetRequestSchema = z.object({ email });

export const resetSchema = z.object({
    email,
    code: code(RESET_CODE.length),
    password: newPassword,
});

export const deletionSchema = z.object({ password: knownPassword });
