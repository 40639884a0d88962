import SignIn from "../../screens/guest/SignIn";
import SignUp from "../../screens/guest/SignUp";

export default {
    SignIn: { screen: SignIn, path: "sign-in" },
    SignUp: { screen: SignUp, path: "sign-up" },
};
