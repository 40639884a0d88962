import Stack from "../../../components/atoms/Stack/Stack";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";

const FieldGroup = ({ title, children }) => (
    <SectionCard title={title}>
        <Stack gap={14} style={{ padding: 14 }}>
            {children}
        </Stack>
    </SectionCard>
);

export default FieldGroup;
