import {
  getUnsubscribePath,
  type Device,
  type List,
  type MembershipSummary,
  type SendCodeRequest,
  type Session,
  type UpdateUserRequest,
  type User,
  type VerifyCodeRequest,
} from '@dayline/core';
import { DELETION_TIMEOUT_MS, type HttpClient } from '../http-client';

export interface AccountApi {
  sendCode(request: SendCodeRequest): Promise<void>;
  verifyCode(request: VerifyCodeRequest): Promise<Session>;
  signOut(): Promise<void>;
  getUser(): Promise<User>;
  updateUser(request: UpdateUserRequest): Promise<User>;
  deleteUser(): Promise<void>;
  listMemberships(): Promise<List<MembershipSummary>>;
  /** Lists the device of this session: at most one. */
  listDevices(): Promise<List<Device>>;
  registerDevice(device: Device): Promise<void>;
  deleteDevice(): Promise<void>;
  unsubscribeUser(unsubscribeToken: string): Promise<void>;
}

export function createAccountApi(http: HttpClient): AccountApi {
  return {
    sendCode: (request) => http.post('/auth/code', request),
    verifyCode: (request) => http.post('/auth/verify', request),
    signOut: () => http.post('/auth/sign-out'),
    getUser: () => http.get('/me'),
    updateUser: (request) => http.patch('/me', request),
    deleteUser: () => http.delete('/me', { timeout: DELETION_TIMEOUT_MS }),
    listMemberships: () => http.get('/memberships'),
    listDevices: () => http.get('/devices'),
    registerDevice: (device) => http.post('/devices', device),
    deleteDevice: () => http.delete('/devices'),
    unsubscribeUser: (unsubscribeToken) =>
      http.post(getUnsubscribePath(unsubscribeToken)),
  };
}
