export { SignUpScreen as default } from '../../components/screens/SignUpScreen';
