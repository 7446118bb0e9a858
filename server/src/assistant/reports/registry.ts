import type { AnswerTexts } from '../texts/answer-texts';
import { callReports } from './calls';
import { hoursReport } from './hours';
import { invoiceReports } from './invoices';
import { itemReports } from './items';
import { projectReports } from './projects';
import type { Report } from './report';
import { taskReports } from './tasks';

export type ReportName = keyof AnswerTexts['reports'];

export const reports: Record<ReportName, Report> = {
  ...projectReports,
  ...taskReports,
  ...itemReports,
  ...invoiceReports,
  ...callReports,
  hours: hoursReport,
};
