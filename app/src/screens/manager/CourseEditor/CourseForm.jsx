import { LIMITS } from "@soraseki/domain/limits.js";
import { courseSchemas } from "@soraseki/domain/schemas/restaurants.js";
import { useTranslation } from "react-i18next";
import Field from "../../../components/molecules/Field/Field";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Notice from "../../../components/molecules/Notice/Notice";
import Pair from "../editing/Pair";
import { useOfferForm } from "../editing/useOfferForm";

const blank = { name: "", priceYen: "", minParty: "1", maxParty: "8", description: "" };

const CourseForm = (course) => {
    const { t } = useTranslation();
    const form = useOfferForm({ ...course, collection: "courses", schemas: courseSchemas, blank });
    const { control } = form;
    return (
        <FormPage form={form}>
            <FieldGroup title={t("editors.courses.about")}>
                <Field
                    control={control}
                    name="name"
                    label={t("editors.courses.name")}
                    placeholder={t("editors.courses.nameExample")}
                />
                <Field
                    control={control}
                    name="description"
                    label={t("editors.courses.description")}
                    limit={LIMITS.offerDetails}
                    multiline
                />
            </FieldGroup>
            <FieldGroup title={t("editors.courses.terms")}>
                <Field
                    control={control}
                    name="priceYen"
                    label={t("editors.courses.price")}
                    hint={t("editors.courses.priceHint")}
                    icon="logo-yen"
                    inputMode="numeric"
                />
                <Pair>
                    {["minParty", "maxParty"].map((name) => (
                        <Field
                            key={name}
                            control={control}
                            name={name}
                            label={t(`editors.courses.${name}`)}
                            icon="people-outline"
                            inputMode="numeric"
                            selectTextOnFocus
                        />
                    ))}
                </Pair>
            </FieldGroup>
            {!!course.offerId && <Notice message={t("editors.bookingsKeepTerms")} />}
        </FormPage>
    );
};

export default CourseForm;
