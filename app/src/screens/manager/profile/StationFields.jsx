import { isWalkable, walkMinutesFor } from "@soraseki/domain/geo.js";
import { walkMetersSchema } from "@soraseki/domain/schemas/restaurants.js";
import { useTranslation } from "react-i18next";
import Input from "../../../components/atoms/Input/Input";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import OneOf from "../../../components/molecules/OneOf/OneOf";
import { useStationsNear } from "../../../queries/listings";
import { useFormat } from "../../../utils/useFormat";
import Pair from "../editing/Pair";

const identityOf = ({ name, lat, lng }) => `${name} ${lat} ${lng}`;

const StationFields = ({ pin, station, errors, onChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const nearby = useStationsNear(pin).data?.items.filter(isWalkable) ?? [];
    const choices = new Map([...nearby, station].map((choice) => [identityOf(choice), choice]));

    const changeMeters = (typed) => {
        const { success, data: meters } = walkMetersSchema.safeParse(typed);
        onChange({
            ...station,
            walkMeters: typed,
            walkMinutes: success ? walkMinutesFor(meters) : "",
        });
    };
    const figure = (name) => ({
        label: t(`editors.location.${name}`),
        value: String(station[name]),
        error: errors?.[name]?.message,
        inputMode: "numeric",
        selectTextOnFocus: true,
    });

    return (
        <>
            <Labelled label={t("editors.location.station")}>
                <OneOf
                    label={t("editors.location.station")}
                    options={[...choices.keys()]}
                    value={identityOf(station)}
                    titleOf={(key) => format.name(choices.get(key))}
                    onPick={(key) => onChange(choices.get(key))}
                />
            </Labelled>
            <Labelled hint={t("editors.location.walkHint")}>
                <Pair>
                    <Input {...figure("walkMeters")} onChangeText={changeMeters} />
                    <Input
                        {...figure("walkMinutes")}
                        onChangeText={(walkMinutes) => onChange({ ...station, walkMinutes })}
                    />
                </Pair>
            </Labelled>
        </>
    );
};

export default StationFields;
