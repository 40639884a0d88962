import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Page from "../../../components/molecules/Page/Page";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useFormat } from "../../../utils/useFormat";
import Checklist from "./Checklist";
import IdentityCard from "./IdentityCard";
import Operations from "./Operations";
import PublishButton from "./PublishButton";
import StatusNotice from "./StatusNotice";
import { useParts } from "./useParts";

const Dashboard = ({ listing, onRefresh, onSwitch, onDelete }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = useFormat().name(listing);
    const open = (screen) => navigation.navigate(screen, { restaurantId: listing.id });
    const parts = useParts(listing, open);

    return (
        <Page
            onRefresh={onRefresh}
            footer={
                listing.status === "draft" ? (
                    <PublishButton listing={listing} onSetHours={parts.hours.row.onPress} />
                ) : undefined
            }
        >
            <IdentityCard
                listing={listing}
                onPreview={() => open("RestaurantPreview")}
                onSwitch={onSwitch}
            />
            <StatusNotice listing={listing} />
            {listing.publishedAt ? (
                <Operations listing={listing} parts={parts} open={open} />
            ) : (
                <Checklist listing={listing} parts={parts} />
            )}
            {listing.deletable && (
                <SectionCard>
                    <SettingsRow
                        icon="trash-outline"
                        tone="danger"
                        title={t("editors.restaurants.delete")}
                        onPress={() => onDelete({ id: listing.id, name })}
                    />
                </SectionCard>
            )}
        </Page>
    );
};

export default Dashboard;
