import {
    intervalChoices,
    largestPartyAt,
    stayChoices,
    suggestInterval,
} from "@soraseki/domain/slotPace.js";
import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Row from "../../../components/atoms/Row/Row";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import { useSittingWords } from "../../../utils/useSittingWords";
import { styles } from "./styles";

// The usual stay and the interval, which together decide how the room is shared.
const PaceFields = ({ control, index, pattern }) => {
    const { t } = useTranslation();
    const words = useSittingWords();
    const { value: stay, onChange: setStay } = useController({
        control,
        name: `sittings.${index}.stayMinutes`,
    }).field;
    const { value: interval, onChange: changeInterval } = useController({
        control,
        name: `sittings.${index}.intervalMinutes`,
    }).field;

    // In a new pattern the interval follows the room and the stay, until the manager picks one.
    const [isPicked, setIsPicked] = useState(Boolean(pattern));
    const suggested =
        !isPicked &&
        pattern &&
        suggestInterval({ roomSeats: pattern.roomSeats, stayMinutes: stay });
    useEffect(() => {
        if (suggested) changeInterval(suggested);
    }, [suggested, changeInterval]);

    const chooseInterval = (minutes) => {
        setIsPicked(true);
        changeInterval(minutes);
    };

    const chooseStay = (minutes) => {
        setStay(minutes);
        if (!intervalChoices(minutes).includes(interval)) changeInterval(minutes);
    };

    return (
        <>
            <Labelled label={t("slots.stay")}>
                <Row wrap gap={4} role="radiogroup" aria-label={t("slots.stay")}>
                    {stayChoices(stay).map((minutes) => (
                        <ChoiceTile
                            key={minutes}
                            title={words.minutes(minutes)}
                            chosen={minutes === stay}
                            onPress={() => chooseStay(minutes)}
                            style={[styles.third, styles.low]}
                        />
                    ))}
                </Row>
            </Labelled>
            <Labelled
                label={t("slots.interval")}
                hint={t(pattern ? "slots.intervalHint" : "slots.intervalWaits")}
            >
                <Row gap={4} align="stretch" role="radiogroup" aria-label={t("slots.interval")}>
                    {intervalChoices(stay, interval).map((minutes) => (
                        <ChoiceTile
                            key={minutes}
                            title={words.minutes(minutes)}
                            caption={
                                pattern &&
                                t("slots.largestParty", {
                                    count: largestPartyAt(minutes, pattern, index),
                                })
                            }
                            chosen={minutes === interval}
                            onPress={() => chooseInterval(minutes)}
                            style={styles.share}
                        />
                    ))}
                </Row>
            </Labelled>
        </>
    );
};

export default PaceFields;
