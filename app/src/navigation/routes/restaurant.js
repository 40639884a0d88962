import Saved from "../../screens/diner/Saved";

export default {
    Saved: { screen: Saved, path: "saved" },
};
