import { useTranslation } from "react-i18next";
import Field from "../Field/Field";

const PhoneField = (props) => {
    const { t } = useTranslation();
    return (
        <Field
            name="phone"
            label={t("booking.phone")}
            inputMode="tel"
            autoComplete="tel"
            {...props}
        />
    );
};

export default PhoneField;
