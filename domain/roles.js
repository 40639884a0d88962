export const SIGN_UP_ROLES = ["diner", "manager", "reporter"];

export const ROLES = [...SIGN_UP_ROLES, "admin"];

export const isApprovedAs = (user, role) => user?.role === role && user.roleStatus === "approved";
