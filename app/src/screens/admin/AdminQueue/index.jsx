import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useAdminList } from "../../../queries/admin";
import AdminScreen from "../moderating/AdminScreen";
import Overview from "./Overview";
import QueueCard from "./QueueCard";

const keyOf = ({ kind, id }) => kind + id;

const AdminQueue = ({ navigation, route }) => {
    const { t } = useTranslation();
    const kind = route.params?.kind;
    const queue = useAdminList(["queue"], { kind });
    useRefreshOnReturn(queue);
    return (
        <AdminScreen title={t("admin.queue")}>
            <PagedList
                query={queue}
                keyExtractor={keyOf}
                header={
                    queue.data && (
                        <Overview
                            counts={queue.data.counts}
                            kind={kind}
                            onPick={(picked) => navigation.setParams({ kind: picked })}
                        />
                    )
                }
                renderItem={(entry) => <QueueCard entry={entry} />}
                empty={
                    <EmptyState
                        icon="checkmark-done"
                        title={t("admin.queueEmpty")}
                        message={t("admin.queueEmptyNote")}
                    />
                }
            />
        </AdminScreen>
    );
};

export default AdminQueue;
