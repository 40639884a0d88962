import { useTranslation } from "react-i18next";
import { useFormat } from "../../../utils/useFormat";
import Card from "../../atoms/Card/Card";
import SettingsRow from "../SettingsRow/SettingsRow";

const PointEntryCard = ({ entry: { delta, restaurant, createdAt } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const look = restaurant
        ? { icon: "restaurant-outline", tone: "success", title: format.name(restaurant) }
        : { icon: "gift-outline", tone: "pending", title: t("points.spent") };
    return (
        <Card flush>
            <SettingsRow
                {...look}
                titleLines={2}
                subtitle={format.dateOf(createdAt)}
                figure={`${delta > 0 ? "+" : "−"}${Math.abs(delta)}`}
            />
        </Card>
    );
};

export default PointEntryCard;
