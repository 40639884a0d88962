import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Stack from "../../../components/atoms/Stack/Stack";
import ChoiceRow from "../../../components/molecules/ChoiceRow/ChoiceRow";
import MoreButton from "../../../components/molecules/MoreButton/MoreButton";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { dotted, useFormat } from "../../../utils/useFormat";

const RestaurantSheet = ({ listings, chosenId, onChoose, onAdd, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const closing = (action) => () => {
        onClose();
        action();
    };
    return (
        <Sheet
            title={t("editors.restaurants.title")}
            onClose={onClose}
            footer={
                <Button
                    kind="outline"
                    icon="add"
                    title={t("editors.restaurants.add")}
                    onPress={closing(onAdd)}
                />
            }
        >
            <QueryView query={listings}>
                {({ items }) => (
                    <Stack gap={8} role="radiogroup" aria-label={t("editors.restaurants.title")}>
                        {items.map((restaurant) => (
                            <ChoiceRow
                                key={restaurant.id}
                                title={format.name(restaurant)}
                                caption={dotted(
                                    t(`editors.statuses.${restaurant.status}`),
                                    restaurant.address,
                                )}
                                chosen={restaurant.id === chosenId}
                                onPress={closing(() => onChoose(restaurant.id))}
                            />
                        ))}
                    </Stack>
                )}
            </QueryView>
            <MoreButton query={listings} />
        </Sheet>
    );
};

export default RestaurantSheet;
