import { Switch } from "react-native-paper";

const Toggle = ({ label, value, onChange, disabled }) => (
    <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
    />
);

export default Toggle;
