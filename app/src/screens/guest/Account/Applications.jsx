import { ROLES_BY_APPROVAL } from "@soraseki/domain/roles.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useApplyForRole } from "../../../queries/account";
import { WORK } from "./RoleWork";

const Applications = () => {
    const { t } = useTranslation();
    const apply = useApplyForRole();
    const [wanted, setWanted] = useState(null);
    return (
        <Section title={t("account.join")}>
            <SectionCard>
                {ROLES_BY_APPROVAL.map((role) => (
                    <SettingsRow
                        key={role}
                        icon={WORK[role].icon}
                        title={t(`auth.roles.${role}`)}
                        onPress={() => setWanted(role)}
                    />
                ))}
            </SectionCard>
            {wanted && (
                <ConfirmDialog
                    icon={WORK[wanted].icon}
                    title={t("account.applyTitle")}
                    message={t(`auth.roleNotes.${wanted}`)}
                    confirmTitle={t("account.apply")}
                    busy={apply.isPending}
                    error={apply.error}
                    onConfirm={() => apply.mutate(wanted)}
                    onClose={() => setWanted(null)}
                />
            )}
        </Section>
    );
};

export default Applications;
