export const DECISIONS = {
    approve: { icon: "checkmark-circle-outline", button: "main" },
    reject: { icon: "close-circle-outline", button: "outline", danger: true },
    hide: { icon: "eye-off-outline", button: "dangerOutline", danger: true },
    unhide: { icon: "eye-outline", button: "main" },
    suspend: { icon: "ban-outline", button: "dangerOutline", danger: true },
    restore: { icon: "refresh-outline", button: "main" },
};
