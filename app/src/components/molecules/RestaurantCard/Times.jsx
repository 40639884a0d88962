import { useTranslation } from "react-i18next";
import { useFormat } from "../../../utils/useFormat";
import { useIsAbroad } from "../../../utils/useIsAbroad";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

const Times = ({ name, times, onPick }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const isAbroad = useIsAbroad();
    return (
        <Stack gap={4} style={styles.times}>
            <Row align="stretch">
                {times.map((slot, index) => {
                    const time = format.slotTime(slot.start);
                    // "Sat 01:00 (Fri night)" takes two lines.
                    const [clock, night] = time.split(/ ?(?=[(（])/);
                    return (
                        // By position, so that a list can recycle the card.
                        <Touchable
                            key={index}
                            label={t("search.bookTime", { time, name })}
                            onPress={() => onPick(slot)}
                            style={styles.time}
                        >
                            <Text variant="strong" tone="action" centred>
                                {clock}
                            </Text>
                            {!!night && (
                                <Text variant="caption" tone="action" centred>
                                    {night}
                                </Text>
                            )}
                        </Touchable>
                    );
                })}
            </Row>
            {isAbroad && <Text variant="caption">{t("common.japanTime")}</Text>}
        </Stack>
    );
};

export default Times;
