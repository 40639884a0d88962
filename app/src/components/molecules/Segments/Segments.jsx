import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

// Tabs under a header. `options` are { value, title }.
const Segments = ({ options, value, onChange }) => (
    <Row style={styles.bar}>
        <Row gap={0} align="stretch" role="tablist" style={styles.tabs}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={chosen}
                        onPress={() => onChange(option.value)}
                        style={[styles.tab, chosen && styles.chosen]}
                    >
                        <Text variant="strong" tone={chosen ? "action" : "muted"} centred>
                            {option.title}
                        </Text>
                    </Touchable>
                );
            })}
        </Row>
    </Row>
);

export default Segments;
