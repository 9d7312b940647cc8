export { SignedOutNavigator as default } from '../../components/navigation/SignedOutNavigator';

export const unstable_settings = { anchor: 'sign-in' };
