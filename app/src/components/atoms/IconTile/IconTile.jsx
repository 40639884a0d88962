import { View } from "react-native";
import { palette, tints } from "../../../theme";
import Icon from "../Icon/Icon";

const IconTile = ({ icon, tone = "action", size = 34, round, solid }) => (
    <View
        style={{
            width: size,
            height: size,
            borderRadius: round ? size / 2 : size / 4,
            alignItems: "center",
            justifyContent: "center",
            backgroundColor: tone === "action" ? palette.tint : tints[tone],
            ...(solid && { backgroundColor: palette[tone] }),
        }}
    >
        <Icon name={icon} tone={solid ? "white" : tone} size={Math.round(size * 0.52)} />
    </View>
);

export default IconTile;
