import ChangePassword from "../../screens/diner/ChangePassword";
import DeleteAccount from "../../screens/diner/DeleteAccount";
import Points from "../../screens/diner/Points";
import Profile from "../../screens/diner/Profile";
import Account from "../../screens/guest/Account";

export default {
    Account: { screen: Account, path: "account" },
    Profile: { screen: Profile, path: "account/profile", access: "signedIn" },
    ChangePassword: { screen: ChangePassword, path: "account/password", access: "signedIn" },
    DeleteAccount: { screen: DeleteAccount, path: "account/delete", access: "signedIn" },
    Points: { screen: Points, path: "points", access: "signedIn" },
};
