import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { useTranslation } from "react-i18next";
import OneOf from "../../../components/molecules/OneOf/OneOf";
import { useFilterWords } from "../../../hooks/useFilterWords";

const BudgetChoice = ({ filters, onChange }) => {
    const { t } = useTranslation();
    const words = useFilterWords();
    return (
        <OneOf
            label={t("search.budget")}
            options={[null, ...BUDGET_BANDS]}
            value={filters.budget}
            titleOf={(band) => (band ? words.budget(band) : t("search.anyBudget"))}
            onPick={(budget) => onChange({ budget })}
        />
    );
};

export default BudgetChoice;
