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
    const counts = queue.data?.counts;
    const pick = (picked) => navigation.setParams({ kind: picked });
    const othersWait = kind && Object.values(counts ?? {}).some(Boolean);
    return (
        <AdminScreen title={t("admin.queue")}>
            <PagedList
                query={queue}
                keyExtractor={keyOf}
                header={counts && <Overview counts={counts} kind={kind} onPick={pick} />}
                renderItem={(entry) => <QueueCard entry={entry} />}
                empty={
                    othersWait ? (
                        <EmptyState
                            icon="checkmark"
                            title={t(`admin.lineEmpty.${kind}`)}
                            action={{
                                kind: "outline",
                                title: t("admin.showOthers"),
                                onPress: () => pick(undefined),
                            }}
                        />
                    ) : (
                        <EmptyState
                            icon="checkmark-done"
                            title={t("admin.queueEmpty")}
                            message={t("admin.queueEmptyNote")}
                        />
                    )
                }
            />
        </AdminScreen>
    );
};

export default AdminQueue;
