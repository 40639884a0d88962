import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Text from "../../../components/atoms/Text/Text";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import Notice from "../../../components/molecules/Notice/Notice";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useChangeSlot, useRemoveSlot } from "../../../queries/managerSlots";
import { showToast } from "../../../stores/toast";
import { useFormat } from "../../../utils/useFormat";
import SeatsDialog from "./SeatsDialog";

const SlotSheet = ({ slot, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [change, removal] = [useChangeSlot(slot), useRemoveSlot(slot)];
    const [typingSeats, setTypingSeats] = useState(false);

    const finishWith = (message) => ({
        onSuccess: () => {
            showToast(t(message, { time: format.slotTime(slot.start) }));
            onClose();
        },
    });
    const sales = slot.stopped ? "resume" : "stop";

    return (
        <Sheet title={format.slotDateTime(slot.start)} onClose={onClose}>
            {slot.outsideHours && <Notice tone="pending" message={t("slots.outsideHoursAdvice")} />}
            <SectionCard>
                <SettingsRow
                    icon="people-outline"
                    title={t("slots.seatsTotal")}
                    subtitle={t("slots.booked", { count: slot.seatsTaken })}
                    figure={slot.seatsTotal}
                    onPress={() => setTypingSeats(true)}
                />
            </SectionCard>
            <ErrorNotice error={change.error ?? removal.error} />
            <Button
                kind="outline"
                icon={slot.stopped ? "play" : "pause"}
                title={t(`slots.${sales}.slot`)}
                busy={change.isPending}
                onPress={() =>
                    change.mutate({ stopped: !slot.stopped }, finishWith(`slots.${sales}.done`))
                }
            />
            <Button
                kind="dangerOutline"
                icon="trash-outline"
                title={t("slots.removeSlot")}
                disabled={slot.booked}
                busy={removal.isPending}
                onPress={() => removal.mutate(undefined, finishWith("slots.slotRemoved"))}
            />
            {slot.booked && (
                <Text variant="caption" centred>
                    {t("slots.cannotRemove")}
                </Text>
            )}
            {typingSeats && <SeatsDialog slot={slot} onClose={() => setTypingSeats(false)} />}
        </Sheet>
    );
};

export default SlotSheet;
