export { MoneyScreen as default } from '../../../../../../components/screens/MoneyScreen';
