import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Segments from "../../../components/molecules/Segments/Segments";
import { useSearchText } from "../../../hooks/useSearchText";
import AccountSummary from "../moderating/AccountSummary";
import AdminScreen from "../moderating/AdminScreen";
import FindList from "../moderating/FindList";

const AccountItem = ({ record: user }) => {
    const navigation = useNavigation();
    return (
        <Card barred>
            <AccountSummary
                user={user}
                onPress={() => navigation.navigate("AdminAccount", { userId: user.id })}
            />
        </Card>
    );
};

const AdminAccounts = () => {
    const { t } = useTranslation();
    const [suspended, setSuspended] = useState(false);
    return (
        <AdminScreen title={t("admin.tools.accounts")}>
            <Segments
                options={[
                    { value: false, title: t("admin.everyone") },
                    { value: true, title: t("admin.suspended") },
                ]}
                value={suspended}
                onChange={setSuspended}
            />
            <FindList
                kind="users"
                card={AccountItem}
                search={useSearchText()}
                filters={{ suspended }}
                empty={{
                    icon: "people-outline",
                    title: t("admin.noneSuspended"),
                    message: t("admin.noneSuspendedNote"),
                }}
            />
        </AdminScreen>
    );
};

export default AdminAccounts;
