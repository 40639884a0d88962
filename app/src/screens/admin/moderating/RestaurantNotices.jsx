import { useTranslation } from "react-i18next";
import Notice from "../../../components/molecules/Notice/Notice";
import { standingOf } from "./restaurantStanding";

const RestaurantNotices = ({ restaurant }) => {
    const { t } = useTranslation();
    const { obstacle } = standingOf(restaurant);
    const { status, moderationReason } = restaurant;
    return (
        <>
            {!!moderationReason && (
                <Notice
                    icon="chatbox-ellipses"
                    title={t(status === "hidden" ? "admin.whyHidden" : "admin.whyRejected")}
                    message={moderationReason}
                />
            )}
            {obstacle && <Notice tone="pending" message={t(`admin.obstacles.${obstacle}`)} />}
        </>
    );
};

export default RestaurantNotices;
