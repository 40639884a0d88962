import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { styles } from "./styles";

// A record's picture, tags, name and lines of detail, with a chevron when it leads somewhere.
const Summary = ({ picture, tags, name, details, onPress }) => {
    // The screen that it leads to has the whole text.
    const lines = onPress && 2;
    const summary = (
        <Row gap={12}>
            <Stack style={styles.picture}>{picture}</Stack>
            <Stack gap={1} fill>
                <Row wrap gap={4}>
                    {tags}
                </Row>
                <Text variant="title" numberOfLines={lines}>
                    {name}
                </Text>
                {details.filter(Boolean).map((line) => (
                    <Text key={line} variant="caption" numberOfLines={lines}>
                        {line}
                    </Text>
                ))}
            </Stack>
            {onPress && <Icon name="chevron-forward" tone="muted" size={18} />}
        </Row>
    );
    return onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary;
};

export default Summary;
