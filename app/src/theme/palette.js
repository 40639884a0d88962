export const palette = {
    action: "#0B5CDD",
    accent: "#455DFC",
    title: "#384684",
    body: "#272727",
    muted: "#707070",
    success: "#377F3A",
    pending: "#A36100",
    danger: "#E30000",
    white: "#FFFFFF",
    tint: "#E2F3FC",
    card: "#FFFFFF",
    bar: "#FAFAFA",
    page: "#F5F5F5",
    divider: "#E6E6E6",
    disabled: "#EDEDED",
    inputBorder: "#8E8E8E",
    onGradient: "rgba(0, 0, 0, 0.15)",
    scrim: "rgba(0, 0, 0, 0.55)",
};

// Each is pale enough for text of its own tone to keep a contrast of 4.5.
export const tints = {
    action: "#E8F0FD",
    accent: "#F3F5FF",
    success: "#F0F8F0",
    pending: "#FDF5E9",
    danger: "#FFF4F4",
    muted: "#F5F5F5",
};

// The faint edge sets a tint off from the grey page.
export const tinted = (tone) => ({
    backgroundColor: tints[tone],
    borderColor: `${palette[tone]}33`,
});

export const gradients = {
    brand: ["#455DFC", "#1079A2"],
    // Too light to carry white text.
    pastel: ["#7284FD", "#93D9F4"],
    // Keeps the white status bar readable over a pale photo.
    shade: ["rgba(0, 0, 0, 0.55)", "rgba(0, 0, 0, 0)"],
};
