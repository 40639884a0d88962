import { useTranslation } from "react-i18next";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useFormat } from "../../../utils/useFormat";

const Courses = ({ restaurant: { courses }, book }) => {
    const { t } = useTranslation();
    const format = useFormat();
    if (courses.length === 0) return null;

    const terms = (course) => t("restaurant.courseParty", { party: format.partyRange(course) });

    return (
        <SectionCard title={t("restaurant.courses")}>
            {courses.map((course) => (
                <SettingsRow
                    key={course.id}
                    title={course.name}
                    subtitle={`${course.description}\n${terms(course)}`.trim()}
                    figure={format.yen(course.priceYen)}
                    onPress={book && (() => book({ courseId: course.id }))}
                />
            ))}
        </SectionCard>
    );
};

export default Courses;
