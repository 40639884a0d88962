export const STATUS_LOOKS = {
    requested: { tone: "pending", icon: "hourglass" },
    confirmed: { tone: "success", icon: "checkmark" },
    declined: { tone: "danger", icon: "close" },
    cancelled: { tone: "muted", icon: "close" },
    completed: { tone: "action", icon: "checkmark-done" },
    noShow: { tone: "danger", icon: "person-remove" },
};
