export { NameField } from './components/NameField';
export { useProfileEdit, useProfileRefresh } from './hooks/useProfile';
export { AiConsentScreen, FirstAiConsentScreen } from './screens/AiConsentScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignUpScreen } from './screens/SignUpScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
export { deleteAccount, signOut } from './store/leaving';
export { endSession, markWiped, restoreSession, useSession } from './store/session';
