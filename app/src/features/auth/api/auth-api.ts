import type { Language } from '@family/core';
import type {
  AuthOptions,
  ProfileEdit,
  SignedIn,
  SignInBody,
  SignUpBody,
  User,
} from '@family/core/contract';

import { http } from '@/lib/http';

async function enter(path: string, body: object): Promise<SignedIn> {
  return (await http.post<SignedIn>(path, body)).data;
}

export const authApi = {
  signUp: (body: SignUpBody): Promise<SignedIn> => enter('/auth/signup', body),
  signIn: (body: SignInBody): Promise<SignedIn> => enter('/auth/login', body),
  signInWithGoogle: (idToken: string): Promise<SignedIn> => enter('/auth/google', { idToken }),
  resetPassword: (body: SignInBody & { code: string }): Promise<SignedIn> =>
    enter('/auth/reset', body),
  mailResetCode: (email: string, language: Language): Promise<unknown> =>
    http.post('/auth/forgot', { email, language }),
  options: async (): Promise<AuthOptions> => (await http.get<AuthOptions>('/auth/options')).data,
  signOut: (): Promise<unknown> => http.post('/auth/logout', {}),
  profile: async (): Promise<User> => (await http.get<User>('/me')).data,
  editProfile: async (edit: ProfileEdit): Promise<User> =>
    (await http.patch<User>('/me', edit)).data,
  deleteAccount: (): Promise<unknown> => http.delete('/me'),
};
