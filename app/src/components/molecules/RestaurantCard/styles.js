import { StyleSheet } from "react-native";
import { palette, radius, TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    photo: { width: "100%", aspectRatio: 2.4 },
    compact: { padding: 14 },
    thumbnail: { width: 80, height: 80, borderRadius: radius.control },
    words: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 12 },
    clearOfHeart: { marginRight: 30 },
    besideName: { paddingTop: 3 },
    heart: { position: "absolute", top: 8, right: 8 },
    heartOnCard: { position: "absolute", top: 4, right: 4 },
    times: { marginTop: -2, paddingHorizontal: 14, paddingBottom: 14 },
    time: {
        flex: 1,
        maxWidth: "33%",
        minHeight: TOUCH_TARGET,
        justifyContent: "center",
        borderRadius: radius.control,
        backgroundColor: palette.tint,
    },
});
