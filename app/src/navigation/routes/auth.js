import ResetPassword from "../../screens/guest/ResetPassword";
import SignIn from "../../screens/guest/SignIn";
import SignUp from "../../screens/guest/SignUp";
import Welcome from "../../screens/guest/Welcome";

export default {
    SignIn: { screen: SignIn, path: "sign-in" },
    SignUp: { screen: SignUp, path: "sign-up" },
    ResetPassword: { screen: ResetPassword, path: "reset-password" },
    Welcome: { screen: Welcome, path: "welcome", options: { animation: "none" } },
};
