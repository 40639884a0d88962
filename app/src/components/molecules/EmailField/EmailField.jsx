import { useTranslation } from "react-i18next";
import Field from "../Field/Field";

const EmailField = (props) => {
    const { t } = useTranslation();
    return (
        <Field
            name="email"
            label={t("auth.email")}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    );
};

export default EmailField;
