import { palette, tinted } from "../../../theme";
import Icon from "../Icon/Icon";
import Row from "../Row/Row";
import Text from "../Text/Text";
import { styles } from "./styles";

// `solid` makes it a status pill.
const Tag = ({ title, icon, tone = "action", solid }) => {
    const ink = solid ? "white" : tone;
    return (
        <Row
            gap={3}
            style={[
                styles.tag,
                tinted(tone),
                solid && [styles.pill, { backgroundColor: palette[tone] }],
            ]}
        >
            {icon && <Icon name={icon} tone={ink} size={13} />}
            <Text variant="tag" tone={ink}>
                {title}
            </Text>
        </Row>
    );
};

export default Tag;
