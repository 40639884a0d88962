import { StyleSheet } from "react-native";
import { palette, radius, TOUCH_TARGET } from "../../../theme";

const atLeast = (size) => ({ minWidth: size, minHeight: size });
const centred = { alignItems: "center", justifyContent: "center", borderRadius: radius.round };

export const styles = StyleSheet.create({
    box: { ...atLeast(TOUCH_TARGET), ...centred },
    halo: { ...atLeast(56), backgroundColor: `${palette.accent}2E` },
    disc: {
        ...atLeast(34),
        ...centred,
        borderWidth: 2.5,
        borderColor: palette.white,
        boxShadow: "0 1px 3px rgba(0, 0, 0, 0.35)",
    },
    large: atLeast(44),
    count: {
        ...atLeast(36),
        paddingHorizontal: 6,
        borderColor: palette.action,
        backgroundColor: palette.card,
    },
    station: { ...atLeast(28), borderRadius: radius.tag, backgroundColor: palette.success },
    here: { ...atLeast(20), backgroundColor: palette.accent },
    // Lifts the pin until its tip is in the middle.
    pin: { paddingBottom: 36 },
});
