export { CurrencyScreen as default } from '../../components/screens/CurrencyScreen';
