import { StyleSheet } from "react-native";
import { GUTTER, radius, wideColumn } from "../../../theme";

export const styles = StyleSheet.create({
    cover: { width: 72, height: 72, borderRadius: radius.control },
    block: { padding: 14 },
    search: { ...wideColumn, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 2 },
});
