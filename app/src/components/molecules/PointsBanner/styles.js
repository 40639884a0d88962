import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    track: { borderRadius: radius.round, backgroundColor: palette.onGradient },
    progress: { height: 8, borderRadius: radius.round, backgroundColor: palette.white },
});
