import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Spinner from "../../../components/atoms/Spinner/Spinner";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useResultCount } from "../../../queries/search";
import { useFilterWords } from "../../../hooks/useFilterWords";
import NothingInView from "./NothingInView";
import { styles } from "./styles";

// Counts the matches in the visible area, and leads to their list.
const InView = ({ view, query, onList, onGoTo }) => {
    const { t } = useTranslation();
    const words = useFilterWords();
    const count = useResultCount(query);
    useRefreshOnReturn(count);
    const { data, error, refetch } = count;

    if (error) return <ErrorNotice error={error} onRetry={refetch} />;
    if (!data) return <Spinner style={styles.waiting} />;
    if (data.total === 0) return <NothingInView centre={view.centre} onGoTo={onGoTo} />;
    return (
        <Button
            small
            icon="list"
            title={t("map.inView", { count: data.total, total: words.total(data) })}
            onPress={onList}
            style={styles.pill}
        />
    );
};

export default InView;
