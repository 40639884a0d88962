import { useTranslation } from "react-i18next";
import EditorScreen from "../editing/EditorScreen";
import CouponForm from "./CouponForm";

const CouponEditor = ({ route }) => {
    const { t } = useTranslation();
    const { restaurantId, offerId } = route.params;
    return (
        <EditorScreen
            title={t(offerId ? "editors.coupons.edit" : "editors.coupons.add")}
            restaurantId={restaurantId}
        >
            {(listing) => <CouponForm listing={listing} offerId={offerId} />}
        </EditorScreen>
    );
};

export default CouponEditor;
