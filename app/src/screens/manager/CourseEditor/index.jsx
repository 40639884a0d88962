import { useTranslation } from "react-i18next";
import Field from "../../../components/molecules/Field/Field";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import Pair from "../editing/Pair";
import { COURSES } from "../offers/kinds";
import OfferEditor from "../offers/OfferEditor";

const BLANK_TERMS = { priceYen: "", minParty: "1", maxParty: "8" };

const TermFields = ({ control }) => {
    const { t } = useTranslation();
    const figure = (name) => ({
        control,
        name,
        label: t(`editors.courses.${name}`),
        inputMode: "numeric",
    });
    return (
        <FieldGroup title={t("editors.courses.terms")}>
            <Field {...figure("priceYen")} icon="logo-yen" hint={t("editors.courses.priceHint")} />
            <Pair>
                <Field {...figure("minParty")} icon="person-outline" selectTextOnFocus />
                <Field {...figure("maxParty")} icon="people-outline" selectTextOnFocus />
            </Pair>
        </FieldGroup>
    );
};

const CourseEditor = ({ route }) => (
    <OfferEditor kind={COURSES} route={route} blankTerms={BLANK_TERMS} TermFields={TermFields} />
);

export default CourseEditor;
