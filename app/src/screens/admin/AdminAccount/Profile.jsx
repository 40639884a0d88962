import { useNavigation } from "@react-navigation/native";
import { ROLES_BY_APPROVAL } from "@soraseki/domain/roles.js";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Notice from "../../../components/molecules/Notice/Notice";
import Page from "../../../components/molecules/Page/Page";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useFormat } from "../../../utils/useFormat";
import { ROLE_ICONS } from "../../../theme/roleIcons";
import AccountSummary from "../moderating/AccountSummary";
import ApplicantDecisions from "../moderating/ApplicantDecisions";

const Profile = ({ user, onRefresh }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const format = useFormat();
    const { id: userId, role, roleStatus, rejectionReason, suspendedAt, suspensionReason } = user;
    return (
        <Page onRefresh={onRefresh}>
            <Card barred>
                <AccountSummary user={user} />
                {roleStatus === "pending" && !suspendedAt && <ApplicantDecisions user={user} />}
            </Card>
            {!!suspendedAt && (
                <Notice
                    tone="danger"
                    icon="ban"
                    title={t("admin.suspendedOn", { date: format.dateOf(suspendedAt) })}
                    message={suspensionReason}
                />
            )}
            {!!rejectionReason && (
                <Notice
                    icon="chatbox-ellipses"
                    title={t("admin.whyRejected")}
                    message={rejectionReason}
                />
            )}
            <SectionCard title={t("common.tabs.Account")}>
                <SettingsRow
                    icon="calendar-outline"
                    title={t("admin.memberSince")}
                    figure={format.dateOf(user.createdAt)}
                />
                <SettingsRow
                    icon="sparkles-outline"
                    title={t("admin.balance")}
                    figure={t("points.balance", { points: format.number(user.pointsBalance) })}
                />
                {ROLES_BY_APPROVAL.includes(role) && (
                    <SettingsRow
                        icon={ROLE_ICONS[role]}
                        title={t(`admin.views.${role}`)}
                        onPress={() => navigation.push("AdminContent", { view: role, userId })}
                    />
                )}
            </SectionCard>
        </Page>
    );
};

export default Profile;
