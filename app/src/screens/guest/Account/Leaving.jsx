import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useSignOut } from "../../../queries/account";

const Leaving = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const signOut = useSignOut();
    const [asking, setAsking] = useState(false);
    return (
        <>
            <SectionCard>
                <SettingsRow
                    icon="log-out-outline"
                    title={t("account.signOut")}
                    onPress={() => setAsking(true)}
                />
                <SettingsRow
                    icon="trash-outline"
                    tone="danger"
                    title={t("account.deletion.title")}
                    onPress={() => navigation.navigate("DeleteAccount")}
                />
            </SectionCard>
            <ConfirmDialog
                visible={asking}
                icon="log-out-outline"
                title={t("account.signOutTitle")}
                message={t("account.signOutNote")}
                confirmTitle={t("account.signOut")}
                busy={signOut.isPending}
                onConfirm={() => signOut.mutate()}
                onClose={() => setAsking(false)}
            />
        </>
    );
};

export default Leaving;
