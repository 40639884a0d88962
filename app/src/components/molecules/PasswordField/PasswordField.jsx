import { LIMITS } from "@soraseki/domain/limits.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import RoundButton from "../../atoms/RoundButton/RoundButton";
import Field from "../Field/Field";

const PasswordField = ({ isNew, ...props }) => {
    const { t } = useTranslation();
    const [shown, setShown] = useState(false);
    return (
        <Field
            name="password"
            label={t("auth.password")}
            hint={isNew && t("auth.passwordHint", { min: LIMITS.passwordMin })}
            secureTextEntry={!shown}
            autoComplete={isNew ? "new-password" : "current-password"}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
                <RoundButton
                    on="card"
                    icon={shown ? "eye-off-outline" : "eye-outline"}
                    label={t(shown ? "auth.hideTyping" : "auth.showTyping")}
                    onPress={() => setShown(!shown)}
                />
            }
            {...props}
        />
    );
};

export default PasswordField;
