import Home from "../../screens/guest/Home";

export default {
    Home: { screen: Home, path: "" },
};
