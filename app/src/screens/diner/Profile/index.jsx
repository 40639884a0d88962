import { formatPhone } from "@soraseki/domain/phone.js";
import { profileSchema } from "@soraseki/domain/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import Field from "../../../components/molecules/Field/Field";
import PhoneField from "../../../components/molecules/PhoneField/PhoneField";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Screen from "../../../components/molecules/Screen/Screen";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useEditProfile } from "../../../queries/session";
import { useAccount } from "../../../stores/session";
import { showToast } from "../../../stores/toast";

const Profile = ({ navigation }) => {
    const { t } = useTranslation();
    const { displayName, phone } = useAccount();
    const edit = useEditProfile();
    const form = useSchemaForm(profileSchema, {
        defaultValues: { displayName, phone: phone ? formatPhone(phone) : "" },
        onSubmit: async (changes) => {
            await edit.mutateAsync(changes, { onSuccess: () => navigation.goBack() });
            showToast(t("common.saved"));
        },
    });
    const { control } = form;
    return (
        <Screen title={t("account.profile")}>
            <FormPage form={form}>
                <FieldGroup>
                    <Field
                        control={control}
                        name="displayName"
                        label={t("auth.displayName")}
                        hint={t("auth.displayNameHint")}
                        autoComplete="name"
                    />
                    <PhoneField control={control} hint={t("account.phoneHint")} />
                </FieldGroup>
            </FormPage>
        </Screen>
    );
};

export default Profile;
