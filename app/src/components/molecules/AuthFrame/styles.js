import { StyleSheet } from "react-native";
import { GUTTER, radius } from "../../../theme";

export const styles = StyleSheet.create({
    page: { maxWidth: 460 },
    back: { position: "absolute", top: 10, left: GUTTER },
    brand: { paddingTop: 28 },
    tabletBrand: { paddingTop: 120 },
    logo: { width: 76, height: 76 },
    card: { padding: 20, gap: 14, borderRadius: radius.dialog },
});
