import { groupByMeal } from "@soraseki/domain/meals.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SlotRow from "./SlotRow";
import SlotSheet from "./SlotSheet";

const SlotList = ({ slots }) => {
    const { t } = useTranslation();
    const [openId, setOpenId] = useState(null);
    const openSlot = slots.find(({ id }) => id === openId);

    if (slots.length === 0)
        return (
            <EmptyState
                icon="time-outline"
                title={t("slots.noSlots")}
                message={t("slots.noSlotsAdvice")}
            />
        );

    return (
        <Section title={t("slots.seatsLeft")}>
            <Text variant="caption">{t("slots.phoneBookingHint")}</Text>
            <Stack>
                {groupByMeal(slots).map(({ meal, slots: ofMeal }) => (
                    <SectionCard key={meal} title={t(`booking.meals.${meal}`)}>
                        {ofMeal.map((slot) => (
                            <SlotRow key={slot.id} slot={slot} onOpen={() => setOpenId(slot.id)} />
                        ))}
                    </SectionCard>
                ))}
            </Stack>
            {openSlot && <SlotSheet slot={openSlot} onClose={() => setOpenId(null)} />}
        </Section>
    );
};

export default SlotList;
