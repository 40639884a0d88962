import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import { useAdminList } from "../../../queries/admin";
import { styles } from "./styles";

// Records of one kind, under a search field when given a `useSearchText` as `search`.
const FindList = ({ kind, filters, search, empty, card: RecordCard }) => {
    const { t } = useTranslation();
    const q = search?.settled;
    const noMatch = { icon: "search", title: t("admin.noMatch"), message: t("admin.noMatchNote") };
    return (
        <>
            {search && (
                <SearchField
                    label={t(`admin.searchBy.${kind}`)}
                    style={styles.search}
                    {...search.bar}
                />
            )}
            <PagedList
                query={useAdminList([kind], { ...filters, q })}
                renderItem={(record) => <RecordCard key={record.id} record={record} />}
                empty={<EmptyState {...(q ? noMatch : empty)} />}
            />
        </>
    );
};

export default FindList;
