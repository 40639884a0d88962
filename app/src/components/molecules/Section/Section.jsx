import Stack from "../../atoms/Stack/Stack";
import SectionLabel from "../SectionLabel/SectionLabel";

const Section = ({ title, action, children }) => (
    <Stack gap={8}>
        <SectionLabel title={title} action={action} />
        {children}
    </Stack>
);

export default Section;
