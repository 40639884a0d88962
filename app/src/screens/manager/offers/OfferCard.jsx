import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import HiddenNotice from "../../../components/molecules/HiddenNotice/HiddenNotice";
import { styles } from "./styles";

const OfferCard = ({ kind: { nameField, detailsField }, offer, onEdit, onDelete, children }) => {
    const { t } = useTranslation();
    const { id, [nameField]: name, [detailsField]: details } = offer;
    return (
        <Card barred flush>
            <Touchable onPress={() => onEdit(id)} style={styles.summary}>
                <Stack gap={4} fill>
                    <Text variant="title" numberOfLines={3}>
                        {name}
                    </Text>
                    {!!details && (
                        <Text tone="muted" numberOfLines={2}>
                            {details}
                        </Text>
                    )}
                    <HiddenNotice item={offer} />
                </Stack>
                <Icon name="chevron-forward" tone="muted" size={18} />
            </Touchable>
            <Row gap={0} style={styles.foot}>
                <Row gap={6} wrap fill style={styles.terms}>
                    {children}
                </Row>
                <RoundButton
                    on="card"
                    tone="muted"
                    icon="trash-outline"
                    label={t("editors.deleteNamed", { name })}
                    onPress={() => onDelete({ id, name })}
                />
            </Row>
        </Card>
    );
};

export default OfferCard;
