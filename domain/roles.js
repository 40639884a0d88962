export const ROLES_BY_APPROVAL = ["manager", "reporter"];

export const SIGN_UP_ROLES = ["diner", ...ROLES_BY_APPROVAL];

export const ROLES = [...SIGN_UP_ROLES, "admin"];

export const isApprovedAs = (user, role) => user?.role === role && user.roleStatus === "approved";
