// Imitates a phone's large text setting, which leaves icons and the tab bar as they are.
// Chromium obeys text-size-adjust only as a mobile browser.
export const enlargeText = () => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
        html { text-size-adjust: 150% !important }
        [style*="ionicons"], a[role="tab"] { text-size-adjust: 100% }`);
    document.adoptedStyleSheets.push(sheet);
};
