import MyReports from "../../screens/reporter/MyReports";
import ReportEditor from "../../screens/reporter/ReportEditor";

export default {
    MyReports: { screen: MyReports, path: "reports", access: "reporter" },
    ReportEditor: { screen: ReportEditor, path: "reports/new", access: "reporter" },
};
