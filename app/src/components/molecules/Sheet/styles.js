import { StyleSheet } from "react-native";
import { GUTTER, narrowColumn, palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    overlay: { justifyContent: "flex-end" },
    sheet: {
        ...narrowColumn,
        flexShrink: 1,
        borderTopLeftRadius: radius.dialog,
        borderTopRightRadius: radius.dialog,
        backgroundColor: palette.page,
    },
    heading: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 8 },
    content: { padding: GUTTER, paddingTop: 4, gap: 12 },
    footer: {
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderTopWidth: 1,
        borderTopColor: palette.divider,
    },
});
