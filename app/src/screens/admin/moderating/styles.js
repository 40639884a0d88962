import { StyleSheet } from "react-native";
import { GUTTER, radius, wideColumn } from "../../../theme";

export const PICTURE_SIZE = 64;

export const styles = StyleSheet.create({
    cover: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radius.control },
    button: { minWidth: 88 },
    block: { padding: 14 },
    search: { ...wideColumn, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 2 },
});
