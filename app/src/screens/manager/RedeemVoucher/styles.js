import { StyleSheet } from "react-native";
import { type } from "../../../theme";

const { fontFamily, fontSize } = type.headline;

export const styles = StyleSheet.create({
    outcome: { alignItems: "center", gap: 4, paddingVertical: 20 },
    code: { fontFamily, fontSize, letterSpacing: 1.5, textAlign: "center" },
});
