import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import OneOf from "../../../components/molecules/OneOf/OneOf";
import { useFilterWords } from "../../../hooks/useFilterWords";

const BudgetField = ({ control, name, label }) => {
    const { t } = useTranslation();
    const words = useFilterWords();
    const { field, fieldState } = useController({ control, name });
    return (
        <Labelled label={label} error={fieldState.error && t("editors.profile.budgetNeeded")}>
            <OneOf
                label={label}
                options={BUDGET_BANDS}
                value={field.value}
                titleOf={words.budget}
                onPick={field.onChange}
            />
        </Labelled>
    );
};

export default BudgetField;
