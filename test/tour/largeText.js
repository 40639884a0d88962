// Imitates a phone's large text setting, which leaves icons and the tab bar as they are.
// Chromium obeys text-size-adjust only as a mobile browser.
export const LARGE_TEXT = `
    html { text-size-adjust: 150% !important }
    [style*="ionicons"], a[role="tab"] { text-size-adjust: 100% }`;
