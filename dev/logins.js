export const TEST_PASSWORD = "soraseki-demo";

const login = (name, displayName, role, roleStatus = "approved") => ({
    email: `${name}@example.com`,
    displayName,
    role,
    roleStatus,
});

export const TEST_LOGINS = {
    diner: login("diner", "Demo Diner", "diner"),
    manager: login("manager", "Demo Manager", "manager"),
    reporter: login("reporter", "Demo Reporter", "reporter"),
    admin: login("admin", "Demo Admin", "admin"),
    pendingManager: login("pending-manager", "Pending Manager", "manager", "pending"),
    pendingReporter: login("pending-reporter", "Pending Reporter", "reporter", "pending"),
};
