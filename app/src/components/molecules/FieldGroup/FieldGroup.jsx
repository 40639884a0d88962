import Stack from "../../atoms/Stack/Stack";
import SectionCard from "../SectionCard/SectionCard";

const FieldGroup = ({ title, children }) => (
    <SectionCard title={title}>
        <Stack gap={14} style={{ padding: 14 }}>
            {children}
        </Stack>
    </SectionCard>
);

export default FieldGroup;
