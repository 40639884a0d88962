import { useState } from "react";
import { useTranslation } from "react-i18next";
import Text from "../../../components/atoms/Text/Text";
import Footer from "../../../components/molecules/Footer/Footer";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Segments from "../../../components/molecules/Segments/Segments";
import { useAdminRecord } from "../../../queries/admin";
import { useAccount } from "../../../stores/session";
import AdminScreen from "../moderating/AdminScreen";
import DecisionButtons from "../moderating/DecisionButtons";
import History from "./History";
import Profile from "./Profile";

const TABS = ["profile", "bookings", "points", "vouchers"];

const AdminAccount = ({ route }) => {
    const { t } = useTranslation();
    const admin = useAccount();
    const [tab, setTab] = useState("profile");
    const query = useAdminRecord("users", route.params.userId);

    const page = (user) => (
        <>
            <Segments
                options={TABS.map((value) => ({ value, title: t(`admin.tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
            />
            {tab === "profile" ? (
                <Profile user={user} onRefresh={query.refetch} />
            ) : (
                <History key={tab} kind={tab} user={user} />
            )}
            <Footer>
                {user.id === admin.id ? (
                    <Text variant="caption" centred>
                        {t("admin.ownAccount")}
                    </Text>
                ) : (
                    <DecisionButtons
                        kind="users"
                        record={user}
                        name={user.displayName}
                        decisions={[user.suspendedAt ? "restore" : "suspend"]}
                    />
                )}
            </Footer>
        </>
    );

    return (
        <AdminScreen title={query.data?.displayName ?? t("common.tabs.Account")}>
            <QueryView query={query}>{page}</QueryView>
        </AdminScreen>
    );
};

export default AdminAccount;
