import { useController } from "react-hook-form";
import Toggle from "../../../components/atoms/Toggle/Toggle";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";

const ToggleField = ({ control, name, disabled, onChange, ...row }) => {
    const { field } = useController({ control, name });
    const change = (value) => {
        field.onChange(value);
        onChange?.(value);
    };
    return (
        <SettingsRow {...row}>
            <Toggle label={row.title} value={field.value} disabled={disabled} onChange={change} />
        </SettingsRow>
    );
};

export default ToggleField;
