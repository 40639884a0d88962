import { View } from "react-native";
import { palette, tints } from "../../../theme";
import Icon from "../Icon/Icon";

const IconTile = ({ icon, tone = "action", size = 34, round }) => (
    <View
        style={{
            width: size,
            height: size,
            borderRadius: round ? size / 2 : size / 4,
            alignItems: "center",
            justifyContent: "center",
            backgroundColor: tone === "action" ? palette.tint : tints[tone],
        }}
    >
        <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
);

export default IconTile;
