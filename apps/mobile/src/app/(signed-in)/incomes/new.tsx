export { NewIncomeScreen as default } from '../../../features/incomes/new-income-screen';
