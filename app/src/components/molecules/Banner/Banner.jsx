import Gradient from "../../atoms/Gradient/Gradient";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

const Banner = ({ heading, figure, caption, icon, children }) => (
    <Gradient style={styles.banner}>
        <Row>
            <Stack gap={0} fill>
                <Text tone="white" numberOfLines={2}>
                    {heading}
                </Text>
                <Text variant="figure" tone="white">
                    {figure}
                </Text>
                {!!caption && <Text tone="white">{caption}</Text>}
            </Stack>
            <Stack style={styles.disc}>
                <Icon name={icon} tone="white" size={28} />
            </Stack>
        </Row>
        {children}
    </Gradient>
);

export default Banner;
