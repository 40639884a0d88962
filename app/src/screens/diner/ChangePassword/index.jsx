import { passwordChangeSchema } from "@soraseki/domain/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Notice from "../../../components/molecules/Notice/Notice";
import PasswordField from "../../../components/molecules/PasswordField/PasswordField";
import Screen from "../../../components/molecules/Screen/Screen";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useChangePassword } from "../../../queries/account";
import { showToast } from "../../../stores/toast";

const ChangePassword = ({ navigation }) => {
    const { t } = useTranslation();
    const change = useChangePassword();
    const form = useSchemaForm(passwordChangeSchema, {
        defaultValues: { currentPassword: "", password: "" },
        onSubmit: async (passwords) => {
            await change.mutateAsync(passwords, { onSuccess: () => navigation.goBack() });
            showToast(t("account.passwordChanged"));
        },
    });
    return (
        <Screen title={t("account.changePassword")}>
            <FormPage form={form}>
                <FieldGroup>
                    <PasswordField
                        control={form.control}
                        name="currentPassword"
                        label={t("account.currentPassword")}
                    />
                    <PasswordField control={form.control} isNew label={t("auth.newPassword")} />
                </FieldGroup>
                <Notice message={t("account.changePasswordNote")} />
            </FormPage>
        </Screen>
    );
};

export default ChangePassword;
