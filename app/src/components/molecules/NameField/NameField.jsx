import { useTranslation } from "react-i18next";
import Field from "../Field/Field";

const NameField = ({ control }) => {
    const { t } = useTranslation();
    return (
        <Field
            control={control}
            name="displayName"
            label={t("auth.displayName")}
            hint={t("auth.displayNameHint")}
            autoComplete="name"
        />
    );
};

export default NameField;
