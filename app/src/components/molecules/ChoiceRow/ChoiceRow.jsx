import Choice from "../../atoms/Choice/Choice";
import Icon from "../../atoms/Icon/Icon";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

const ChoiceRow = ({ title, caption, figure, ...props }) => {
    const tone = (props.disabled && "muted") || (props.chosen && "action") || undefined;
    return (
        <Choice style={styles.row} {...props}>
            <Icon
                name={props.chosen ? "radio-button-on" : "radio-button-off"}
                tone={tone ?? "muted"}
                size={22}
            />
            <Stack gap={0} fill>
                <Text variant="strong" tone={tone ?? "title"}>
                    {title}
                </Text>
                {!!caption && (
                    <Text variant="caption" tone={tone}>
                        {caption}
                    </Text>
                )}
            </Stack>
            {!!figure && (
                <Text variant="title" tone={tone}>
                    {figure}
                </Text>
            )}
        </Choice>
    );
};

export default ChoiceRow;
