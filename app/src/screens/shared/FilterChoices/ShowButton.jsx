import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import { useViewpoint } from "../../../hooks/useViewpoint";
import { useResultCount } from "../../../queries/search";
import { queryOf } from "../../../stores/filters";
import { useFilterWords } from "../../../hooks/useFilterWords";

// Counts what `filters` would find, as they change.
const ShowButton = ({ filters, bounds, onPress }) => {
    const { t } = useTranslation();
    const words = useFilterWords();
    const { data } = useResultCount(queryOf(filters, useViewpoint(), bounds));
    const title = data
        ? t("search.showCount", { count: data.total, total: words.total(data) })
        : t("search.show");
    return <Button fill title={title} onPress={onPress} />;
};

export default ShowButton;
