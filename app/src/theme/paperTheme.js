import { configureFonts, DefaultTheme } from "react-native-paper";
import { palette } from "./palette";
import { fonts } from "./type";

// By its other name, MD3LightTheme, the default would bring all of Paper into the bundle.
export const paperTheme = {
    ...DefaultTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
        ...DefaultTheme.colors,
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
