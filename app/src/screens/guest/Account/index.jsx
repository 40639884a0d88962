import { formatPhone } from "@soraseki/domain/phone.js";
import { useTranslation } from "react-i18next";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import Page from "../../../components/molecules/Page/Page";
import PointsBanner from "../../../components/molecules/PointsBanner/PointsBanner";
import Screen from "../../../components/molecules/Screen/Screen";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useProfile } from "../../../queries/session";
import { useUser } from "../../../stores/session";
import Applications from "./Applications";
import Identity from "./Identity";
import Invitation from "./Invitation";
import LanguageRow from "./LanguageRow";
import Leaving from "./Leaving";
import OpenRoles from "./OpenRoles";
import RoleWork from "./RoleWork";

const Account = ({ navigation }) => {
    const { t } = useTranslation();
    const user = useUser();
    const profile = useProfile();
    useRefreshOnReturn(profile);
    return (
        <Screen isTab title={t("common.tabs.Account")}>
            <Page onRefresh={user ? profile.refetch : undefined}>
                {user ? <Identity user={user} /> : <Invitation />}
                {user && <RoleWork user={user} />}
                {user && (
                    <Touchable onPress={() => navigation.navigate("Points")}>
                        <PointsBanner balance={user.pointsBalance} icon="chevron-forward" />
                    </Touchable>
                )}
                <Section title={t("account.settings")}>
                    <SectionCard>
                        <LanguageRow />
                        {user && (
                            <SettingsRow
                                icon="person-outline"
                                title={t("account.profile")}
                                subtitle={user.phone && formatPhone(user.phone)}
                                onPress={() => navigation.navigate("Profile")}
                            />
                        )}
                        {user && (
                            <SettingsRow
                                icon="key-outline"
                                title={t("account.changePassword")}
                                onPress={() => navigation.navigate("ChangePassword")}
                            />
                        )}
                    </SectionCard>
                </Section>
                {user?.role === "diner" && <Applications />}
                {user ? (
                    <Leaving />
                ) : (
                    <OpenRoles onChoose={(role) => navigation.navigate("SignUp", { role })} />
                )}
            </Page>
        </Screen>
    );
};

export default Account;
