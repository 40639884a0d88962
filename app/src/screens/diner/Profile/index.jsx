import { formatPhone } from "@soraseki/domain/phone.js";
import { profileSchema } from "@soraseki/domain/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import NameField from "../../../components/molecules/NameField/NameField";
import PhoneField from "../../../components/molecules/PhoneField/PhoneField";
import Screen from "../../../components/molecules/Screen/Screen";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useEditProfile } from "../../../queries/account";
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
                    <NameField control={control} />
                    <PhoneField control={control} hint={t("account.phoneHint")} />
                </FieldGroup>
            </FormPage>
        </Screen>
    );
};

export default Profile;
