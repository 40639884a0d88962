import { StyleSheet } from "react-native";
import { palette } from "../../../theme";

export const styles = StyleSheet.create({
    photo: { width: "100%", aspectRatio: 3 },
    status: { position: "absolute", top: 10, left: 14 },
    names: { paddingHorizontal: 14, paddingVertical: 10 },
    when: { marginTop: 6 },
    stub: { paddingHorizontal: 14, paddingVertical: 10, backgroundColor: palette.tint },
    reference: { letterSpacing: 1.5 },
});
