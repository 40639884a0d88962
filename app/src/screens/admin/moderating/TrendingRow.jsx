import { useTranslation } from "react-i18next";
import Toggle from "../../../components/atoms/Toggle/Toggle";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useDecide } from "../../../queries/admin";
import { showToast } from "../../../stores/toast";
import { useFormat } from "../../../utils/useFormat";

const TrendingRow = ({ restaurant }) => {
    const { t } = useTranslation();
    const name = useFormat().name(restaurant);
    const { mutateAsync, isPending, isError, variables } = useDecide();
    // The switch shows what was asked for until the list brings a newer record.
    const asked = !isError && variables?.restaurant === restaurant && variables.decision;
    const change = (isOn) => {
        const decision = isOn ? "trend" : "untrend";
        mutateAsync({ kind: "restaurants", id: restaurant.id, decision, restaurant }).then(
            () => showToast(t(`admin.${decision}.done`, { name })),
            (error) => showToast(error.message),
        );
    };
    return (
        <SettingsRow icon="flame-outline" tone="pending" title={t("admin.views.trending")}>
            <Toggle
                label={`${t("admin.views.trending")}: ${name}`}
                value={asked ? asked === "trend" : restaurant.trending}
                disabled={isPending}
                onChange={change}
            />
        </SettingsRow>
    );
};

export default TrendingRow;
