import { useTranslation } from "react-i18next";
import Button from "../../atoms/Button/Button";

// Loads a paged query's next page, where there is no PagedList to do it by scrolling.
const MoreButton = ({ query: { hasNextPage, isFetchingNextPage, fetchNextPage } }) => {
    const { t } = useTranslation();
    if (!hasNextPage) return null;
    return (
        <Button
            kind="plain"
            small
            title={t("common.showMore")}
            busy={isFetchingNextPage}
            onPress={fetchNextPage}
        />
    );
};

export default MoreButton;
