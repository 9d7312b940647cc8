export { ShoppingScreen as default } from '../../../components/screens/ShoppingScreen';
