import { View } from "react-native";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

// `on` names what lies behind it: "gradient", "photo" or "card".
const RoundButton = ({
    icon,
    on = "gradient",
    tone = on === "gradient" ? "white" : "title",
    badge,
    style,
    ...props
}) => (
    <Touchable
        style={[styles.button, styles[on], props.disabled && styles.disabled, style]}
        {...props}
    >
        <Icon name={icon} tone={tone} size={22} />
        {badge > 0 && (
            <View style={styles.badge}>
                <Text variant="tag" tone="white" maxFontSizeMultiplier={1}>
                    {badge > 99 ? "99+" : badge}
                </Text>
            </View>
        )}
    </Touchable>
);

export default RoundButton;
