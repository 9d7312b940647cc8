export { EditItemScreen as default } from '../../../../components/screens/EditItemScreen';
