export { InsurerReportScreen as default } from '../../../features/company/report/insurer-report-screen';
