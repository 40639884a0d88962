import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Row from "../../../components/atoms/Row/Row";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import Notice from "../../../components/molecules/Notice/Notice";
import PinPicker from "../../../components/molecules/PinPicker/PinPicker";
import PlaceSheet from "./PlaceSheet";
import StationFields from "./StationFields";
import { styles } from "./styles";
import { usePin } from "./usePin";

const LocationFields = ({ form }) => {
    const { t } = useTranslation();
    const { pin, station, fix, move, moveHere, setStation } = usePin(form);
    const { errors } = useFormState({ control: form.control });
    const [searching, setSearching] = useState(false);

    return (
        <FieldGroup title={t("editors.location.title")}>
            <Labelled
                hint={
                    pin
                        ? t("editors.location.pinAt", {
                              north: pin.lat.toFixed(5),
                              east: pin.lng.toFixed(5),
                          })
                        : t("editors.location.hint")
                }
                error={errors.lat && (pin ? errors.lat.message : t("editors.location.needed"))}
            >
                <PinPicker pin={pin} onChange={move} />
                <Row wrap style={styles.ways}>
                    <Button
                        kind="outline"
                        small
                        icon="navigate"
                        title={t("editors.location.here")}
                        busy={fix.isPending}
                        onPress={moveHere}
                        style={styles.way}
                    />
                    <Button
                        kind="outline"
                        small
                        icon="search"
                        title={t("editors.location.search")}
                        onPress={() => setSearching(true)}
                        style={styles.way}
                    />
                </Row>
            </Labelled>
            {fix.reason && (
                <Notice
                    tone="pending"
                    title={t(`search.reasons.${fix.reason}`)}
                    message={t("editors.location.searchInstead")}
                />
            )}
            {station && (
                <StationFields
                    pin={pin}
                    station={station}
                    errors={errors.nearestStation}
                    onChange={setStation}
                />
            )}
            {searching && <PlaceSheet onPick={move} onClose={() => setSearching(false)} />}
        </FieldGroup>
    );
};

export default LocationFields;
