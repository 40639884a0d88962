import Choice from "../../atoms/Choice/Choice";
import Icon from "../../atoms/Icon/Icon";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

const ChoiceTile = ({ title, icon, caption, style, ...props }) => {
    const tone = (props.disabled && "muted") || (props.chosen && "action") || undefined;
    return (
        <Choice style={[styles.tile, style]} {...props}>
            {icon && <Icon name={icon} tone={tone ?? "title"} />}
            {title !== undefined && (
                <Text variant="title" tone={tone} centred>
                    {title}
                </Text>
            )}
            {!!caption && (
                <Text variant="caption" tone={tone} centred>
                    {caption}
                </Text>
            )}
        </Choice>
    );
};

export default ChoiceTile;
