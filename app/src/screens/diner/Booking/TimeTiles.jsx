import { useTranslation } from "react-i18next";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const TimeTiles = ({ slots, draft: { slotId, partySize }, onChoose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Row wrap gap={0} align="stretch" style={styles.times}>
            {slots.map((slot) => {
                const title = format.slotTime(slot.start);
                const caption = t("booking.seats", { count: slot.seatsLeft });
                const namesItsDay = title !== format.time(slot.start);
                const fits = slot.seatsLeft >= partySize;
                return (
                    <Stack key={slot.id} style={[styles.time, namesItsDay && styles.longTime]}>
                        <ChoiceTile
                            title={title}
                            caption={caption}
                            label={`${title}, ${caption}`}
                            chosen={fits && slot.id === slotId}
                            disabled={!fits}
                            onPress={() => onChoose(slot)}
                        />
                    </Stack>
                );
            })}
        </Row>
    );
};

export default TimeTiles;
