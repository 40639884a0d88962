import { diningDayOf } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import CutOffBookings from "../../../components/molecules/CutOffBookings/CutOffBookings";
import Notice from "../../../components/molecules/Notice/Notice";
import Page from "../../../components/molecules/Page/Page";
import EditorScreen from "../editing/EditorScreen";
import { useLeaveSaved } from "../editing/useLeaveSaved";
import HoursForm from "./HoursForm";

const HoursEditor = ({ route, navigation }) => {
    const { t } = useTranslation();
    const { restaurantId } = route.params;
    const leaveSaved = useLeaveSaved();
    const [cutOff, setCutOff] = useState(null);
    const finish = ({ affectedBookings }) =>
        affectedBookings.length > 0 ? setCutOff(affectedBookings) : leaveSaved();
    const openBooking = ({ id: bookingId, start }) =>
        navigation.navigate("IncomingBookings", {
            restaurantId,
            bookingId,
            date: diningDayOf(Date.parse(start)),
        });

    return (
        <EditorScreen title={t("editors.hours.title")} restaurantId={restaurantId}>
            {(listing) =>
                cutOff ? (
                    <Page footer={<Button title={t("common.done")} onPress={navigation.goBack} />}>
                        <Notice tone="success" title={t("editors.hours.saved")} />
                        <CutOffBookings bookings={cutOff} onOpen={openBooking} />
                    </Page>
                ) : (
                    <HoursForm listing={listing} onSaved={finish} />
                )
            }
        </EditorScreen>
    );
};

export default HoursEditor;
