export { HomeDetailScreen as default } from '../../../../../components/screens/HomeDetailScreen';
