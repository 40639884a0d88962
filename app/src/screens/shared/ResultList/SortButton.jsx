import { SORTS } from "@soraseki/domain/search.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Icon from "../../../components/atoms/Icon/Icon";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import ChoiceRow from "../../../components/molecules/ChoiceRow/ChoiceRow";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { changeFilters } from "../../../stores/filters";
import { styles } from "./styles";

const SortButton = ({ sort }) => {
    const { t } = useTranslation();
    const [choosing, setChoosing] = useState(false);
    const [title, value] = [t("search.sortBy"), t(`search.sorts.${sort}`)];
    const choose = (option) => {
        setChoosing(false);
        changeFilters({ sort: option });
    };
    return (
        <>
            <Touchable
                label={t("search.setTo", { filter: title, value })}
                onPress={() => setChoosing(true)}
                style={styles.sort}
            >
                <Icon name="swap-vertical" size={15} />
                <Text variant="strong" tone="action">
                    {value}
                </Text>
            </Touchable>
            {choosing && (
                <Sheet title={title} onClose={() => setChoosing(false)}>
                    <Stack gap={8} role="radiogroup" aria-label={title}>
                        {SORTS.map((option) => (
                            <ChoiceRow
                                key={option}
                                title={t(`search.sorts.${option}`)}
                                caption={t(`search.sortHints.${option}`)}
                                chosen={option === sort}
                                onPress={() => choose(option)}
                            />
                        ))}
                    </Stack>
                </Sheet>
            )}
        </>
    );
};

export default SortButton;
