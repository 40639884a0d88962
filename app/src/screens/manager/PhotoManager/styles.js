import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

const HALF_GAP = 6;

export const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GAP },
    cell: { padding: HALF_GAP },
    picture: { aspectRatio: 4 / 3 },
    mark: { position: "absolute", top: 8, left: 8 },
    caption: { paddingHorizontal: 12, paddingVertical: 8 },
    large: { height: 220, borderRadius: radius.card, backgroundColor: palette.body },
    kind: { flex: 1 },
    makeCover: { flexGrow: 1 },
});
