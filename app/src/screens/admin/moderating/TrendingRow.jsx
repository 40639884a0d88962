import { useTranslation } from "react-i18next";
import Toggle from "../../../components/atoms/Toggle/Toggle";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useDecide } from "../../../queries/admin";
import { showToast } from "../../../stores/toast";
import { useFormat } from "../../../utils/useFormat";

const TrendingRow = ({ restaurant }) => {
    const { t } = useTranslation();
    const name = useFormat().name(restaurant);
    const { mutateAsync, isPending } = useDecide();
    const change = (isOn) => {
        const decision = isOn ? "trend" : "untrend";
        mutateAsync({ kind: "restaurants", id: restaurant.id, decision }).then(
            () => showToast(t(`admin.${decision}.done`, { name })),
            (error) => showToast(error.message),
        );
    };
    return (
        <SettingsRow icon="flame-outline" tone="pending" title={t("admin.views.trending")}>
            <Toggle
                label={`${t("admin.views.trending")}: ${name}`}
                value={restaurant.trending}
                disabled={isPending}
                onChange={change}
            />
        </SettingsRow>
    );
};

export default TrendingRow;
