import { useSafeAreaInsets } from "react-native-safe-area-context";
import Gradient from "../../atoms/Gradient/Gradient";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import BackButton from "../BackButton/BackButton";
import { styles } from "./styles";

const Header = ({ title, action, isTab }) => (
    <Gradient style={{ paddingTop: useSafeAreaInsets().top }}>
        <Row style={styles.bar}>
            <Row style={styles.side}>{!isTab && <BackButton />}</Row>
            <Text variant="header" tone="white" role="heading" centred fill numberOfLines={1}>
                {title}
            </Text>
            <Row style={styles.side}>{action}</Row>
        </Row>
    </Gradient>
);

export default Header;
