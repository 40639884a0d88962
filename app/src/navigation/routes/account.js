import Account from "../../screens/guest/Account";

export default {
    Account: { screen: Account, path: "account" },
};
