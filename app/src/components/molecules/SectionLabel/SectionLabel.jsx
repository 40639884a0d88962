import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

// `action` is { title, label, onPress }, such as "See all".
const SectionLabel = ({ title, action, style }) => (
    <Row spread style={style}>
        <Text variant="label" role="heading" aria-level={2} fill>
            {title}
        </Text>
        {action && (
            <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
                <Text variant="strong" tone="action">
                    {action.title}
                </Text>
            </Touchable>
        )}
    </Row>
);

export default SectionLabel;
