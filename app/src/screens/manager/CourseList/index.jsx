import { useTranslation } from "react-i18next";
import Text from "../../../components/atoms/Text/Text";
import { useFormat } from "../../../utils/useFormat";
import { COURSES } from "../offers/kinds";
import OfferList from "../offers/OfferList";

const Terms = ({ offer: course }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <>
            <Text variant="header" tone="action">
                {format.yen(course.priceYen)}
            </Text>
            <Text variant="caption">
                {t("restaurant.courseParty", { party: format.partyRange(course) })}
            </Text>
        </>
    );
};

const CourseList = ({ route }) => (
    <OfferList kind={COURSES} restaurantId={route.params.restaurantId} Terms={Terms} />
);

export default CourseList;
