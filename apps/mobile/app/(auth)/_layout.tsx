export { SignedOutNavigator as default } from '../../components/account/SignedOutNavigator';

export const unstable_settings = { anchor: 'sign-in' };
