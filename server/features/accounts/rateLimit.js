// For routes that hash a password or send mail: so many a minute from one address.
export const COSTLY = { rateLimit: { max: 120 } };
