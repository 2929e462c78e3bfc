export { ProblemReportScreen as default } from '@/screens/problem-report-screen';
