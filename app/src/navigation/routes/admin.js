import AdminAccount from "../../screens/admin/AdminAccount";
import AdminAccounts from "../../screens/admin/AdminAccounts";
import AdminContent from "../../screens/admin/AdminContent";
import AdminPreview from "../../screens/admin/AdminPreview";
import AdminQueue from "../../screens/admin/AdminQueue";
import AdminRestaurant from "../../screens/admin/AdminRestaurant";

const at = (path, screen) => ({ screen, path, access: "admin" });

export default {
    AdminQueue: at("admin", AdminQueue),
    AdminContent: at("admin/content/:view", AdminContent),
    AdminRestaurant: at("admin/restaurants/:restaurantId", AdminRestaurant),
    AdminPreview: at("admin/restaurants/:restaurantId/preview", AdminPreview),
    AdminAccounts: at("admin/accounts", AdminAccounts),
    AdminAccount: at("admin/accounts/:userId", AdminAccount),
};
