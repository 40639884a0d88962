import { sittingSchema } from "@soraseki/domain/schemas/slots.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Gradient from "../../../components/atoms/Gradient/Gradient";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Field from "../../../components/molecules/Field/Field";
import { useSittingWords } from "../../../utils/useSittingWords";
import Pair from "../editing/Pair";
import PaceFields from "./PaceFields";
import SittingPreview from "./SittingPreview";
import { styles } from "./styles";
import WeekdaysField from "./WeekdaysField";

const SEATINGS = { firstSeating: true, lastSeating: true };
const seatingsSchema = sittingSchema.pick(SEATINGS);

const SittingCard = ({ control, index, pattern, hours, onRemove }) => {
    const { t } = useTranslation();
    const words = useSittingWords();
    const path = `sittings.${index}`;
    const seatings = seatingsSchema.safeParse(useWatch({ control, name: path })).data;
    const name = seatings ? words.name(seatings) : t("slots.sitting");
    // For one render after a sitting is added, the watched values do not have it yet.
    const plannable = pattern?.sittings[index] && pattern;

    return (
        <Card flush role="group" aria-label={name}>
            <Gradient style={styles.band}>
                <Text variant="label" tone="white" role="heading" aria-level={3} fill>
                    {name}
                </Text>
                {onRemove && (
                    <RoundButton
                        on="card"
                        tone="white"
                        icon="trash-outline"
                        label={t("slots.removeSitting", { name })}
                        onPress={onRemove}
                    />
                )}
            </Gradient>
            <Stack style={styles.fields}>
                <WeekdaysField control={control} name={`${path}.weekdays`} />
                <Pair>
                    {Object.keys(SEATINGS).map((seating) => (
                        <Field
                            key={seating}
                            control={control}
                            name={`${path}.${seating}`}
                            label={t(`slots.${seating}`)}
                            icon="time-outline"
                            inputMode="numeric"
                            selectTextOnFocus
                        />
                    ))}
                </Pair>
                <PaceFields control={control} index={index} pattern={plannable} />
                {plannable && <SittingPreview pattern={pattern} index={index} hours={hours} />}
            </Stack>
        </Card>
    );
};

export default SittingCard;
