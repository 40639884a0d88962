import { useTranslation } from "react-i18next";
import Segments from "../../../components/molecules/Segments/Segments";
import { useSearchText } from "../../../hooks/useSearchText";
import AdminScreen from "../moderating/AdminScreen";
import FindList from "../moderating/FindList";
import { KIND_ICONS, KINDS_ON_A_PAGE } from "../moderating/kinds";
import { CouponItem, PhotoItem, ReportItem } from "./PageItems";
import RestaurantItem from "./RestaurantItem";

const CARDS = {
    restaurants: RestaurantItem,
    reports: ReportItem,
    photos: PhotoItem,
    coupons: CouponItem,
};

const KINDS_BY_VIEW = {
    all: Object.keys(CARDS),
    hidden: Object.keys(CARDS),
    trending: ["restaurants"],
    restaurant: KINDS_ON_A_PAGE,
    manager: ["restaurants"],
    reporter: ["reports"],
};

// Params from a link may hold anything.
const among = (choices, asked) => (choices.includes(asked) ? asked : choices[0]);

const AdminContent = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const search = useSearchText();
    const view = among(Object.keys(KINDS_BY_VIEW), params.view);
    const kinds = KINDS_BY_VIEW[view];
    const kind = among(kinds, params.kind);
    return (
        <AdminScreen title={t(`admin.views.${view}`)}>
            {kinds.length > 1 && (
                <Segments
                    options={kinds.map((value) => ({ value, title: t(`admin.kinds.${value}`) }))}
                    value={kind}
                    onChange={(picked) => navigation.setParams({ kind: picked })}
                />
            )}
            <FindList
                key={kind}
                kind={kind}
                card={CARDS[kind]}
                search={kind === "photos" ? undefined : search}
                filters={{
                    restaurantId: params.restaurantId,
                    userId: params.userId,
                    hidden: view === "hidden",
                    // A search looks among all restaurants, for one to add.
                    trending: view === "trending" && !search.settled,
                }}
                empty={{
                    icon: KIND_ICONS[kind],
                    title: t("admin.empty", { context: view }),
                    message: t("admin.emptyNote", { context: view }),
                }}
            />
        </AdminScreen>
    );
};

export default AdminContent;
