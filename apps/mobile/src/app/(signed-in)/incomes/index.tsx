export { IncomeListScreen as default } from '../../../features/incomes/income-list-screen';
