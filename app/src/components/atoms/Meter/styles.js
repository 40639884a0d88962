import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    track: { borderRadius: radius.round, backgroundColor: palette.divider },
    bar: { height: 6, borderRadius: radius.round },
});
