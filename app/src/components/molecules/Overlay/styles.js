import { StyleSheet } from "react-native";
import { palette } from "../../../theme";

export const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
});
