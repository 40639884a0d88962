import { useTranslation } from "react-i18next";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { useFormat } from "../../../utils/useFormat";
import OfferList from "../editing/OfferList";

const CourseOutline = ({ offer: { name, priceYen, description, ...party } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Stack gap={2}>
            <Row align="flex-start">
                <Text variant="title" fill>
                    {name}
                </Text>
                <Text variant="title" tone="action">
                    {format.yen(priceYen)}
                </Text>
            </Row>
            <Text variant="caption">
                {t("restaurant.courseParty", { party: format.partyRange(party) })}
            </Text>
            {!!description && <Text numberOfLines={2}>{description}</Text>}
        </Stack>
    );
};

const CourseList = ({ route }) => (
    <OfferList
        restaurantId={route.params.restaurantId}
        collection="courses"
        icon="restaurant-outline"
        editor="CourseEditor"
        nameOf={({ name }) => name}
        Outline={CourseOutline}
    />
);

export default CourseList;
