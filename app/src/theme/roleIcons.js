export const ROLE_ICONS = {
    manager: "storefront-outline",
    reporter: "newspaper-outline",
    admin: "shield-checkmark-outline",
};
