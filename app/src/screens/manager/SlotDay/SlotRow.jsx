import { bookableWindow } from "@soraseki/domain/bookable.js";
import { LIMITS } from "@soraseki/domain/limits.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Stepper from "../../../components/atoms/Stepper/Stepper";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import Notice from "../../../components/molecules/Notice/Notice";
import { useAdjustSeats } from "../../../queries/managerSlots";
import { useNow } from "../../../stores/clock";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const SlotRow = ({ slot, onOpen }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const time = format.slotTime(slot.start);
    const namesItsNight = time !== format.time(slot.start);
    const salesEnded = useNow((now) => Date.parse(slot.start) < bookableWindow(now).earliest);
    // Kept apart from the mutation's own error, which a later tap that succeeds would hide.
    const [failure, setFailure] = useState(null);
    const adjustment = useAdjustSeats(slot, setFailure);
    const whyOffSale = ["outsideHours", "stopped"].find((reason) => slot[reason]);

    const setSeatsLeft = (seats) => {
        if (!adjustment.isPending) setFailure(null);
        adjustment.mutate(seats - slot.seatsLeft);
    };

    return (
        <Stack gap={0}>
            <Row gap={0} style={styles.slot}>
                <Touchable
                    label={t("slots.editSlot", { time })}
                    onPress={onOpen}
                    style={styles.facts}
                >
                    <Stack gap={0} fill>
                        <Row wrap gap={0}>
                            <Text
                                variant={namesItsNight ? "strong" : "title"}
                                style={styles.time}
                                tone={slot.onSale && !salesEnded ? "title" : "muted"}
                            >
                                {time}
                            </Text>
                            {whyOffSale && <Tag tone="pending" title={t(`slots.${whyOffSale}`)} />}
                        </Row>
                        <Text variant="caption" tone={slot.seatsTaken > 0 ? "success" : "muted"}>
                            {t("slots.bookedOf", {
                                taken: slot.seatsTaken,
                                total: slot.seatsTotal,
                            })}
                        </Text>
                    </Stack>
                    <Icon name="ellipsis-horizontal" tone="muted" size={18} />
                </Touchable>
                {salesEnded ? (
                    <Text variant="caption" centred style={styles.ended}>
                        {t("slots.salesEnded")}
                    </Text>
                ) : (
                    <Stepper
                        label={t("slots.seatsLeftAt", { time })}
                        value={slot.seatsLeft}
                        min={0}
                        max={LIMITS.slotSeats - slot.seatsTaken}
                        onChange={setSeatsLeft}
                    />
                )}
            </Row>
            {failure && (
                <Notice
                    tone="danger"
                    title={t("slots.tapNotSaved")}
                    message={failure.message}
                    style={styles.failure}
                />
            )}
        </Stack>
    );
};

export default SlotRow;
