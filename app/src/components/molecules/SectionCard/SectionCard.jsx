import { Children, Fragment } from "react";
import { Divider } from "react-native-paper";
import Card from "../../atoms/Card/Card";
import Gradient from "../../atoms/Gradient/Gradient";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

// Divided rows in one card, under a gradient band when it has a title.
const SectionCard = ({ title, children }) => (
    <Card flush>
        {!!title && (
            <Gradient style={styles.band}>
                <Text variant="label" tone="white" role="heading" aria-level={2}>
                    {title}
                </Text>
            </Gradient>
        )}
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider bold />}
                {row}
            </Fragment>
        ))}
    </Card>
);

export default SectionCard;
