export { HomesScreen as default } from '../../../../components/screens/HomesScreen';
