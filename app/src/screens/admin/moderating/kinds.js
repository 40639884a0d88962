export const KIND_ICONS = {
    restaurants: "storefront-outline",
    reports: "newspaper-outline",
    photos: "images-outline",
    coupons: "ticket-outline",
};

export const KINDS_ON_A_PAGE = ["photos", "coupons", "reports"];
