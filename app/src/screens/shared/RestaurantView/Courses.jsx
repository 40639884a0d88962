import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const Course = ({ course, onPress }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const Surface = onPress ? Touchable : View;
    return (
        <Surface onPress={onPress} style={styles.course}>
            <Row>
                <Text variant="strong" fill>
                    {course.name}
                </Text>
                <Text variant="title" tone="action">
                    {format.yen(course.priceYen)}
                </Text>
                {onPress && <Icon name="chevron-forward" tone="muted" size={18} />}
            </Row>
            {!!course.description && (
                // Booking shows the chosen course's description whole.
                <Text variant="caption" numberOfLines={onPress && 4}>
                    {course.description}
                </Text>
            )}
            <Text variant="caption">
                {t("restaurant.courseParty", { party: format.partyRange(course) })}
            </Text>
        </Surface>
    );
};

const Courses = ({ restaurant: { courses }, book }) => {
    const { t } = useTranslation();
    if (courses.length === 0) return null;
    return (
        <SectionCard title={t("restaurant.courses")}>
            {courses.map((course) => (
                <Course
                    key={course.id}
                    course={course}
                    onPress={book && (() => book({ courseId: course.id }))}
                />
            ))}
        </SectionCard>
    );
};

export default Courses;
