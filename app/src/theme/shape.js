export const GUTTER = 16;
export const TOUCH_TARGET = 44;

export const radius = { tag: 8, control: 12, card: 14, dialog: 18, chip: 20, round: 999 };

export const cardShadow = { boxShadow: "0 2px 6px rgba(0, 0, 0, 0.08)" };

const centred = (maxWidth) => ({ width: "100%", maxWidth, alignSelf: "center" });

// On a tablet, lists take the wide column, and forms and sheets the narrow one.
export const wideColumn = centred(960);
export const narrowColumn = centred(600);
