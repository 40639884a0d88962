import { palette } from "./palette";

export const fonts = { regular: "ZenKakuGothicNew_500Medium", bold: "ZenKakuGothicNew_700Bold" };

const face = (fontFamily, fontSize, lineHeight, color) => ({
    fontFamily,
    fontSize,
    lineHeight,
    color,
});

export const type = {
    body: face(fonts.regular, 14, 21, palette.body),
    strong: face(fonts.bold, 14, 21, palette.body),
    caption: face(fonts.regular, 12, 18, palette.muted),
    tag: face(fonts.bold, 12, 18, palette.body),
    label: {
        ...face(fonts.bold, 13, 20, palette.title),
        textTransform: "uppercase",
        letterSpacing: 0.4,
    },
    title: face(fonts.bold, 16, 23, palette.title),
    header: face(fonts.bold, 18, 26, palette.title),
    headline: face(fonts.bold, 22, 30, palette.title),
    figure: face(fonts.bold, 32, 40, palette.title),
};
