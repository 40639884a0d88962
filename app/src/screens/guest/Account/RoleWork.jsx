import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Notice from "../../../components/molecules/Notice/Notice";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { ROLE_ICONS } from "../../../theme/roleIcons";

const WORK = {
    manager: { route: "ManagerDashboard", opensWhilePending: true },
    reporter: { route: "MyReports" },
    admin: { route: "AdminQueue" },
};

// How the account's role stands, and the way to that role's screens.
const RoleWork = ({ user: { role, roleStatus, rejectionReason } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const work = WORK[role];
    const isPending = roleStatus === "pending";
    return (
        <>
            {!!rejectionReason && (
                <Notice tone="pending" title={t("account.rejected")} message={rejectionReason} />
            )}
            {isPending && (
                <Notice
                    tone="pending"
                    icon="hourglass"
                    title={t("account.waiting")}
                    message={t(`account.waitingNotes.${role}`)}
                />
            )}
            {work && (!isPending || work.opensWhilePending) && (
                <SectionCard>
                    <SettingsRow
                        icon={ROLE_ICONS[role]}
                        title={t(`account.work.${role}`)}
                        subtitle={t(`account.workNotes.${role}`)}
                        onPress={() => navigation.navigate(work.route)}
                    />
                </SectionCard>
            )}
        </>
    );
};

export default RoleWork;
