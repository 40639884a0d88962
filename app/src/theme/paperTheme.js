import { configureFonts, MD3LightTheme } from "react-native-paper";
import { palette } from "./palette";
import { fonts } from "./type";

export const paperTheme = {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
        ...MD3LightTheme.colors,
        primary: palette.action,
        error: palette.danger,
        background: palette.card,
        onSurface: palette.body,
        onSurfaceVariant: palette.muted,
        surfaceVariant: palette.divider,
        outline: palette.inputBorder,
        outlineVariant: palette.divider,
        inverseSurface: palette.body,
        inverseOnSurface: palette.white,
        inversePrimary: palette.tint,
    },
};
