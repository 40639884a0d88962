import { View } from "react-native";
import Icon from "../../atoms/Icon/Icon";
import IconTile from "../../atoms/IconTile/IconTile";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

// Ends in a blue `figure`, a control given as its child, and a chevron when it can be pressed.
const SettingsRow = ({
    icon,
    picture,
    tone,
    title,
    titleLines,
    subtitle,
    figure,
    children,
    ...props
}) => {
    const Surface = props.onPress ? Touchable : View;
    return (
        <Surface style={styles.row} {...props}>
            {icon ? <IconTile icon={icon} tone={tone} /> : picture}
            <Stack gap={0} fill>
                <Text
                    variant="strong"
                    numberOfLines={titleLines}
                    tone={tone === "danger" ? tone : undefined}
                >
                    {title}
                </Text>
                {!!subtitle && <Text variant="caption">{subtitle}</Text>}
            </Stack>
            {figure !== undefined && (
                <Text variant="title" tone="action">
                    {figure}
                </Text>
            )}
            {children}
            {props.onPress && <Icon name="chevron-forward" tone="muted" size={18} />}
        </Surface>
    );
};

export default SettingsRow;
