import type {
  List,
  MembershipSummary,
  SendCodeRequest,
  Session,
  UpdateUserRequest,
  User,
  VerifyCodeRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface AccountApi {
  sendCode(request: SendCodeRequest): Promise<void>;
  verifyCode(request: VerifyCodeRequest): Promise<Session>;
  signOut(): Promise<void>;
  getUser(): Promise<User>;
  updateUser(request: UpdateUserRequest): Promise<User>;
  deleteUser(): Promise<void>;
  listMemberships(): Promise<List<MembershipSummary>>;
}

export function createAccountApi(http: HttpClient): AccountApi {
  return {
    sendCode: (request) => http.post('/auth/code', request),
    verifyCode: (request) => http.post('/auth/verify', request),
    signOut: () => http.post('/auth/sign-out'),
    getUser: () => http.get('/me'),
    updateUser: (request) => http.patch('/me', request),
    deleteUser: () => http.delete('/me'),
    listMemberships: () => http.get('/memberships'),
  };
}
