import DecisionButtons from "./DecisionButtons";

const ApplicantDecisions = ({ user }) => (
    <DecisionButtons
        kind="users"
        record={user}
        name={user.displayName}
        decisions={["reject", "approve"]}
        small
    />
);

export default ApplicantDecisions;
