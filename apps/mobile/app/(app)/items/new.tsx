export { NewItemScreen as default } from '../../../components/screens/NewItemScreen';
