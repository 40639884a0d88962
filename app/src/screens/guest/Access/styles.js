import { StyleSheet } from "react-native";
import { cardShadow, radius } from "../../../theme";

export const styles = StyleSheet.create({
    map: { ...cardShadow, overflow: "hidden", borderRadius: radius.card },
});
