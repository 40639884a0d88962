import { StyleSheet } from "react-native";
import { GUTTER, radius, wideColumn } from "../../../theme";

const COVER_SIZE = 64;

export const styles = StyleSheet.create({
    cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radius.control },
    picture: { alignSelf: "flex-start" },
    button: { minWidth: 88 },
    block: { padding: 14 },
    search: { ...wideColumn, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
});
