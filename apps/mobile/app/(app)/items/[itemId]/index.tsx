export { ItemDetailScreen as default } from '../../../../components/screens/ItemDetailScreen';
