import { LIMITS } from "@soraseki/domain/limits.js";
import { countCharacters } from "@soraseki/domain/text.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Field from "../../../components/molecules/Field/Field";

const BodyField = ({ control }) => {
    const { t } = useTranslation();
    const body = useWatch({ control, name: "body" });
    const missing = LIMITS.reportBodyMin - countCharacters(body.trim());
    return (
        <Field
            control={control}
            name="body"
            label={t("reports.body")}
            placeholder={t("reports.bodyPrompt")}
            hint={missing > 0 ? t("reports.missing", { count: missing }) : t("reports.longEnough")}
            limit={LIMITS.reportBodyMax}
            multiline
            rows={8}
        />
    );
};

export default BodyField;
