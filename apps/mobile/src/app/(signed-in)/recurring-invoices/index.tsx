export { ScheduleListScreen as default } from '../../../features/recurring-invoices/schedule-list-screen';
