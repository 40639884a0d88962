import { useTranslation } from "react-i18next";
import EditorScreen from "../editing/EditorScreen";
import CourseForm from "./CourseForm";

const CourseEditor = ({ route }) => {
    const { t } = useTranslation();
    const { restaurantId, offerId } = route.params;
    return (
        <EditorScreen
            title={t(offerId ? "editors.courses.edit" : "editors.courses.add")}
            restaurantId={restaurantId}
        >
            {(listing) => <CourseForm listing={listing} offerId={offerId} />}
        </EditorScreen>
    );
};

export default CourseEditor;
