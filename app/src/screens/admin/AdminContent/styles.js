import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    links: { columnGap: 16, rowGap: 0 },
    link: {
        maxWidth: "100%",
        minHeight: TOUCH_TARGET,
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
    },
    linkTitle: { flexShrink: 1 },
});
